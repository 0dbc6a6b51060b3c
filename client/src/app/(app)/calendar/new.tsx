import { sharedScreen } from '@/shell/sharedScreen';

export default sharedScreen(async () => (await import('@/features/calendar/EventFormScreen')).EventFormScreen);
