import { sharedScreen } from '@/shell/sharedScreen';

export default sharedScreen(async () => (await import('@/features/messages/MessagesScreen')).MessagesScreen);
