export { ClassesScreen as default } from '@/features/joining/ClassesScreen';
