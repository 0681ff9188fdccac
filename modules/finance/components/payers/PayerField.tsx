import { useEffect, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import type { FieldProps } from '@/common/forms/Field';
import { PickerField } from '@/common/forms/SelectField';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSearch } from '@/common/hooks/useSearch';
import { CompanySheet } from './CompanySheet';
import { PayerAvatar } from './PayerAvatar';

export type PayerReference = Pick<Schemas['Payer'], 'id' | 'name'>;

interface PayerPickerProps {
  /** The student and their guardians. */
  familyPayers: Schemas['Payer'][];
  onSelect(payer: PayerReference): void;
  onClose(): void;
}

function PayerPicker({ familyPayers, onSelect, onClose }: PayerPickerProps): ReactElement {
  const { t } = useTranslation('finance');
  const search = useSearch();
  const companySheet = useDisclosure();
  const companies = useApiList(
    '/payers',
    { query: { kind: 'company', search: search.query } },
    { keepsPreviousData: true },
  );

  const renderRow = ({ id, name, kind, taxId }: Schemas['Payer']): ReactElement => (
    <ListRow
      key={id}
      title={name}
      subtitle={kind === 'company' ? taxId : t(`payerKind.${kind}`)}
      leading={<PayerAvatar kind={kind} name={name} />}
      trailing={null}
      onPress={() => onSelect({ id, name })}
    />
  );

  return (
    <SearchSheet
      title={t('payer.choose')}
      search={search}
      placeholder={t('company.searchPlaceholder')}
      list={companies}
      getKey={(company) => company.id}
      getGroupTitle={() => t('payerFilters.company')}
      header={!search.query && <RowGroup>{familyPayers.map(renderRow)}</RowGroup>}
      renderRow={renderRow}
      empty={<Notice icon="business-outline" message={t('company.emptyMessage')} />}
      footer={
        <>
          <Button
            label={t('company.add')}
            icon="add"
            variant="tonal"
            needsConnection
            onPress={companySheet.open}
          />
          {companySheet.isOpen && (
            <CompanySheet
              onSaved={({ id, name }) => closeSheetThen(companySheet.close, () => onSelect({ id, name }))}
              onClose={companySheet.close}
            />
          )}
        </>
      }
      onClose={onClose}
    />
  );
}

interface PayerFieldProps<TValues extends FieldValues> extends FieldProps<TValues> {
  studentId: string;
  /** Shown while the value is null. Defaults to the name of the student's payer. */
  placeholder?: string;
}

/** Chooses the student, a guardian or a company. The value is a PayerReference, or null for the server's default. */
export function PayerField<TValues extends FieldValues>({
  studentId,
  placeholder,
  ...fieldProps
}: PayerFieldProps<TValues>): ReactElement {
  const { data } = useApiQuery('/students/{id}/payer', { path: { id: studentId } });
  const { onChange } = useController(fieldProps).field;
  // A payer that was chosen for one student does not carry over to another.
  useEffect(() => void onChange(null), [studentId, onChange]);

  return (
    <PickerField
      {...fieldProps}
      placeholder={placeholder ?? data?.payer.name}
      getValueLabel={(payer: PayerReference | null) => payer?.name}
      renderSheet={({ onSelect, onClose }) => (
        <PayerPicker familyPayers={data?.options ?? []} onSelect={onSelect} onClose={onClose} />
      )}
    />
  );
}
