export { ClassRoster } from './components/ClassRoster';
export { ResultBadge } from './components/ResultBadge';
export { EnrolButton, StudentEnrolments } from './components/StudentEnrolments';
export { describeDeparture } from './describeDeparture';
export { describeResultMetrics } from './describeResultMetrics';
export { FamilySeatOffers } from './holds/FamilySeatOffers';
export { StudentSeatHolds } from './holds/SeatHoldSections';
export { useEnrolments } from './hooks/useEnrolments';
