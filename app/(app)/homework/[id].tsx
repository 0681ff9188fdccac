export { HomeworkScreen as default } from '@/modules/homework/screens/HomeworkScreen';
