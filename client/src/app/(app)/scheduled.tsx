export { ScheduledScreen as default } from '@/features/scheduling/ScheduledScreen';
