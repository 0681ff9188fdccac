import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { GuardianContactFields } from './GuardianContactFields';
import { GuardianPickerSheet } from './GuardianPickerSheet';
import { GuardianRow } from './GuardianRow';
import { RelationshipField } from './RelationshipField';

const typedFields = ['fullName', 'phone', 'email', 'docId'];

/** Takes a new guardian's details, or an existing guardian, whose details it never edits. Needs a FormProvider. */
export function GuardianFields({
  prefix = '',
  nameHint,
}: {
  prefix?: string;
  nameHint?: string;
}): ReactElement {
  const { t } = useTranslation('people');
  const { control, resetField } = useFormContext();
  const { field: linked } = useController({ control, name: `${prefix}linked` });
  const picker = useDisclosure();

  function selectGuardian(guardian: Schemas['Guardian']): void {
    picker.close();
    // An invalid value in a hidden field would block the form.
    for (const name of typedFields) resetField(prefix + name);
    linked.onChange(guardian);
  }

  const action = linked.value
    ? { label: t('guardian.unlink'), onPress: () => linked.onChange(null) }
    : { label: t('guardian.choose'), onPress: picker.open };

  return (
    <Section title={t('guardian.title')} action={action}>
      <Column gap="lg">
        {linked.value ? (
          <RowGroup>
            <GuardianRow guardian={linked.value} />
          </RowGroup>
        ) : (
          <GuardianContactFields prefix={prefix} nameHint={nameHint} />
        )}
        <RelationshipField control={control} name={`${prefix}relationship`} />
      </Column>
      {picker.isOpen && (
        <GuardianPickerSheet title={t('guardian.title')} onSelect={selectGuardian} onClose={picker.close} />
      )}
    </Section>
  );
}
