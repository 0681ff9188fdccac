export { ClassMaterialScreen as default } from '@/modules/classMaterials/screens/ClassMaterialScreen';
