import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFieldErrors } from '@/common/api/ApiError';
import type { ApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { getErrorMessage, getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { Skeleton } from '@/common/feedback/Skeleton';
import { opacities } from '@/common/theme';
import { InvoicePlanCard } from './InvoicePlanCard';

interface InvoicePlanPreviewProps {
  preview: ApiPreview<Schemas['InvoicePlan']>;
  /** False while the form's amounts or dates are missing or invalid. */
  hasInput: boolean;
}

export function InvoicePlanPreview({
  preview: { query, isCurrent },
  hasInput,
}: InvoicePlanPreviewProps): ReactElement | null {
  const { t } = useTranslation(['finance', 'common']);
  if (!hasInput) return <Notice message={t('plan.incomplete')} />;
  // The form's footer already says that the app is offline.
  if (query.isPaused) return null;
  if (query.error) {
    const [fieldError] = getFieldErrors(query.error);
    if (fieldError) return <Notice tone="warning" message={getFieldErrorMessage(fieldError.reason)} />;
    return (
      <Notice
        tone="error"
        message={getErrorMessage(query.error)}
        action={{ label: t('common:retry'), onPress: () => query.refetch() }}
      />
    );
  }
  if (!query.data) return <Skeleton blocks={['card']} />;
  return (
    <View style={!isCurrent && { opacity: opacities.disabled }}>
      <InvoicePlanCard plan={query.data} />
    </View>
  );
}
