import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { showErrorToast } from '@/common/feedback/toastStore';

const lostReasons: Schemas['LostReason'][] = [
  'price',
  'schedule',
  'location',
  'other_school',
  'not_now',
  'no_response',
  'other',
];

interface LostReasonSheetProps {
  lead: Pick<Schemas['Lead'], 'id' | 'name' | 'lostReason'>;
  onClose(): void;
}

/** Closing it leaves the lead lost, without a reason. */
export function LostReasonSheet({ lead, onClose }: LostReasonSheetProps): ReactElement {
  const { t } = useTranslation('leads');
  const updateLead = useApiMutation('patch', '/leads/{id}', { onError: showErrorToast });
  return (
    <OptionSheet
      title={t('lostQuestion')}
      subtitle={lead.name}
      options={lostReasons.map((value) => ({ value, label: t(`lostReasons.${value}`) }))}
      value={lead.lostReason}
      onChange={(lostReason) =>
        updateLead.mutate({ path: { id: lead.id }, body: { stage: 'lost', lostReason } })
      }
      onClose={onClose}
    />
  );
}
