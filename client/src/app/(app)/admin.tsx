export { AdminScreen as default } from '@/features/schools/AdminScreen';
