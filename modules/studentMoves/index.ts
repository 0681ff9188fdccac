export { IncomingMoves } from './components/IncomingMoves';
export { LatestMove } from './components/LatestMove';
export { MoveRequestForm } from './components/MoveRequestForm';
