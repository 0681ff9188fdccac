import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Column } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import type { AppForm } from '@/common/forms/useAppForm';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSearch } from '@/common/hooks/useSearch';
import { toGuardianValues, type PersonFormValues } from '../validation/personForm';

interface GuardianPickerSheetProps {
  onSelect(guardian: Schemas['Guardian']): void;
  onClose(): void;
}

function GuardianPickerSheet({ onSelect, onClose }: GuardianPickerSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const { formatPhone } = useFormatter();
  const search = useSearch();
  const guardians = useApiList(
    '/guardians',
    { query: { search: search.query } },
    { keepsPreviousData: true },
  );
  return (
    <SearchSheet
      title={t('guardian.title')}
      onClose={onClose}
      search={search}
      placeholder={t('guardian.name')}
      list={guardians}
      getKey={(guardian) => guardian.id}
      renderRow={(guardian) => (
        <ListRow
          title={guardian.fullName}
          subtitle={guardian.phone ? formatPhone(guardian.phone) : guardian.email}
          leading={<Avatar name={guardian.fullName} />}
          onPress={() => onSelect(guardian)}
        />
      )}
      empty={
        <EmptyState icon="people" title={t('guardian.emptyTitle')} message={t('guardian.emptyMessage')} />
      }
    />
  );
}

export function GuardianFields({
  form,
}: {
  form: Pick<AppForm<PersonFormValues, unknown>, 'control' | 'setValue'>;
}): ReactElement {
  const { t } = useTranslation('people');
  const { control } = form;
  const [linkedGuardian, guardianName] = useWatch({
    control,
    name: ['guardian.linked', 'guardian.fullName'],
  });
  const isLinked = linkedGuardian !== null;
  const picker = useDisclosure();

  function setGuardian(guardian: Schemas['Guardian'] | null): void {
    picker.close();
    form.setValue('guardian', toGuardianValues(guardian), { shouldDirty: true });
  }

  const action = isLinked
    ? { label: t('guardian.unlink'), onPress: () => setGuardian(null) }
    : { label: t('guardian.choose'), onPress: picker.open };

  return (
    <Section title={t('guardian.title')} action={action}>
      <Column gap="lg">
        <TextField
          control={control}
          name="guardian.fullName"
          label={t('guardian.name')}
          hint={t(isLinked ? 'guardian.linkedHint' : 'guardian.hint')}
          kind="name"
        />
        <TextField control={control} name="guardian.phone" label={t('guardian.phone')} kind="phone" />
        <TextField control={control} name="guardian.email" label={t('guardian.email')} kind="email" />
        <TextField control={control} name="guardian.docId" label={t('guardian.docId')} kind="code" />
        {guardianName !== '' && (
          <SwitchField
            control={control}
            name="guardian.whatsappOptOut"
            label={t('guardian.whatsappOptOut')}
          />
        )}
      </Column>
      {picker.isOpen && <GuardianPickerSheet onSelect={setGuardian} onClose={picker.close} />}
    </Section>
  );
}
