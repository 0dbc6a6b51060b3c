export { HomeScreen as default } from '@/features/stories/HomeScreen';
