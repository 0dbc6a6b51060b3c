export { SignOnScreen as default } from '@/features/signOn/SignOnScreen';
