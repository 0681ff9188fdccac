import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { createQueryOptions, useApiQuery } from '@/common/api/hooks/useApiQuery';
import { queryClient } from '@/common/api/queryClient';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { SwitchRow } from '@/common/components/controls/SwitchRow';
import { Card } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast } from '@/common/feedback/toastStore';

function TopicSwitch({
  preference,
}: {
  preference: Schemas['NotificationPreferences']['topics'][number];
}): ReactElement {
  const { t } = useTranslation('notifications');
  const { topic, name, channel, isEnabled } = preference;
  const { mutate, isPending, variables } = useApiMutation('patch', '/notification-preferences', {
    onSuccess: (preferences) =>
      queryClient.setQueryData(createQueryOptions('/notification-preferences', {}).queryKey, preferences),
    onError: showErrorToast,
  });
  const value = isPending ? variables.body.isEnabled : isEnabled;
  const enabledHint = t(channel === 'whatsapp' ? 'preferences.byWhatsApp' : 'preferences.byEmail');
  return (
    <SwitchRow
      label={name}
      hint={value ? enabledHint : t('channels.app')}
      value={value}
      onChange={(nextValue) => mutate({ body: { topic, isEnabled: nextValue } })}
    />
  );
}

export function NotificationPreferencesScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useApiQuery('/notification-preferences', {});
  return (
    <ScrollScreen title={t('preferences.open')} isReadOnlyOffline>
      <QueryView query={query} skeleton={[4]}>
        {({ topics }) =>
          topics.length === 0 ? (
            <EmptyState
              icon="notifications"
              title={t('channels.app')}
              message={t('preferences.emptyMessage')}
            />
          ) : (
            <>
              <Text variant="detail" color="secondaryText">
                {t('preferences.introduction')}
              </Text>
              <Card>
                {topics.map((preference) => (
                  <TopicSwitch key={preference.topic} preference={preference} />
                ))}
              </Card>
              <Notice icon="moon-outline" message={t('quietHours')} />
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
