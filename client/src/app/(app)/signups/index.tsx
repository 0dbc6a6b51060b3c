export { VolunteerScreen as default } from '@/features/signups/VolunteerScreen';
