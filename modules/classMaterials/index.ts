export { ClassMaterialsSection } from './components/ClassMaterialsSection';
export { LinkRow, MaterialRow } from './components/MaterialRow';
