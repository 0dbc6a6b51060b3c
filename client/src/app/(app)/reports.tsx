export { ReportsScreen as default } from '@/features/moderation/ReportsScreen';
