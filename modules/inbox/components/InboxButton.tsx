import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconButton } from '@/common/components/controls/IconButton';
import { usePermissions } from '@/common/session/usePermissions';

/** Opens the inbox for the office, and anyone else's own conversation with it. */
export function InboxButton(): ReactElement {
  const { t } = useTranslation('inbox');
  const isOffice = usePermissions().hasPermission('messages.manage');
  const badgeCount = useApiQuery('/conversations/counts', {}).data?.badgeCount;
  return (
    <IconButton
      icon="chatbubble-outline"
      label={t(isOffice ? 'title' : 'own.action')}
      badgeCount={badgeCount}
      onPress={() => router.push(isOffice ? '/conversations' : '/my-conversation')}
    />
  );
}
