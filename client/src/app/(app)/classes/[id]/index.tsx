import { sharedScreen } from '@/shell/sharedScreen';

export default sharedScreen(async () => (await import('@/features/joining/ClassesScreen')).ClassesScreen);
