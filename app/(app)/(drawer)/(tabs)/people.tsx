export { PeopleScreen as default } from '@/modules/people/screens/PeopleScreen';
