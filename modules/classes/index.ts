export { ClashNotices } from './components/calendar/ClashNotices';
export { LessonRow } from './components/calendar/LessonRow';
export { LessonTimeFields } from './components/calendar/LessonTimeFields';
export { ClassFields } from './components/ClassFields';
export { ClassLessons } from './components/ClassLessons';
export { ClassOverview } from './components/ClassOverview';
export { ClassField, ClassPickerSheet } from './components/ClassPicker';
export { ClassRow } from './components/ClassRow';
export { CourseField } from './components/course/CourseField';
export { CourseRow } from './components/course/CourseRow';
export { priceFieldNames, PriceFields } from './components/PriceFields';
export { JoinLessonButton } from './components/JoinLessonButton';
export { GuestLessonRow } from './components/GuestLessonRow';
export { LevelTile } from './components/LevelTile';
export { WeekdayField, type ClassFormControl } from './components/SlotFields';
export { TeacherSchedule } from './components/TeacherSchedule';
export { useCourseDefaults } from './hooks/useCourseDefaults';
export { useLessonActions } from './hooks/useLessonActions';
export { RoomField } from './rooms/RoomField';
export {
  billingModes,
  classFormSchema,
  requireLessonMinutes,
  toClassFormValues,
  toPriceFormValues,
  type PriceFormValues,
  type CourseReference,
  type ClassInput,
} from './validation/classForm';
