import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showUndoToast, type Toast } from '../feedback/toastStore';

interface FieldArray<TRow> {
  /** The current values, from `useWatch`. */
  rows: TRow[];
  insert(index: number, rows: TRow[], options: { shouldFocus: boolean }): void;
  remove(index: number): void;
}

/** Removes a row of a field array, and offers to restore it with its typed values while the form is open. */
export function useUndoableRemoval<TRow>({
  rows,
  insert,
  remove,
}: FieldArray<TRow>): (index: number) => void {
  const { t } = useTranslation();
  const [toast, setToast] = useState<Toast>();
  useEffect(() => toast && (() => hideToast(toast)), [toast]);

  return (index) => {
    const removedRows = rows.slice(index, index + 1);
    remove(index);
    setToast(showUndoToast(t('removed'), async () => insert(index, removedRows, { shouldFocus: false })));
  };
}
