import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { formatDuration } from '@/common/format/duration';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';

interface PackageRowProps {
  summary: Schemas['HourPackageSummary'];
  title: string;
  onPress(): void;
}

export function PackageRow({ summary, title, onPress }: PackageRowProps): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatDate } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { status, expiresOn } = summary;
  const total = formatDuration(summary.minutes);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        status === 'finished'
          ? t('row.finished', { total })
          : t('row.left', { duration: formatDuration(summary.remainingMinutes), total }),
        expiresOn && status === 'active' && t('balance.useBy', { date: formatDate(expiresOn, 'short') }),
        status === 'expired' && t('row.expired'),
      )}
      subtitleColor={status === 'expired' ? 'warning' : undefined}
      lineCount={2}
      leading={
        !isNarrowScreen && <IconTile icon="time-outline" tone={status === 'active' ? 'accent' : 'neutral'} />
      }
      onPress={onPress}
    />
  );
}
