import { sharedScreen } from '@/shell/sharedScreen';

export default sharedScreen(async () => (await import('@/features/points/PointsScreen')).PointsScreen);
