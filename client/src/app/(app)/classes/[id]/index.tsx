import { laterScreen } from '@/shell/sharedScreen';

export default laterScreen('ClassesScreen');
