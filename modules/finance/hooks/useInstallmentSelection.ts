import { useState } from 'react';

export interface InstallmentSelection {
  installmentIds: string[];
  /** `installmentIds` as the payment routes take them: the first in the path, and the others beside it. */
  path: { id: string };
  additionalInstallmentIds: string[];
  /** The last selected installment stays selected. */
  toggleInstallment(id: string): void;
}

/** The installments of one student that are paid together. `initialIds` holds at least one. */
export function useInstallmentSelection(initialIds: string[]): InstallmentSelection {
  const [installmentIds, setInstallmentIds] = useState(initialIds);
  const [firstId = '', ...additionalInstallmentIds] = installmentIds;

  function toggleInstallment(toggledId: string): void {
    const otherIds = installmentIds.filter((id) => id !== toggledId);
    if (!installmentIds.includes(toggledId)) setInstallmentIds([...installmentIds, toggledId]);
    else if (otherIds.length > 0) setInstallmentIds(otherIds);
  }

  return { installmentIds, path: { id: firstId }, additionalInstallmentIds, toggleInstallment };
}
