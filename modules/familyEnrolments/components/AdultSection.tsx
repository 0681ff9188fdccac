import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Section } from '@/common/components/layout/Section';
import { joinDetails } from '@/common/format/text';
import { useUndoableRemoval } from '@/common/forms/useUndoableRemoval';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { GuardianPickerSheet, RelationshipField } from '@/modules/people';
import { createAdultValues, MAX_ADULT_COUNT, type FamilyForm } from '../validation/familyForm';
import { ContactFields, MemberCard } from './MemberCard';

export function AdultSection({ form }: { form: FamilyForm }): ReactElement {
  const { t } = useTranslation(['familyEnrolments', 'people']);
  const { control } = form;
  const { fields, append, update, insert, remove } = useFieldArray({ control, name: 'adults' });
  const adults = useWatch({ control, name: 'adults' });
  const removeAdult = useUndoableRemoval({ rows: adults, insert, remove });
  const picker = useDisclosure();
  const hasRoom = fields.length < MAX_ADULT_COUNT;

  function addExisting({ id, fullName }: Schemas['Guardian']): void {
    picker.close();
    if (adults.some(({ recordId }) => recordId === id)) return;
    const adult = createAdultValues({ recordId: id, fullName });
    const blankIndex = adults.findIndex((other) => other.fullName === '');
    if (blankIndex >= 0) update(blankIndex, adult);
    else append(adult);
  }

  return (
    <Section
      title={t('adults.title')}
      action={
        hasRoom
          ? {
              label: t('people:guardian.choose'),
              accessibilityLabel: t('adults.choose'),
              onPress: picker.open,
            }
          : undefined
      }
    >
      {fields.length === 0 && <Notice message={t('adults.none')} />}
      {fields.map(({ id, fullName }, index) => (
        <MemberCard
          key={id}
          control={control}
          path={`adults.${index}`}
          nameLabel={t(index === 0 ? 'adults.payerName' : 'adults.name')}
          description={joinDetails(index === 0 && t('adults.pays'), t('existing'))}
          autoFocus={fullName === ''}
          onRemove={() => removeAdult(index)}
        >
          <ContactFields control={control} path={`adults.${index}`}>
            <RelationshipField control={control} name={`adults.${index}.relationship`} />
          </ContactFields>
        </MemberCard>
      ))}
      {hasRoom && (
        <Button
          label={t('adults.add')}
          icon="add"
          variant="tonal"
          size="small"
          onPress={() => append(createAdultValues(), { shouldFocus: false })}
        />
      )}
      {picker.isOpen && (
        <GuardianPickerSheet title={t('adults.choose')} onSelect={addExisting} onClose={picker.close} />
      )}
    </Section>
  );
}
