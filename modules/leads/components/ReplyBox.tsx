import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { MessageComposer, useMarkRead } from '@/modules/inbox';

interface ReplyBoxProps extends Pick<
  ComponentProps<typeof MessageComposer>,
  'draft' | 'onChangeDraft' | 'onChangeFocus'
> {
  lead: Schemas['Lead'];
  onLogContact(): void;
}

/** The inbox's composer, beside the action that logs a call or a visit. */
export function ReplyBox({ lead, onLogContact, ...composerProps }: ReplyBoxProps): ReactElement {
  const { t } = useTranslation('leads');
  const conversation = useApiQuery('/conversations/{id}', { path: { id: lead.id } }).data;
  useMarkRead(conversation);
  const logAction = { label: t('log.action'), icon: 'add-circle-outline', onPress: onLogContact } as const;
  if (!conversation) return <Button variant="tonal" size="small" {...logAction} />;
  return <MessageComposer conversation={conversation} extraAction={logAction} {...composerProps} />;
}
