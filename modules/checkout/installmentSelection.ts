/** Installments as the checkout routes take them: the first in the path, and the others beside it. */
export interface InstallmentSelection {
  path: { id: string };
  additionalInstallmentIds: string[];
}

export function toInstallmentSelection([
  id = '',
  ...additionalInstallmentIds
]: string[]): InstallmentSelection {
  return { path: { id }, additionalInstallmentIds };
}
