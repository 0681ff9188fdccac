import type { RequestContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import { publishEvents } from '../../live/events.js';
import { assertClassOpen, getClassRow } from '../classes/index.js';
import type { SkillRecord } from '../grades/index.js';
import { findSkillSheet, replaceSkillRecords } from './queries.js';
import type { SkillChange, SkillSheet } from './schemas.js';

const blankRecord: SkillRecord = {
  listening: null,
  reading: null,
  speaking: null,
  writing: null,
  comment: null,
};

export async function getSkillSheet(context: RequestContext, classId: string): Promise<SkillSheet> {
  const sheet = await findSkillSheet(context, classId);
  if (!sheet) throw new NotFoundError('class', classId);
  const t = getTranslator(context.actor.language, 'progress');
  return { ...sheet, descriptions: t('descriptions', { returnObjects: true }) };
}

function applyChange(record: SkillRecord, change: SkillChange): SkillRecord {
  const {
    listening = record.listening,
    reading = record.reading,
    speaking = record.speaking,
    writing = record.writing,
    comment = record.comment,
  } = change;
  return { listening, reading, speaking, writing, comment };
}

/** Changes only the students and fields in `changes`. */
export async function saveSkills(
  context: RequestContext,
  classId: string,
  changes: SkillChange[],
): Promise<SkillSheet> {
  const { students } = await getSkillSheet(context, classId);
  assertClassOpen(await getClassRow(context, classId));
  const recordByStudentId = new Map<string, SkillRecord>();
  for (const [index, change] of changes.entries()) {
    const { studentId } = change;
    const student = students.find((candidate) => candidate.studentId === studentId);
    if (!student) {
      const message = `studentId ${studentId} is not in classId ${classId}`;
      throw new InvalidFieldError(`records.${index}.studentId`, 'not_enrolled', message);
    }
    const record = recordByStudentId.get(studentId) ?? student.record ?? blankRecord;
    recordByStudentId.set(studentId, applyChange(record, change));
  }
  await replaceSkillRecords(context, classId, recordByStudentId);
  const unitId = context.unit.id;
  await publishEvents(
    context,
    [...recordByStudentId.keys()].map((studentId) => ({ type: 'grade', unitId, studentId, classId })),
  );
  return getSkillSheet(context, classId);
}
