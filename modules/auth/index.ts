export { AuthLayout } from './components/AuthLayout';
export { MembershipSessions } from './components/MembershipSessions';
