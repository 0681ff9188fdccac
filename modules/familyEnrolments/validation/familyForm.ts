import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
import { toSearchText } from '@/common/format/text';
import type { AppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireDate, requireText } from '@/common/forms/validation';
import { createDefaultTerms, type Terms } from '@/modules/enrolments';
import type { IssuableMaterial } from '@/modules/inventory';
import { contactFields, relationshipSchema } from '@/modules/people';

export const MAX_ADULT_COUNT = 4;
export const MAX_LEARNER_COUNT = 10;

const memberSchema = z.object({
  /** The guardian or student whom `fullName` names. Null for a new one. */
  recordId: z.string().nullable(),
  fullName: requireText(),
  phone: contactFields.phone,
  email: contactFields.email,
  docId: contactFields.docId,
  allowDuplicate: z.boolean(),
});

const adultSchema = memberSchema.extend({ relationship: relationshipSchema });

const learnerSchema = memberSchema.extend({
  birthDate: allowBlank(requireDate()),
  leadLearner: z.custom<Schemas['LeadLearner'] | null>(),
  level: z.string().nullable(),
  schoolClass: z.custom<Schemas['ClassSummary'] | null>(),
  /** Null until the class's books have loaded. */
  materials: z.custom<IssuableMaterial[] | null>(),
  terms: z.custom<Terms>(),
  joinsWaitingList: z.boolean(),
});

export const familyFormSchema = z.object({ adults: z.array(adultSchema), learners: z.array(learnerSchema) });

export type FamilyValues = z.input<typeof familyFormSchema>;
export type Family = z.output<typeof familyFormSchema>;
export type FamilyForm = AppForm<FamilyValues, Family>;
export type FamilyControl = Control<FamilyValues, unknown, Family>;
type AdultValues = z.input<typeof adultSchema>;
export type LearnerValues = z.input<typeof learnerSchema>;

const blankMember = { recordId: null, fullName: '', phone: '', email: '', docId: '', allowDuplicate: false };

export function createAdultValues(values: Partial<AdultValues> = {}): AdultValues {
  return { ...blankMember, relationship: null, ...values };
}

export function createLearnerValues(values: Partial<LearnerValues> = {}): LearnerValues {
  const choices = { level: null, schoolClass: null, materials: null, terms: createDefaultTerms() };
  return { ...blankMember, birthDate: '', leadLearner: null, joinsWaitingList: false, ...choices, ...values };
}

/** A lead gives its contact and the learners who are not students yet, or all of them when each is one. */
export function toFamilyValues(lead?: Schemas['Lead']): FamilyValues {
  if (!lead) return { adults: [createAdultValues()], learners: [createLearnerValues()] };
  const contact = { fullName: lead.name, phone: lead.phone ? getFormatter().formatPhone(lead.phone) : '' };
  const newLearners = lead.learners.filter(({ studentId }) => !studentId);
  const learners = (newLearners.length > 0 ? newLearners : lead.learners).map((leadLearner) => {
    const { name: fullName, level, studentId: recordId } = leadLearner;
    return createLearnerValues({ leadLearner, fullName, level, recordId });
  });
  const [firstLearner = createLearnerValues(), ...otherLearners] = learners;
  const isContactLearner = toSearchText(firstLearner.fullName) === toSearchText(lead.name);
  if (isContactLearner && otherLearners.length === 0) {
    return { adults: [], learners: [{ ...firstLearner, ...contact }] };
  }
  return { adults: [createAdultValues(contact)], learners: [firstLearner, ...otherLearners] };
}

export function getLearnerAge({ birthDate, leadLearner }: LearnerValues): number | undefined {
  if (!birthDate) return leadLearner?.age ?? undefined;
  return differenceInYears(parseISO(getFormatter().getToday()), parseISO(birthDate));
}
