import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import { IconButton } from '@/common/components/controls/IconButton';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useMonths } from '@/common/hooks/useMonths';
import { useSession } from '@/common/session/useSession';
import { TargetsSheet } from '@/modules/scorecard';

const exportFormats = [
  { format: 'pdf', icon: 'document-text-outline' },
  { format: 'xlsx', icon: 'grid-outline' },
] as const;

/** The header action with the month's files and the network's targets. */
export function NetworkMenu({ month }: { month: string }): ReactElement {
  const { t } = useTranslation(['scorecard', 'reports']);
  const { user } = useSession();
  const { formatMonth } = useMonths();
  const { shareDownload, isSharing } = useShareDownload();
  const menu = useDisclosure();
  const targetsSheet = useDisclosure();
  const exportActions = exportFormats.map(({ format, icon }) => ({
    label: t(`reports:export.${format}.title`),
    icon,
    needsConnection: true,
    onPress: () =>
      shareDownload(
        `/reports/network-scorecard/${format}`,
        { query: { month } },
        `${t('title')} ${month}.${format}`,
      ),
  }));

  return (
    <>
      <IconButton
        icon={isSharing ? 'hourglass-outline' : 'ellipsis-horizontal'}
        label={t('network.menu')}
        disabled={isSharing}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <ActionSheet
          title={t('network.menu')}
          subtitle={formatMonth(month)}
          actions={[
            ...exportActions,
            { label: t('targets.title'), icon: 'flag-outline', onPress: targetsSheet.open },
          ]}
          onClose={menu.close}
        />
      )}
      {targetsSheet.isOpen && (
        <TargetsSheet unitId={user.unitId} subtitle={t('network.allUnits')} onClose={targetsSheet.close} />
      )}
    </>
  );
}
