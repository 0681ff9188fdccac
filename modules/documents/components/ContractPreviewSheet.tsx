import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiOutput } from '@/common/api/types';
import { Sheet } from '@/common/components/sheets/Sheet';
import { ContractSummary } from './acceptance/ContractSummary';
import { PageFrame } from './PageView';

interface ContractPreviewSheetProps {
  preview: ApiOutput<'post', '/documents/preview'>;
  /** The button that generates this contract. */
  footer: ReactElement;
  onClose(): void;
}

export function ContractPreviewSheet({ preview, footer, onClose }: ContractPreviewSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <Sheet
      layout="list"
      title={t('contract.preview')}
      subtitle={t('contract.previewHint')}
      footer={footer}
      onClose={onClose}
    >
      <ContractSummary terms={preview.terms} payerName={preview.payerName} />
      <PageFrame title={t('contract.preview')} html={preview.html} />
    </Sheet>
  );
}
