export { InviteScreen as default } from '@/features/joining/InviteScreen';
