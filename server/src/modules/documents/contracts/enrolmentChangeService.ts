import type { UnitContext } from '../../../context.js';
import { findUnacceptedContractRows } from '../queries.js';
import { findDefaultTemplate } from '../templates/templateQueries.js';

/** Call it before a transfer, which supersedes that contract. The new class then needs one of its own. */
export async function isDefaultContractUnaccepted(
  context: UnitContext,
  enrolment: { id: string; studentId: string },
): Promise<boolean> {
  const template = await findDefaultTemplate(context);
  if (!template) return false;
  const contracts = await findUnacceptedContractRows(context, enrolment.studentId);
  return contracts.some(
    ({ enrolmentId, templateId }) => enrolmentId === enrolment.id && templateId === template.id,
  );
}
