import { onDemand } from '@/ui/onDemand';

export default onDemand(async () => (await import('@/features/points/PointsScreen')).PointsScreen);
