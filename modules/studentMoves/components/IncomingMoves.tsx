import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Avatar } from '@/common/components/content/Avatar';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { useSession } from '@/common/session/useSession';

const PAGE_SIZE = 5;

/** The students whom other units ask this one to take. Nothing when there is none. */
export function IncomingMoves(): ReactElement | null {
  const { t } = useTranslation('studentMoves');
  const { audience } = useSession();
  const moves = useApiList(
    '/student-moves/incoming',
    { query: { limit: PAGE_SIZE } },
    { enabled: audience !== 'network' },
  );
  if (moves.items.length === 0) return null;
  return (
    <Section title={t('incoming')}>
      <RowGroup>
        {moves.items.map(({ id, studentName, unitName }) => (
          <ListRow
            key={id}
            title={studentName}
            subtitle={t('fromUnit', { unit: unitName })}
            leading={<Avatar name={studentName} />}
            onPress={() => router.push(`/student-moves/${id}`)}
          />
        ))}
      </RowGroup>
      <LoadMoreButton list={moves} />
    </Section>
  );
}
