import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

interface MatchSheetProps {
  row: Schemas['ImportRow'];
  /** Receives a candidate's key, or "new". */
  onDecide(decision: string): void;
  onClose(): void;
}

export function MatchSheet({ row, onDecide, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDate, formatPhone } = useFormatter();
  const candidateActions = row.candidates.map(
    ({ key, docId, birthDate, phone, rowNumber }, index): SheetAction => {
      const identity = joinDetails(
        rowNumber !== null && t('rows.number', { number: rowNumber }),
        docId,
        birthDate && formatDate(birthDate, 'short'),
      );
      return {
        label: t('match.same', { count: row.candidates.length, number: index + 1 }),
        description:
          [identity, phone && formatPhone(phone)].filter(Boolean).join('\n') || t('status.existing'),
        icon: 'person-outline',
        onPress: () => onDecide(key),
      };
    },
  );
  const newAction: SheetAction = {
    label: t('match.different'),
    description: t('match.differentHint'),
    icon: 'person-add-outline',
    onPress: () => onDecide('new'),
  };
  return (
    <ActionSheet
      title={row.fullName}
      subtitle={t('match.hint')}
      actions={[...candidateActions, newAction]}
      onClose={onClose}
    />
  );
}
