import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { useDescribeChange } from '../useDescribeChange';

type Decisions = Partial<Record<Schemas['ImportField'], boolean>>;

interface ChangesSheetProps {
  row: Schemas['ImportRow'];
  onDecide(decisions: Decisions): void;
  onChangeMatch(): void;
  onClose(): void;
}

/** Sharing a guardian shows the student to that guardian's login, so an undecided one is not preselected. */
function getInitialDecisions({ changes }: Schemas['ImportRow']): Decisions {
  return Object.fromEntries(
    changes.map(({ field, kind, isAccepted }) => [field, isAccepted ?? kind !== 'share']),
  );
}

export function ChangesSheet({ row, onDecide, onChangeMatch, onClose }: ChangesSheetProps): ReactElement {
  const { t } = useTranslation('imports');
  const describeChange = useDescribeChange();
  const [decisions, setDecisions] = useState(() => getInitialDecisions(row));
  const acceptedCount = Object.values(decisions).filter(Boolean).length;

  function saveDecisions(): void {
    onClose();
    onDecide(decisions);
  }

  return (
    <Sheet
      layout="rows"
      title={row.fullName}
      subtitle={t('changes.hint')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={
              acceptedCount > 0 ? t('changes.accept', { count: acceptedCount }) : t('changes.acceptNone')
            }
            needsConnection
            onPress={saveDecisions}
          />
          {row.candidates.length > 0 && (
            <Button
              label={t('match.change')}
              variant="text"
              size="small"
              onPress={() => closeSheetThen(onClose, onChangeMatch)}
            />
          )}
        </>
      }
    >
      {row.changes.map((change) => {
        const { label, effect } = describeChange(change);
        const isChecked = Boolean(decisions[change.field]);
        return (
          <CheckRow
            key={change.field}
            title={label}
            footnote={effect}
            isChecked={isChecked}
            onToggle={() => setDecisions({ ...decisions, [change.field]: !isChecked })}
          />
        );
      })}
    </Sheet>
  );
}
