export { CodeScreen as default } from '@/features/joining/CodeScreen';
