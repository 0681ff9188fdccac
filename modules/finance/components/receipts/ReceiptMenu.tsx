import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { HeaderButton } from '@/common/components/layout/ScreenHeader';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import { FullCorrectionSheet } from './FullCorrectionSheet';
import { RefundSheet } from './RefundSheet';

const iconByCorrection: Record<Schemas['CorrectionKind'], IconName> = {
  void: 'close-circle-outline',
  refund: 'return-up-back-outline',
  reversal: 'arrow-undo-outline',
};

/** The corrections that the server allows this user. It shows nothing when there are none. */
export function ReceiptMenu({ receipt }: { receipt: Schemas['Receipt'] }): ReactElement {
  const { t } = useTranslation('finance');
  const [visibleSheet, setVisibleSheet] = useState<'menu' | Schemas['CorrectionKind']>();
  const closeSheet = (): void => setVisibleSheet(undefined);
  return (
    <>
      {receipt.allowedCorrections.length > 0 && (
        <HeaderButton
          label={t('correction.action')}
          needsConnection
          onPress={() => setVisibleSheet('menu')}
        />
      )}
      {visibleSheet === 'menu' && (
        <ActionSheet
          title={t('correction.title', { number: receipt.number })}
          subtitle={receipt.payerName}
          actions={receipt.allowedCorrections.map((kind) => ({
            label: t(`${kind}.title`),
            description: t(`${kind}.description`),
            icon: iconByCorrection[kind],
            needsConnection: true,
            onPress: () => setVisibleSheet(kind),
          }))}
          onClose={closeSheet}
        />
      )}
      {visibleSheet === 'refund' && <RefundSheet receipt={receipt} onClose={closeSheet} />}
      {(visibleSheet === 'void' || visibleSheet === 'reversal') && (
        <FullCorrectionSheet receipt={receipt} kind={visibleSheet} onClose={closeSheet} />
      )}
    </>
  );
}
