export { MyDataScreen as default } from '@/features/myData/MyDataScreen';
