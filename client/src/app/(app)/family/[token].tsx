export { FamilyInvitationScreen as default } from '@/features/premium/FamilyInvitationScreen';
