export { BookCover, type Book } from './components/BookCover';
export { BookFields } from './components/BookFields';
export { HeldMaterialRow } from './components/HeldMaterialRow';
export { IssueMaterialsButton } from './components/IssueMaterialsButton';
export { MaterialsField, type IssuableMaterial } from './components/MaterialPicker';
export { StudentMaterialsTab } from './components/StudentMaterialsTab';
export { materialFormats } from './materialAppearance';
export { bookFieldSchemas, requireCopyCount, toBookFieldValues } from './validation/bookFields';
