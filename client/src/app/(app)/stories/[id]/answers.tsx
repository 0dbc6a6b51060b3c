export { AnswersScreen as default } from '@/features/answers/AnswersScreen';
