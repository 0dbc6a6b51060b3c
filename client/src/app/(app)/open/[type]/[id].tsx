export { OpenScreen as default } from '@/features/notifications/OpenScreen';
