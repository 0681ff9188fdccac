import type { ApiInput } from '@/common/api/types';
import type { Family } from './validation/familyForm';

type MembersBody = ApiInput<'post', '/family-enrolments/check'>['body'];
export type FamilyBody = ApiInput<'post', '/family-enrolments/preview'>['body'];

function toLearnerBody(learner: Family['learners'][number]): MembersBody['learners'][number] {
  const { recordId, fullName, birthDate, phone, email, docId, allowDuplicate } = learner;
  return recordId ? { studentId: recordId } : { fullName, birthDate, phone, email, docId, allowDuplicate };
}

export function toMembersBody({ adults, learners }: Family): MembersBody {
  return {
    adults: adults.map(({ recordId, ...adult }) =>
      recordId ? { guardianId: recordId, relationship: adult.relationship } : adult,
    ),
    learners: learners.map(toLearnerBody),
  };
}

/** Null while a learner has no class, or their books have not loaded. */
export function toFamilyBody(family: Family, leadId: string | undefined): FamilyBody | null {
  const learners: FamilyBody['learners'] = [];
  for (const learner of family.learners) {
    const { schoolClass, joinsWaitingList } = learner;
    const materials = joinsWaitingList ? [] : learner.materials;
    if (!schoolClass || !materials) return null;
    learners.push({
      ...toLearnerBody(learner),
      ...learner.terms,
      leadLearnerId: learner.leadLearner?.id,
      classId: schoolClass.id,
      joinsWaitingList,
      materialIds: materials.map(({ id }) => id),
    });
  }
  return { adults: toMembersBody(family).adults, learners, leadId };
}
