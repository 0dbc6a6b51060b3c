export { VerifyScreen as default } from '@/features/email/VerifyScreen';
