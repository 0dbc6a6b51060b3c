export { RequiredScreen as default } from '@/features/secondFactor/RequiredScreen';
