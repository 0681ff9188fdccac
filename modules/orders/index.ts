export { ClassBooksSection } from './components/ClassBooksSection';
export { CreditBalanceCard } from './components/CreditBalanceCard';
