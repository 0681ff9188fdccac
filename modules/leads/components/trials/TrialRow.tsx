import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { ColorRole, Tone } from '@/common/theme';

const appearanceByStatus: Partial<
  Record<Schemas['TrialStatus'], { icon: IconName; tone: Tone & ColorRole }>
> = {
  booked: { icon: 'calendar-outline', tone: 'primary' },
  attended: { icon: 'checkmark', tone: 'success' },
  missed: { icon: 'close', tone: 'error' },
  unmarked: { icon: 'help', tone: 'warning' },
  lesson_cancelled: { icon: 'alert-circle-outline', tone: 'warning' },
};

export function TrialRow({ trial, onPress }: { trial: Schemas['Trial']; onPress(): void }): ReactElement {
  const { t } = useTranslation('trials');
  const { formatRelativeDate } = useFormatter();
  const { icon, tone } = appearanceByStatus[trial.status] ?? { icon: 'calendar-outline', tone: 'primary' };
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={`${formatRelativeDate(trial.date)}, ${trial.start}`}
      subtitle={joinDetails(trial.learnerName, trial.className)}
      footnote={joinDetails(
        t(`statuses.${trial.status}`),
        trial.suggestedLevel && t('suggestion.fromTeacher', { level: trial.suggestedLevel }),
      )}
      footnoteColor={tone}
      lineCount={2}
      onPress={onPress}
    />
  );
}
