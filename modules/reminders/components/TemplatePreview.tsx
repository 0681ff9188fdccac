import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasErrorCode } from '@/common/api/ApiError';
import { useCacheScope } from '@/common/api/hooks/useApiQuery';
import { requestApi } from '@/common/api/requestApi';
import { Notice } from '@/common/components/content/Notice';
import { getErrorMessage, getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { Skeleton } from '@/common/feedback/Skeleton';
import { useDebouncedValue } from '@/common/hooks/useDebouncedValue';
import { CopyableText, MessageBubble } from '@/modules/messaging';

const PREVIEW_DELAY_MS = 300;

const invalidFieldSchema = z.object({ fields: z.tuple([z.object({ reason: z.string() })]) });

interface TemplatePreviewProps {
  template: string;
  showsRegistrationText?: boolean;
}

function describeFailure(error: unknown): string {
  const details = hasErrorCode(error, 'invalid_input')
    ? invalidFieldSchema.safeParse(error.details).data
    : undefined;
  return details ? getFieldErrorMessage(details.fields[0].reason) : getErrorMessage(error);
}

/** The template as a payer reads it, filled with sample values by the server. */
export function TemplatePreview({
  template,
  showsRegistrationText,
}: TemplatePreviewProps): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const body = { template: useDebouncedValue(template.trim(), PREVIEW_DELAY_MS) };
  const { data, error, isPaused } = useQuery({
    queryKey: ['/reminder-templates/preview', body, useCacheScope()],
    queryFn: () => requestApi('post', '/reminder-templates/preview', { body }),
    enabled: body.template !== '',
    placeholderData: keepPreviousData,
    // Each draft has its own key, and drafts must not fill the stored cache.
    gcTime: 0,
  });

  if (body.template === '') return null;
  if (error) return <Notice tone="warning" message={describeFailure(error)} />;
  if (!data)
    return isPaused ? <Notice message={t('template.previewOffline')} /> : <Skeleton blocks={['card']} />;
  return (
    <>
      <MessageBubble sender="school" text={data.text} isFullWidth />
      {showsRegistrationText && (
        <CopyableText
          title={t('template.registrationTitle')}
          hint={t('template.registrationHint')}
          text={data.registrationText}
        />
      )}
    </>
  );
}
