import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast, showUndoToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';

type Line = Schemas['BankLine'];

export interface MatchPart {
  payerId: string;
  amount?: string;
  isNewPayment?: boolean;
}

export interface LineActions {
  matchLine(line: Line, parts: MatchPart[]): Promise<void>;
  createExpense(line: Line, category: string): Promise<void>;
  linkExpense(line: Line, expenseId: string): Promise<void>;
  ignoreLine(line: Line): Promise<void>;
  /** Asks first when the undo voids a receipt or deletes an expense. */
  undoLine(line: Line): Promise<void>;
}

/** The writes on a line. Each one reports with a toast that can undo it. */
export function useLineActions(): LineActions {
  const { t } = useTranslation('bankStatements');
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const match = useApiMutation('post', '/bank-lines/{id}/match');
  const createExpense = useApiMutation('post', '/bank-lines/{id}/expense');
  const linkExpense = useApiMutation('post', '/bank-lines/{id}/expense-link');
  const ignore = useApiMutation('post', '/bank-lines/{id}/ignore');
  const undo = useApiMutation('post', '/bank-lines/{id}/undo');

  async function reportWrite(write: Promise<Line>, message: string): Promise<void> {
    const { id } = await write;
    showUndoToast(message, () => undo.mutateAsync({ path: { id } }));
  }

  async function confirmUndo({ receipts, expense }: Line): Promise<boolean> {
    const effects: string[] = receipts
      .filter(({ isCreated }) => isCreated)
      .map(({ number, payerName, amount }) =>
        t('undo.receipt', { number, payerName, amount: formatMoney(amount) }),
      );
    if (expense?.isCreated) effects.push(t('undo.expense', { category: expense.category }));
    if (effects.length === 0) return true;
    return confirm({
      title: t('undo.title'),
      message: effects.join('\n'),
      confirmLabel: t('undo.action'),
      isDestructive: true,
    });
  }

  return {
    matchLine: ({ id }, parts) =>
      reportWrite(match.mutateAsync({ path: { id }, body: { parts } }), t('match.done')),
    createExpense: ({ id }, category) =>
      reportWrite(createExpense.mutateAsync({ path: { id }, body: { category } }), t('expense.created')),
    linkExpense: ({ id }, expenseId) =>
      reportWrite(linkExpense.mutateAsync({ path: { id }, body: { expenseId } }), t('expense.linked')),
    ignoreLine: ({ id }) => reportWrite(ignore.mutateAsync({ path: { id } }), t('ignore.done')),
    async undoLine(line) {
      if (!(await confirmUndo(line))) return;
      await undo.mutateAsync({ path: { id: line.id } });
      showToast(t('undo.done'));
    },
  };
}
