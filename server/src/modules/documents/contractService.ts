import { setImmediate } from 'node:timers/promises';
import type { UnitContext } from '../../context.js';
import { contentTypes, toFileName } from '../files/fileTypes.js';
import { getFile } from '../files/queries.js';
import type { NewTask } from '../tasks/queries.js';
import { raiseTasks } from '../tasks/service.js';
import { describeBlockedContract, type Blockers } from './blockedContractTask.js';
import { createMergeData } from './mergeData.js';
import { findMergeEnrolments, findMergeStudents, getUnitProfile } from './mergeDataQueries.js';
import { findMissingFields, type MergeData } from './mergeTags.js';
import { attachDocuments, type NewDocument } from './service.js';
import { fillTemplate } from './templateFile.js';
import { findDefaultTemplate, type TemplateRow } from './templateQueries.js';

export type ContractOutcome = 'generated' | 'blocked' | 'no_template';

function findBlockers(template: TemplateRow, data: MergeData): Blockers | null {
  const missingFields = findMissingFields(template, data);
  const { unknownTags } = template;
  return missingFields.length + unknownTags.length > 0 ? { missingFields, unknownTags } : null;
}

function renderContract(
  { id, name, format }: TemplateRow,
  content: Buffer,
  data: MergeData,
): Omit<NewDocument, 'studentId'> {
  const file = {
    name: toFileName(`${name} - ${data.values['student.fullName']}`, format),
    contentType: contentTypes[format],
    content: fillTemplate(format, content, data),
  };
  return { kind: 'contract', templateId: id, name, file };
}

/**
 * Fills the unit's default template for each enrolment and returns the outcome by enrolment id. A blocked
 * contract raises a task and throws nothing. Call it after creating the enrolments' tuition invoices.
 */
export async function generateDefaultContracts(
  context: UnitContext,
  enrolmentIds: string[],
): Promise<Map<string, ContractOutcome>> {
  const outcomes = new Map<string, ContractOutcome>(enrolmentIds.map((id) => [id, 'no_template']));
  const template = enrolmentIds.length > 0 && (await findDefaultTemplate(context));
  if (!template) return outcomes;

  const { content } = await getFile(context, template.fileKey);
  const unitProfile = await getUnitProfile(context);
  const enrolments = await findMergeEnrolments(context, enrolmentIds);
  const students = await findMergeStudents(
    context,
    enrolments.map((enrolment) => enrolment.studentId),
  );

  const documents: NewDocument[] = [];
  const tasks: NewTask[] = [];
  for (const student of students) {
    for (const enrolment of enrolments.filter(({ studentId }) => studentId === student.id)) {
      const data = createMergeData(context, { unitProfile, student, enrolment });
      const blockers = findBlockers(template, data);
      outcomes.set(enrolment.id, blockers ? 'blocked' : 'generated');
      if (blockers) {
        const text = describeBlockedContract(student.fullName, blockers, context.unit.language);
        tasks.push({ ...text, studentId: student.id, deduplicationKey: `contract:${enrolment.id}` });
      } else {
        const contract = renderContract(template, content, data);
        documents.push({ ...contract, studentId: student.id, enrolmentId: enrolment.id });
      }
      // Rendering is synchronous; yielding lets other requests run during a class's renewal.
      await setImmediate();
    }
  }
  await attachDocuments(context, documents);
  await raiseTasks(context, tasks);
  return outcomes;
}
