export { NewPersonScreen as default } from '@/modules/people/screens/NewPersonScreen';
