import { createUnitContext } from '../../access/unitContext.js';
import { systemActor, type RequestContext, type UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { recordActivities, type Activity } from '../../modules/activity/index.js';
import { getTranscript } from '../../modules/grades/index.js';
import {
  findStudentGuardians,
  getEditablePerson,
  getPerson,
  type Person,
} from '../../modules/people/index.js';
import { findMatchingStudent } from './matchQueries.js';
import {
  findDestinations,
  findIncomingMoves,
  findLatestMove,
  findMove,
  insertMove,
  lockMove,
  updateMove,
  type MoveRow,
} from './queries.js';
import type {
  Destination,
  DestinationQuery,
  MoveAction,
  MoveState,
  RequestMoveInput,
  StudentMove,
  StudentMoveDetail,
} from './schemas.js';

function listSideActions({ isSender, isReceiver }: MoveRow): MoveAction[] {
  const receiverActions: MoveAction[] = isReceiver ? ['accept', 'decline'] : [];
  return isSender ? [...receiverActions, 'withdraw'] : receiverActions;
}

function toStudentMove(move: MoveRow): StudentMove {
  return {
    ...move,
    studentId: move.isSender ? move.studentId : move.toStudentId,
    allowedActions: move.status === 'pending' ? listSideActions(move) : [],
  };
}

/** The sending unit, as the system: the receiving unit's staff have no access to it. */
export function createSenderContext(context: RequestContext, move: MoveRow): Promise<UnitContext> {
  return createUnitContext({ ...context, actor: systemActor }, move.unitId);
}

export async function getMoveRow(context: RequestContext, id: string): Promise<MoveRow> {
  const move = await findMove(context, id);
  if (!move) throw new NotFoundError('studentMove', id);
  return move;
}

async function getReview(context: RequestContext, move: MoveRow): Promise<StudentMoveDetail['review']> {
  const senderContext = await createSenderContext(context, move);
  const student = await getPerson(senderContext, move.studentId);
  const guardians = await findStudentGuardians(senderContext, student.id);
  const { items } = await getTranscript(senderContext, student.id);
  const existingStudent = await findMatchingStudent(await createUnitContext(context, move.toUnitId), student);
  return {
    birthDate: student.birthDate,
    guardianNames: guardians.map((guardian) => guardian.fullName),
    latestLevel: items[0]?.level ?? null,
    existingStudent: existingStudent ?? null,
  };
}

export async function getMove(context: RequestContext, id: string): Promise<StudentMoveDetail> {
  const row = await getMoveRow(context, id);
  const move = toStudentMove(row);
  return { ...move, review: move.allowedActions.includes('accept') ? await getReview(context, row) : null };
}

export async function listIncomingMoves(
  context: RequestContext,
  query: PageQuery,
): Promise<Page<StudentMove>> {
  const page = toPage(await findIncomingMoves(context, query), query.limit, (move) => [move.sequence]);
  return { ...page, items: page.items.map(toStudentMove) };
}

export async function listDestinations(
  context: UnitContext,
  query: DestinationQuery,
): Promise<Page<Destination>> {
  return toPage(await findDestinations(context, query), query.limit, (unit) => [unit.searchName, unit.id]);
}

/** True while the student waits for an answer, or has moved out and not come back. */
function isMovingOut(student: Person, move: MoveRow): boolean {
  const hasMovedOut =
    move.status === 'accepted' && move.studentId === student.id && student.status === 'left';
  return move.status === 'pending' || hasMovedOut;
}

export async function getMoveState(context: RequestContext, studentId: string): Promise<MoveState> {
  const [student, move, destinations] = await Promise.all([
    getPerson(context, studentId, 'student'),
    findLatestMove(context, studentId),
    findDestinations(context, { limit: 1 }),
  ]);
  return {
    latestMove: move ? toStudentMove(move) : null,
    canRequest: destinations.length > 0 && !student.anonymizedAt && !(move && isMovingOut(student, move)),
  };
}

/** Logs the change in the sending unit, and refreshes both units' screens. */
export async function recordMoveActivity(
  context: UnitContext,
  type: Activity['type'],
  { unitId, toUnitId, toUnitName, studentId, studentName }: MoveRow,
): Promise<void> {
  const parameters = { name: studentName, unit: toUnitName };
  await recordActivities(
    context,
    [{ type, parameters, unitId, entity: 'person', entityId: studentId, personId: studentId }],
    [unitId, toUnitId].map((eventUnitId) => ({ type: 'student', unitId: eventUnitId, studentId })),
  );
}

/** Nothing changes for the student until the other unit accepts. */
export async function requestMove(
  context: RequestContext,
  studentId: string,
  input: RequestMoveInput,
): Promise<StudentMove> {
  const student = await getEditablePerson(context, studentId, 'student');
  const [destination] = await findDestinations(context, { id: input.toUnitId, limit: 1 });
  if (!destination) throw new NotFoundError('destination unit', input.toUnitId);
  const latestMove = await findLatestMove(context, studentId);
  if (latestMove && isMovingOut(student, latestMove)) {
    throw new ConflictError(
      'move_exists',
      `studentId ${studentId} has the ${latestMove.status} move ${latestMove.id}`,
      {
        name: student.fullName,
        unit: latestMove.toUnitName,
      },
    );
  }
  const move = await getMoveRow(context, (await insertMove(context, studentId, input)).id);
  await recordMoveActivity(context, 'move_requested', move);
  return toStudentMove(move);
}

/** Locks the move. Throws 404 when `action` is the other unit's, and 409 once the move is decided. */
export async function lockMoveFor(context: RequestContext, id: string, action: MoveAction): Promise<MoveRow> {
  await lockMove(context, id);
  const move = await getMoveRow(context, id);
  if (!listSideActions(move).includes(action)) throw new NotFoundError(`studentMove to ${action}`, id);
  if (move.status !== 'pending') {
    throw new ConflictError('move_decided', `cannot ${action} studentMove ${id}, which is ${move.status}`);
  }
  return move;
}

export async function declineMove(
  context: RequestContext,
  id: string,
  declineReason?: string | null,
): Promise<StudentMoveDetail> {
  const move = await lockMoveFor(context, id, 'decline');
  await updateMove(context, id, { status: 'declined', declineReason });
  await recordMoveActivity(await createSenderContext(context, move), 'move_declined', move);
  return getMove(context, id);
}

export async function withdrawMove(context: RequestContext, id: string): Promise<StudentMoveDetail> {
  const move = await lockMoveFor(context, id, 'withdraw');
  await updateMove(context, id, { status: 'withdrawn' });
  await recordMoveActivity(context, 'move_withdrawn', move);
  return getMove(context, id);
}
