import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { getRequestTaskKey } from '../../modules/enrolmentPage/index.js';
import {
  convertLead,
  findLearners,
  linkLearners,
  publishLeadChange,
  type LeadRow,
} from '../../modules/leads/index.js';
import { resolveTask } from '../../modules/tasks/index.js';
import type { SavedFamily } from './memberService.js';
import type { EnrolledLearnerInput } from './schemas.js';

/** Records the student that each of the lead's learners became. The lead is won unless all of them wait. */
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
  const enrolledLearner = learners.find(({ input }) => !input.joinsWaitingList);
  if (enrolledLearner)
    await convertLead(context, lead.id, { studentId: lead.studentId ?? enrolledLearner.student.id });
  await linkLearners(context, lead.id, links);
  await publishLeadChange(context, lead.id);
  await resolveTask(context, getRequestTaskKey(lead.id));
}
