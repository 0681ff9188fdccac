import { runInTransaction, type RequestContext, type UnitContext } from '../../context.js';
import { runAndRollBack } from '../../database/runAndRollBack.js';
import { getClassRow } from '../../modules/classes/index.js';
import { addToWaitingList } from '../../modules/enrolments/index.js';
import { selectCopies } from '../../modules/inventory/index.js';
import { getLeadRow } from '../../modules/leads/index.js';
import { assertExpectedAmount, formatAmount, sumAmounts } from '../../values/money.js';
import { createEnrolment, previewEnrolment, settleFirstPayment } from '../enrolments/index.js';
import { getContact, inviteContact, setContactOptOut, type ContactReference } from './contactService.js';
import { convertFamilyLead } from './leadService.js';
import { runForMember } from './memberErrors.js';
import { saveMembers, type SavedFamily } from './memberService.js';
import type { EnrolFamilyInput, EnrolledFamily, EnrolledLearnerInput, FamilyPreview } from './schemas.js';

type EnrolledLearner = EnrolledFamily['learners'][number];
type SavedLearner = SavedFamily<EnrolledLearnerInput>['learners'][number];

async function addWaitingLearner(
  context: UnitContext,
  { input, student }: SavedLearner,
): Promise<FamilyPreview['waitingLearners'][number]> {
  await addToWaitingList(context, input.classId, student.id);
  const { name: className } = await getClassRow(context, input.classId);
  return { studentId: student.id, fullName: student.fullName, className };
}

async function enrolLearner(
  context: UnitContext,
  { input, student }: SavedLearner,
  guardianId: string | undefined,
): Promise<EnrolledLearner> {
  const request = { ...input, studentId: student.id };
  const offer = await previewEnrolment(context, request);
  const copies = await selectCopies(context, student.id, input.materialIds ?? []);
  const enrolment = await createEnrolment(context, {
    ...request,
    materialIds: copies.map(({ id }) => id),
    // An enrolment with no payer of its own follows later changes of the student's payer.
    payerId: guardianId === student.payerId ? null : guardianId,
  });
  return {
    ...enrolment,
    enrolmentId: enrolment.id,
    fullName: student.fullName,
    offer,
    materials: copies.map(({ title, issueCharge }) => ({ title, charge: issueCharge })),
  };
}

function sumLaterTuition(learners: EnrolledLearner[], currency: string): FamilyPreview['laterTuition'] {
  const installments = learners
    .flatMap(({ offer }) => offer.agreedPlan?.installments.slice(offer.tuition.plan ? 1 : 0) ?? [])
    .toSorted((first, second) => first.dueDate.localeCompare(second.dueDate));
  const amount = sumAmounts(installments.map((installment) => installment.amount));
  const firstDueDate = installments[0]?.dueDate;
  const lastDueDate = installments.at(-1)?.dueDate;
  if (!firstDueDate || !lastDueDate || amount.eq(0)) return null;
  return { amount: formatAmount(amount, currency), firstDueDate, lastDueDate };
}

function selectContact({ guardianId, learners }: SavedFamily<unknown>): ContactReference {
  if (guardianId) return { kind: 'guardian', id: guardianId };
  if (!learners[0]) throw new Error('learners must have at least one element');
  return { kind: 'student', id: learners[0].student.id };
}

/** Saves the people, enrols each learner, takes one receipt and invites the contact, all or none. */
export async function enrolFamily(context: RequestContext, input: EnrolFamilyInput): Promise<EnrolledFamily> {
  const { currency } = context.unit;
  const lead = input.leadId ? await getLeadRow(context, input.leadId) : null;
  const family = await saveMembers(context, input);
  const contact = selectContact(family);
  const whatsappOptOut = input.whatsappOptOut ?? (lead?.whatsappOptOut || undefined);
  if (whatsappOptOut !== undefined) await setContactOptOut(context, contact, whatsappOptOut);
  if (lead) await convertFamilyLead(context, lead, family);

  const learners: EnrolledLearner[] = [];
  const waitingLearners: FamilyPreview['waitingLearners'] = [];
  for (const [index, learner] of family.learners.entries()) {
    await runForMember(`learners.${index}`, async () => {
      if (learner.input.joinsWaitingList) waitingLearners.push(await addWaitingLearner(context, learner));
      else learners.push(await enrolLearner(context, learner, family.guardianId));
    });
  }
  const enrolmentIds = learners.map(({ enrolmentId }) => enrolmentId);
  const { firstPayment, receipt } = await settleFirstPayment(context, enrolmentIds, input.firstPayment);
  assertExpectedAmount(firstPayment.amountDue, input.expectedAmount, currency);
  return {
    contact: await getContact(context, contact),
    learners,
    waitingLearners,
    firstPayment,
    laterTuition: sumLaterTuition(learners, currency),
    receipt,
    invitation: input.invite ? await inviteContact(context, contact) : null,
  };
}

/** Runs `enrolFamily` and rolls it back. */
export function previewFamily(context: RequestContext, input: EnrolFamilyInput): Promise<FamilyPreview> {
  return runInTransaction(context, (transaction) =>
    runAndRollBack(transaction.database, () => enrolFamily(transaction, input)),
  );
}
