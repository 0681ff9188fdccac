import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/common/components/OptionSheet';
import { iconByStage, leadStages, type LeadStage } from '../leadStages';

interface StageSheetProps {
  stage: LeadStage;
  onChange(stage: LeadStage): void;
  onClose(): void;
}

export function StageSheet({ stage, onChange, onClose }: StageSheetProps): ReactElement {
  const { t } = useTranslation('leads');
  const options = leadStages.map((value) => ({
    value,
    label: t(`stages.${value}`),
    icon: iconByStage[value],
  }));
  return (
    <OptionSheet title={t('moveTo')} options={options} value={stage} onChange={onChange} onClose={onClose} />
  );
}
