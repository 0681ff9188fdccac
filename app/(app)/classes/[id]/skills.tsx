export { SkillSheetScreen as default } from '@/modules/progress/screens/SkillSheetScreen';
