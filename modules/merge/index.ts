export { DuplicateSheet } from './components/DuplicateSheet';
export { useDuplicateCheck, type DuplicateCheck } from './hooks/useDuplicateCheck';
