export { StudentMoveScreen as default } from '@/modules/studentMoves/screens/StudentMoveScreen';
