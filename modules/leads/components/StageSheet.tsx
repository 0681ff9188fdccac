import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { iconByStage, leadStages, type LeadStage } from '../leadStages';

interface StageSheetProps {
  lead: Pick<Schemas['Lead'], 'name' | 'stage'>;
  onChange(stage: LeadStage): void;
  onClose(): void;
}

export function StageSheet({ lead, onChange, onClose }: StageSheetProps): ReactElement {
  const { t } = useTranslation('leads');
  const options = leadStages.map((value) => ({
    value,
    label: t(`stages.${value}`),
    icon: iconByStage[value],
  }));
  return (
    <OptionSheet
      title={t('moveTo')}
      subtitle={lead.name}
      options={options}
      value={lead.stage}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
