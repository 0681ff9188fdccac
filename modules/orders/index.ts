export { CataloguePickerSheet, type CatalogueBook } from './components/CataloguePickerSheet';
export { ClassBooksSection } from './components/ClassBooksSection';
export { CreditBalanceCard } from './components/CreditBalanceCard';
