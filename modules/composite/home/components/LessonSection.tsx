import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import type { ButtonProps } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { Tone } from '@/common/theme';
import { getSyncState, SyncBadge, useOutbox } from '@/modules/attendance';

interface LessonSectionProps {
  title: string;
  rosters: Schemas['Roster'][];
  icon: IconName;
  tone: Tone;
  action?: ButtonProps;
}

export function LessonSection({
  title,
  rosters,
  icon,
  tone,
  action,
}: LessonSectionProps): ReactElement | null {
  const { formatRelativeDate } = useFormatter();
  const outbox = useOutbox();
  if (rosters.length === 0) return null;

  return (
    <Section title={title} action={action}>
      <RowGroup>
        {rosters.map((roster) => {
          const syncState = getSyncState(roster, outbox);
          return (
            <ListRow
              key={roster.id}
              leading={<IconTile icon={icon} tone={tone} />}
              title={roster.className}
              subtitle={joinDetails(formatRelativeDate(roster.date), roster.start)}
              lineCount={2}
              trailing={syncState === 'notTaken' ? undefined : <SyncBadge state={syncState} />}
              onPress={() => router.push(`/lessons/${roster.id}`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
