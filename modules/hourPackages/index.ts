export { LessonRequests } from './components/LessonRequests';
export { FamilyPackages, StudentPackages, TeacherPackages } from './components/PackageSections';
