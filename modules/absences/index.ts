export { AbsencesButton } from './components/AbsencesButton';
export { FamilyMakeUps } from './components/FamilyMakeUps';
export { LessonAbsences } from './components/LessonAbsences';
export { useCancelMakeUp } from './hooks/useCancelMakeUp';
