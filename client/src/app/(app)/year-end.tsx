export { YearEndScreen as default } from '@/features/schools/YearEndScreen';
