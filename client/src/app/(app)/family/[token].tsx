import { laterScreen } from '@/shell/laterScreen';

export default laterScreen('FamilyInvitationScreen');
