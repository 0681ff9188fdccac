import { toE164 } from '../../values/phone.js';
import { learnerInputSchema } from '../leads/index.js';
import { LEARNER_FIELDSET_COUNT, type FormValues } from './schemas.js';

interface LearnerValues {
  name: string;
  age: string;
  classId: string;
}

export interface EnrolmentRequest {
  name: string;
  phone: string;
  learners: { name: string; age: number | null; classId: string }[];
}

/** By the id of the input, such as `phone` or `learnerAge0`. A value is a key of the page's `errors` texts. */
export type FormErrors = Record<string, 'name' | 'phone' | 'consent' | 'learnerName' | 'age'>;

export function getLearnerValues(values: FormValues): LearnerValues[] {
  return Array.from({ length: LEARNER_FIELDSET_COUNT }, (_, index) => ({
    name: values.learnerName?.[index] ?? '',
    age: values.learnerAge?.[index] ?? '',
    classId: values.learnerClassId?.[index] ?? '',
  }));
}

export function isBlankLearner({ name, age, classId }: LearnerValues): boolean {
  return !name && !age && !classId;
}

/** `request` is null when there are errors. */
export function validateForm(
  values: FormValues,
  countryCode: string,
): { request: EnrolmentRequest | null; errors: FormErrors } {
  const errors: FormErrors = {};
  const { name } = values;
  const phone = toE164(values.phone ?? '', countryCode);
  if (!name) errors.name = 'name';
  if (!phone) errors.phone = 'phone';
  if (!values.consent) errors.consent = 'consent';

  const learners: EnrolmentRequest['learners'] = [];
  for (const [index, learner] of getLearnerValues(values).entries()) {
    if (index > 0 && isBlankLearner(learner)) continue;
    const age = learner.age ? Number(learner.age) : null;
    if (!learner.name) errors[`learnerName${index}`] = 'learnerName';
    if (!learnerInputSchema.shape.age.safeParse(age).success) errors[`learnerAge${index}`] = 'age';
    learners.push({ ...learner, age });
  }
  const isValid = name && phone && Object.keys(errors).length === 0;
  return { request: isValid ? { name, phone, learners } : null, errors };
}
