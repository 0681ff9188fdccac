import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Text } from '@/common/components/content/Text';
import { IconButton } from '@/common/components/controls/IconButton';
import { Column } from '@/common/components/layout/Layout';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { PagedList } from '@/common/components/lists/PagedList';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { usePermissions } from '@/common/session/usePermissions';
import { useMarkRecordRead } from '@/modules/notifications';
import { AnnouncementCard } from '../components/AnnouncementCard';
import { DeliveryCard } from '../components/DeliveryCard';
import { StudentReachRow } from '../components/StudentReachRow';

function DeleteButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['announcements', 'common']);
  const confirm = useConfirm();
  const deleteAnnouncement = useApiMutation('delete', '/announcements/{id}', {
    onSuccess() {
      showToast(t('delete.done'));
      goBack();
    },
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAnnouncement.mutate({ path: { id } });
  }

  return <IconButton icon="trash-outline" label={t('delete.action')} onPress={confirmDeletion} />;
}

export function AnnouncementScreen(): ReactElement {
  const { t } = useTranslation('announcements');
  const { id } = useLocalSearchParams<{ id: string }>();
  const isSender = usePermissions().hasPermission('announcements.send');
  const query = useApiQuery('/announcements/{id}', { path: { id } });
  const students = useApiList(
    '/announcements/{id}/students',
    { path: { id }, query: {} },
    { enabled: isSender },
  );
  const announcement = hasContent(query) ? query.data : undefined;
  useMarkRecordRead(isSender ? undefined : announcement?.id);
  const header = { title: t('one'), subtitle: announcement?.audienceName };

  if (!announcement?.delivery) {
    return (
      <ScrollScreen {...header}>
        <QueryView query={query} skeleton={['page']}>
          {(data) => <AnnouncementCard announcement={data} />}
        </QueryView>
      </ScrollScreen>
    );
  }
  return (
    <Screen {...header} actions={announcement.allowedActions.includes('delete') && <DeleteButton id={id} />}>
      <PagedList
        list={students}
        header={
          <Column>
            <AnnouncementCard announcement={announcement} />
            <DeliveryCard delivery={announcement.delivery} />
          </Column>
        }
        getKey={(student) => student.id}
        getGroupTitle={() => t('delivery.families')}
        renderRow={(student) => <StudentReachRow student={student} />}
        empty={
          <Text variant="secondary" color="secondaryText" align="center">
            {t('delivery.noFamilies')}
          </Text>
        }
      />
    </Screen>
  );
}
