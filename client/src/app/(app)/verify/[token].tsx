import { laterScreen } from '@/shell/laterScreen';

export default laterScreen('VerifyScreen');
