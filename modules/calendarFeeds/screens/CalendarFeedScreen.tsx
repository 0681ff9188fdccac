import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { useDevice } from '@/common/device/deviceAdapters';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

/** Only iOS subscribes from the phone. Google Calendar takes the address on a computer. */
function FeedLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('timetable');
  const { shareText } = useDevice();
  const openUrl = useOpenUrl();
  return (
    <Section title={t('feed.yourLink')}>
      <RowGroup>
        {Platform.OS === 'ios' && (
          <ListRow
            title={t('feed.apple')}
            subtitle={t('feed.appleDescription')}
            lineCount={2}
            leading={<IconTile icon="logo-apple" />}
            onPress={() => openUrl(url.replace(/^https?:/, 'webcal:'))}
          />
        )}
        <ListRow
          title={t('feed.share')}
          footnote={t('feed.shareDescription')}
          leading={<IconTile icon="share-outline" />}
          onPress={() => shareText(url).catch(showErrorToast)}
        />
      </RowGroup>
      <Card>
        <Text variant="secondary" color="secondaryText" selectable>
          {url}
        </Text>
      </Card>
    </Section>
  );
}

export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation('timetable');
  const confirm = useConfirm();
  // The server keeps only the link's hash, so it is shown once.
  const [url, setUrl] = useState<string>();
  const query = useApiQuery('/calendar-feeds', {});
  const createFeed = useApiMutation('post', '/calendar-feeds', {
    onSuccess: (feed) => setUrl(feed.url),
    onError: showErrorToast,
  });
  const revokeFeeds = useApiMutation('delete', '/calendar-feeds', {
    onSuccess() {
      setUrl(undefined);
      showToast(t('feed.revoked'));
    },
    onError: showErrorToast,
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('feed.revokeTitle'),
      message: t('feed.revokeMessage'),
      confirmLabel: t('feed.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeFeeds.mutate({});
  }

  const createButton = query.data && !url && (
    <Button
      label={t(query.data.feedCount > 0 ? 'feed.createAnother' : 'feed.create')}
      isLoading={createFeed.isPending}
      needsConnection
      onPress={() => createFeed.mutate({})}
    />
  );

  return (
    <ScrollScreen title={t('feed.title')} footer={createButton}>
      <QueryView query={query} skeleton={['card', 1]}>
        {({ feedCount }) => (
          <>
            {url ? (
              <FeedLink url={url} />
            ) : (
              <Card>
                <Column align="center">
                  <IconTile icon="calendar-outline" size="large" />
                  <Text variant="section" align="center">
                    {t('feed.heading')}
                  </Text>
                  <Text color="secondaryText" align="center">
                    {t('feed.introduction')}
                  </Text>
                </Column>
              </Card>
            )}
            <Notice icon="lock-closed-outline" message={t('feed.privacy')} />
            <Notice tone="neutral" icon="time-outline" message={t('feed.delay')} />
            {feedCount > 0 && (
              <RowGroup>
                <ListRow
                  title={t('feed.revoke')}
                  titleColor="error"
                  subtitle={t('feed.activeLinks', { count: feedCount })}
                  leading={<IconTile icon="close-circle-outline" tone="error" />}
                  trailing={null}
                  disabled={revokeFeeds.isPending}
                  onPress={confirmRevocation}
                />
              </RowGroup>
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
