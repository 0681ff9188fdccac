import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/common/components/controls/IconButton';

export function AnnouncementsButton(): ReactElement {
  const { t } = useTranslation('announcements');
  return (
    <IconButton icon="megaphone-outline" label={t('title')} onPress={() => router.push('/announcements')} />
  );
}
