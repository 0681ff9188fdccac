import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import type { Language } from '../../values/language.js';
import { toComparisonKey } from '../../values/words.js';
import { getBrand } from '../branding/index.js';
import { addLearner, findLearners, findOpenLead, MAX_LEARNER_COUNT, registerLead } from '../leads/index.js';
import { raiseTask } from '../tasks/index.js';
import { findListedClasses, insertConsent } from './queries.js';
import type { EnrolmentRequest } from './validateForm.js';

export interface Visitor {
  language: Language;
  clientAddress: string;
}

export function getRequestTaskKey(leadId: string): string {
  return `enrolment-request:${leadId}`;
}

export function getConsentWording({ unit }: UnitContext, language: Language): string {
  return getTranslator(language, 'enrolmentPage')('consent', { name: unit.name });
}

/** The request as staff read it, in the unit's language. */
async function describeRequest(context: UnitContext, { name, learners }: EnrolmentRequest): Promise<string> {
  const t = getTranslator(context.unit.language, 'enrolmentPage');
  const classes = await findListedClasses(context);
  const lines = learners.map((learner) => {
    const className = classes.find(({ id }) => id === learner.classId)?.name ?? t('staff.noClass');
    return `${learner.name}: ${className}`;
  });
  return [...lines, t('staff.consent', { name })].join('\n');
}

async function addMissingLearners(
  context: UnitContext,
  leadId: string,
  learners: EnrolmentRequest['learners'],
): Promise<void> {
  const knownNames = (await findLearners(context, leadId)).map(({ name }) => toComparisonKey(name));
  const newLearners = learners.filter(({ name }) => !knownNames.includes(toComparisonKey(name)));
  for (const learner of newLearners.slice(0, Math.max(MAX_LEARNER_COUNT - knownNames.length, 0))) {
    await addLearner(context, leadId, learner);
  }
}

/** Creates a lead. An open lead with the same phone only gains learners, because the sender is not verified. */
export async function recordRequest(
  context: UnitContext,
  request: EnrolmentRequest,
  { language, clientAddress }: Visitor,
): Promise<void> {
  const { name, phone, learners } = request;
  const notes = await describeRequest(context, request);
  const openLead = await findOpenLead(context, phone);
  if (openLead) await addMissingLearners(context, openLead.id, learners);
  const lead = openLead ?? (await registerLead(context, { name, phone, notes, source: 'website' }, learners));
  await insertConsent(context, {
    leadId: lead.id,
    givenByName: name,
    wording: getConsentWording(context, language),
    privacyPolicyUrl: (await getBrand(context, context.unit.id)).privacyPolicyUrl,
    clientAddress,
  });
  await raiseTask(context, {
    title: getTranslator(context.unit.language, 'enrolmentPage')('staff.task', { name: lead.name }),
    note: notes,
    leadId: lead.id,
    deduplicationKey: getRequestTaskKey(lead.id),
  });
}
