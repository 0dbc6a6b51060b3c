export { ImportScreen as default } from '@/features/rosters/ImportScreen';
