export { ClaimScreen as default } from '@/features/rosterInvitations/ClaimScreen';
