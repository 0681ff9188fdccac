export { PassCriteriaScreen as default } from '@/modules/terms/screens/PassCriteriaScreen';
