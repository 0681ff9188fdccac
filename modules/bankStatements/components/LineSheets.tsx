import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, closeSheetThen, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { describeLine, formatMemo } from '../labels';
import { LineExpenseSheet } from './LineExpenseSheet';
import type { LineProps, LineSheetState } from './lineProps';
import { MatchSheet } from './MatchSheet';
import { PayerSearchSheet } from './PayerSearchSheet';

type LineSheetsProps = LineProps & LineSheetState & { onClose(): void };

function LineMenu({ line, actions, onOpenSheet, onClose }: LineSheetsProps): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { formatDate, formatMoney } = useFormatter();
  const [candidate] = line.candidates;
  const payer = candidate && { id: candidate.payerId, name: candidate.payerName };
  const ignoreAction: SheetAction = {
    label: t('ignore.action'),
    description: t('ignore.description'),
    icon: 'eye-off-outline',
    onPress: () => actions.ignoreLine(line),
  };

  function listActions(): SheetAction[] {
    if (line.status === 'recorded' || line.status === 'ignored') {
      const label = t(line.status === 'recorded' ? 'undo.action' : 'ignore.restore');
      return [{ label, icon: 'arrow-undo-outline', onPress: () => actions.undoLine(line) }];
    }
    if (line.status === 'debit') {
      return [
        {
          label: t('expense.add'),
          icon: 'add-circle-outline',
          onPress: () => onOpenSheet({ kind: 'expense', line }),
        },
        ignoreAction,
      ];
    }
    return [
      {
        label: t(payer ? 'match.someoneElse' : 'match.choosePayer'),
        icon: 'person-outline',
        onPress: () => onOpenSheet({ kind: 'payers', line }),
      },
      {
        label: t('split.title'),
        icon: 'git-branch-outline',
        onPress: () => onOpenSheet({ kind: 'split', line, payer }),
      },
      ignoreAction,
    ];
  }

  return (
    <ActionSheet
      title={joinDetails(formatMoney(line.amount), formatDate(line.date, 'short'))}
      subtitle={formatMemo(line)}
      actions={listActions().map((action) => ({ ...action, needsConnection: true }))}
      onClose={onClose}
    />
  );
}

/** The sheet that is open for a line. The screen renders it, since the list recycles and removes its cards. */
export function LineSheets(props: LineSheetsProps): ReactElement {
  const { kind, line, payer = null, onOpenSheet, onClose } = props;
  switch (kind) {
    case 'menu':
      return <LineMenu {...props} />;
    case 'expense':
      return <LineExpenseSheet {...props} />;
    case 'match':
    case 'split':
      return <MatchSheet {...props} payer={payer} startsSplit={kind === 'split'} />;
    case 'payers':
      return (
        <PayerSearchSheet
          subtitle={describeLine(line)}
          onSelect={(selectedPayer) =>
            closeSheetThen(onClose, () => onOpenSheet({ kind: 'match', line, payer: selectedPayer }))
          }
          onClose={onClose}
        />
      );
  }
}
