import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useDisclosure } from '@/common/hooks/useDisclosure';

const channels = [
  { value: 'whatsapp', icon: 'logo-whatsapp', tone: 'success' },
  { value: 'email', icon: 'mail-outline', tone: 'info' },
  { value: 'app', icon: 'phone-portrait-outline', tone: 'neutral' },
] as const;

function TopicRow({ setting }: { setting: Schemas['NotificationSettings']['topics'][number] }): ReactElement {
  const { t } = useTranslation('notifications');
  const sheet = useDisclosure();
  const { topic, name, channel } = setting;
  const update = useApiMutation('patch', '/notification-settings', {
    onSuccess: () => showToast(t('settings.saved')),
    onError: showErrorToast,
  });
  const options = channels.map((option) => ({
    ...option,
    label: t(`channels.${option.value}`),
    description: t(`channelHints.${option.value}`),
  }));
  const selectedOption = options.find(({ value }) => value === channel);
  return (
    <>
      <ListRow
        title={name}
        subtitle={selectedOption?.label}
        lineCount={2}
        leading={
          <IconTile icon={selectedOption?.icon ?? 'notifications-outline'} tone={selectedOption?.tone} />
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<Schemas['NotificationChannel']>
          title={name}
          options={options}
          value={channel}
          onChange={(nextChannel) => update.mutate({ body: { topic, channel: nextChannel } })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useApiQuery('/notification-settings', {});
  const whatsAppLink = {
    label: t('settings.openWhatsApp'),
    onPress: () => router.push('/settings/whatsapp'),
  };
  return (
    <ScrollScreen title={t('title')} isReadOnlyOffline>
      <QueryView query={query} skeleton={[5]}>
        {({ topics, canSendWhatsApp, canSendEmail }) => (
          <>
            <Text variant="detail" color="secondaryText">
              {t('settings.introduction')}
            </Text>
            {!canSendWhatsApp && (
              <Notice tone="warning" message={t('settings.noWhatsApp')} action={whatsAppLink} />
            )}
            {!canSendEmail && <Notice tone="warning" message={t('settings.noEmail')} />}
            <RowGroup>
              {topics.map((setting) => (
                <TopicRow key={setting.topic} setting={setting} />
              ))}
            </RowGroup>
            {canSendWhatsApp && (
              <Notice icon="logo-whatsapp" message={t('settings.templates')} action={whatsAppLink} />
            )}
            <Notice icon="moon-outline" message={t('quietHours')} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
