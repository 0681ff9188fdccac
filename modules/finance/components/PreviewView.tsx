import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFieldErrors } from '@/common/api/ApiError';
import type { ApiPreview } from '@/common/api/hooks/useApiPreview';
import { Notice } from '@/common/components/content/Notice';
import { getErrorMessage, getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { Skeleton } from '@/common/feedback/Skeleton';
import { opacities } from '@/common/theme';

interface PreviewViewProps<TData> {
  preview: ApiPreview<TData>;
  children(data: TData): ReactNode;
}

/** The server's preview of a form's input, or its refusal. The previous input's figures are dimmed. */
export function PreviewView<TData>({
  preview: { query, isCurrent },
  children,
}: PreviewViewProps<TData>): ReactElement | null {
  const { t } = useTranslation();
  // The form's footer already says that the app is offline.
  if (query.isPaused) return null;
  if (query.error) {
    const [fieldError] = getFieldErrors(query.error);
    if (fieldError) return <Notice tone="warning" message={getFieldErrorMessage(fieldError.reason)} />;
    return (
      <Notice
        tone="error"
        message={getErrorMessage(query.error)}
        action={{ label: t('retry'), onPress: () => query.refetch() }}
      />
    );
  }
  if (query.data === undefined) return <Skeleton blocks={['card']} />;
  return <View style={!isCurrent && { opacity: opacities.disabled }}>{children(query.data)}</View>;
}
