import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { Section } from '@/common/components/layout/Section';
import { DateField } from '@/common/forms/DateField';
import { useUndoableRemoval } from '@/common/forms/useUndoableRemoval';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { PersonPickerSheet, type PersonReference } from '@/modules/people';
import {
  createLearnerValues,
  MAX_LEARNER_COUNT,
  type FamilyForm,
  type LearnerValues,
} from '../validation/familyForm';
import { ContactFields, MemberCard } from './MemberCard';

function hasContactDetails(learner: LearnerValues | undefined): boolean {
  return Boolean(learner?.phone || learner?.email || learner?.docId);
}

export function LearnerSection({ form }: { form: FamilyForm }): ReactElement {
  const { t } = useTranslation(['familyEnrolments', 'people']);
  const { control } = form;
  const { fields, append, update, insert, remove } = useFieldArray({ control, name: 'learners' });
  const learners = useWatch({ control, name: 'learners' });
  const removeLearner = useUndoableRemoval({ rows: learners, insert, remove });
  const hasAdult = useWatch({ control, name: 'adults' }).length > 0;
  const picker = useDisclosure();
  const hasRoom = fields.length < MAX_LEARNER_COUNT;

  function addExisting({ id, fullName }: PersonReference): void {
    picker.close();
    if (learners.some(({ recordId }) => recordId === id)) return;
    const learner = createLearnerValues({ recordId: id, fullName });
    const blankIndex = learners.findIndex((other) => other.fullName === '');
    if (blankIndex >= 0) update(blankIndex, learner);
    else append(learner);
  }

  return (
    <Section
      title={t('learners.title')}
      action={
        hasRoom
          ? {
              label: t('people:guardian.choose'),
              accessibilityLabel: t('learners.choose'),
              onPress: picker.open,
            }
          : undefined
      }
    >
      {fields.map(({ id, fullName, leadLearner }, index) => (
        <MemberCard
          key={id}
          control={control}
          path={`learners.${index}`}
          nameLabel={t('learners.name')}
          description={t('existing')}
          autoFocus={index > 0 && fullName === ''}
          onRemove={() => removeLearner(index)}
        >
          <DateField
            control={control}
            name={`learners.${index}.birthDate`}
            label={t('people:fields.birthDate')}
            hint={leadLearner?.age ? t('learners.statedAge', { age: leadLearner.age }) : undefined}
          />
          {(!hasAdult || hasContactDetails(learners[index])) && (
            <ContactFields control={control} path={`learners.${index}`} />
          )}
        </MemberCard>
      ))}
      {hasRoom && (
        <Button
          label={t('learners.add')}
          icon="add"
          variant="tonal"
          size="small"
          onPress={() => append(createLearnerValues(), { shouldFocus: false })}
        />
      )}
      {picker.isOpen && (
        <PersonPickerSheet
          kind="student"
          title={t('learners.choose')}
          onSelect={addExisting}
          onClose={picker.close}
        />
      )}
    </Section>
  );
}
