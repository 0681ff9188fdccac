export { AuthLayout } from './components/AuthLayout';
