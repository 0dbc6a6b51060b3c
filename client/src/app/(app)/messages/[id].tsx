import { onDemand } from '@/ui/onDemand';

export default onDemand(async () => (await import('@/features/messages/MessagesScreen')).MessagesScreen);
