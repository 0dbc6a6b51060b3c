export { ReachScreen as default } from '@/features/reach/ReachScreen';
