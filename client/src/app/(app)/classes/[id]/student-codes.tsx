export { StudentCodesScreen as default } from '@/features/studentCodes/StudentCodesScreen';
