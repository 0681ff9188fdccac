import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { getRequestTaskKey } from '../../modules/enrolmentPage/index.js';
import { convertLead, findLearners, linkLearners, type LeadRow } from '../../modules/leads/index.js';
import { resolveTask } from '../../modules/tasks/index.js';
import type { SavedFamily } from './memberService.js';
import type { EnrolledLearnerInput } from './schemas.js';

/** Marks the lead as won, and records the student that each of its learners became. */
export async function convertFamilyLead(
  context: UnitContext,
  lead: LeadRow,
  { learners }: SavedFamily<EnrolledLearnerInput>,
): Promise<void> {
  const leadLearners = await findLearners(context, lead.id);
  const links = learners.flatMap(({ input: { leadLearnerId }, student }) =>
    leadLearnerId ? [{ learnerId: leadLearnerId, studentId: student.id }] : [],
  );
  for (const { learnerId, studentId } of links) {
    const learner = leadLearners.find(({ id }) => id === learnerId);
    if (!learner) throw new NotFoundError('learner', learnerId);
    if (learner.studentId && learner.studentId !== studentId) {
      throw new ConflictError(
        'lead_already_converted',
        `learner ${learnerId} has studentId ${learner.studentId}`,
      );
    }
  }
  await convertLead(context, lead.id, { studentId: lead.studentId ?? learners[0]?.student.id });
  await linkLearners(context, lead.id, links);
  await resolveTask(context, getRequestTaskKey(lead.id));
}
