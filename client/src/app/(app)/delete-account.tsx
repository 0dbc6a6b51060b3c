import { laterScreen } from '@/shell/laterScreen';

export default laterScreen('DeleteAccountScreen');
