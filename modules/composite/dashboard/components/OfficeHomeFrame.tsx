import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/common/components/controls/IconButton';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useGreeting } from '@/common/hooks/useGreeting';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useSession } from '@/common/session/useSession';
import { DraftNotices, OutboxStatus } from '@/modules/attendance';
import { UnitLogo } from '@/modules/branding';
import { InboxButton } from '@/modules/inbox';
import { SelectedUnitNotice } from './SelectedUnitNotice';

export function OfficeHomeFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatDate, getToday } = useFormatter();
  const { unit, audience } = useSession();
  const isNarrow = useIsNarrowScreen();
  return (
    <ScrollScreen
      logo={<UnitLogo />}
      isReadOnlyOffline
      title={useGreeting()}
      subtitle={joinDetails(
        audience === 'network' ? t('allUnits') : unit.name,
        !isNarrow && formatDate(getToday(), 'weekday'),
      )}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('common:search')}
            onPress={() => router.push('/search')}
          />
          {audience !== 'network' && <InboxButton />}
        </>
      }
    >
      <SelectedUnitNotice />
      <OutboxStatus />
      <DraftNotices />
      {children}
    </ScrollScreen>
  );
}
