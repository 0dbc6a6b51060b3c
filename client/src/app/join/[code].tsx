export { JoinScreen as default } from '@/features/joining/JoinScreen';
