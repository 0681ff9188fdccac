import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { PreviewView } from '../PreviewView';
import { InvoicePlanCard } from './InvoicePlanCard';

interface InvoicePlanPreviewProps {
  preview: ApiPreview<Schemas['InvoicePlan']>;
  /** False while the form's amounts or dates are missing or invalid. */
  hasInput: boolean;
}

export function InvoicePlanPreview({ preview, hasInput }: InvoicePlanPreviewProps): ReactElement {
  const { t } = useTranslation('finance');
  if (!hasInput) return <Notice message={t('plan.incomplete')} />;
  return <PreviewView preview={preview}>{(plan) => <InvoicePlanCard plan={plan} />}</PreviewView>;
}
