import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Button, type ButtonProps } from '@/common/components/controls/Button';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { FieldProps } from '@/common/forms/Field';
import { PickerField } from '@/common/forms/SelectField';
import { useSearch } from '@/common/hooks/useSearch';
import { BookCover } from './BookCover';
import { BookInvoiceNotice, NoInvoiceNotice } from './BookInvoiceNotice';

export type IssuableMaterial = Schemas['IssuableMaterial'];

interface MaterialScope {
  /** Offers the copies reserved for this student. */
  studentId?: string;
  /** Lists this class's books first. */
  classId?: string;
}

interface MaterialPickerSheetProps extends MaterialScope {
  title: string;
  subtitle?: string;
  selection: IssuableMaterial[];
  onChange(selection: IssuableMaterial[]): void;
  footer: ReactNode;
  /** Offered when nothing is in stock. */
  emptyAction?: ButtonProps;
  onClose(): void;
}

// The copy that a title offers can change between requests, so a selection is matched by title.
function isSameTitle(first: IssuableMaterial, second: IssuableMaterial): boolean {
  return first.titleId === second.titleId;
}

/** When a colleague takes or reprices a selected copy, the selection moves to what its title now offers. */
function useCurrentSelection(
  offeredMaterials: IssuableMaterial[],
  selection: IssuableMaterial[],
  onChange: (selection: IssuableMaterial[]) => void,
): void {
  const appliedMaterials = useRef<IssuableMaterial[]>(null);
  useEffect(() => {
    // Each list is applied once, because the field's and the sheet's can disagree.
    if (appliedMaterials.current === offeredMaterials) return;
    appliedMaterials.current = offeredMaterials;
    const currentSelection = selection.map(
      (selected) => offeredMaterials.find((material) => isSameTitle(material, selected)) ?? selected,
    );
    const hasChanged = currentSelection.some(
      ({ id, issueCharge }, index) =>
        id !== selection[index]?.id || issueCharge !== selection[index]?.issueCharge,
    );
    if (hasChanged) onChange(currentSelection);
  }, [offeredMaterials, selection, onChange]);
}

export function MaterialPickerSheet({
  studentId,
  classId,
  selection,
  onChange,
  emptyAction,
  ...sheetProps
}: MaterialPickerSheetProps): ReactElement {
  const { t } = useTranslation('inventory');
  const { formatMoney } = useFormatter();
  const search = useSearch();
  const materials = useApiList(
    '/materials/issuable',
    { query: { studentId, classId, search: search.query } },
    { keepsPreviousData: true },
  );

  useCurrentSelection(materials.items, selection, onChange);

  function describeSupply({
    isAlreadyHeld,
    isReserved,
    isClassBook,
    availableCount,
  }: IssuableMaterial): string {
    if (isReserved) return t('picker.reserved');
    if (isAlreadyHeld) return t('picker.alreadyHeld');
    return joinDetails(
      isClassBook && t('picker.classBook'),
      t('counts.available', { count: availableCount }),
    );
  }

  function renderRow(material: IssuableMaterial): ReactElement {
    const otherSelections = selection.filter((selected) => !isSameTitle(selected, material));
    const isChecked = otherSelections.length < selection.length;
    return (
      <CheckRow
        title={material.title}
        subtitle={joinDetails(formatMoney(material.price), describeSupply(material))}
        leading={<BookCover book={material} />}
        isChecked={isChecked}
        onToggle={() => onChange(isChecked ? otherSelections : [...selection, material])}
      />
    );
  }

  return (
    <SearchSheet
      {...sheetProps}
      search={search}
      placeholder={t('searchPlaceholder')}
      list={materials}
      getKey={(material) => material.id}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="library"
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
          action={emptyAction}
        />
      }
    />
  );
}

/** Its value is an array of IssuableMaterial, whose ids are the `materialIds` of a request. */
export function MaterialsField<TValues extends FieldValues>({
  studentId,
  classId,
  hidesCharge,
  ...fieldProps
}: FieldProps<TValues> & MaterialScope & { hidesCharge?: boolean }): ReactElement {
  const { t } = useTranslation('inventory');
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const selection: IssuableMaterial[] = field.value;
  const materials = useApiList(
    '/materials/issuable',
    { query: { studentId, classId } },
    { enabled: selection.length > 0 },
  );
  useCurrentSelection(materials.items, selection, field.onChange);
  return (
    <>
      <PickerField
        {...fieldProps}
        placeholder={t('picker.none')}
        getValueLabel={() => selection.map((material) => material.title).join(', ') || undefined}
        renderSheet={({ onClose }) => (
          <MaterialPickerSheet
            title={fieldProps.label}
            studentId={studentId}
            classId={classId}
            selection={selection}
            onChange={field.onChange}
            footer={<Button label={t('done', { ns: 'common' })} onPress={onClose} />}
            onClose={onClose}
          />
        )}
      />
      {hidesCharge ? <NoInvoiceNotice books={selection} /> : <BookInvoiceNotice books={selection} />}
    </>
  );
}
