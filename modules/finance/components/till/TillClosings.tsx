import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSession } from '@/common/session/useSession';
import { getCountOutcome } from './CashCountRows';
import { CloseTillSheet } from './CloseTillSheet';
import { ClosingSheet } from './ClosingSheet';

function ClosingRow({
  closing,
  onPress,
}: {
  closing: Schemas['TillClosing'];
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { formatMoney } = useFormatter();
  const outcome = getCountOutcome(closing);
  const isBalanced = outcome === 'balanced';
  const summary = joinDetails(
    t('till.closed'),
    isBalanced
      ? t('till.balanced')
      : t(`till.${outcome}By`, { amount: formatMoney(closing.difference.replace('-', '')) }),
  );
  return (
    <ListRow
      title={closing.staffName}
      subtitle={closing.isOutdated ? t('till.outdated') : summary}
      lineCount={3}
      leading={
        <IconTile
          icon="lock-closed-outline"
          tone={isBalanced && !closing.isOutdated ? 'success' : 'warning'}
        />
      }
      onPress={onPress}
    />
  );
}

/** A day's closed tills, and the button that closes the user's own. */
export function TillClosings({
  totals: { date, closings },
}: {
  totals: Schemas['PaymentTotals'];
}): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { user } = useSession();
  const closeSheet = useDisclosure();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedClosing = closings.find(({ id }) => id === selectedId);
  const ownClosing = closings.find(({ userId }) => userId === user.id);
  return (
    <>
      {closings.length > 0 && (
        <RowGroup>
          {closings.map((closing) => (
            <ClosingRow key={closing.id} closing={closing} onPress={() => setSelectedId(closing.id)} />
          ))}
        </RowGroup>
      )}
      {(!ownClosing || ownClosing.isOutdated) && (
        <Button
          label={t(ownClosing ? 'till.countAgain' : 'till.close')}
          icon="lock-closed-outline"
          variant="tonal"
          needsConnection
          onPress={closeSheet.open}
        />
      )}
      {closeSheet.isOpen && (
        <CloseTillSheet date={date} outdatedClosing={ownClosing} onClose={closeSheet.close} />
      )}
      {selectedClosing && <ClosingSheet closing={selectedClosing} onClose={() => setSelectedId(undefined)} />}
    </>
  );
}
