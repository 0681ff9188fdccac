import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';

interface PersonRowProps {
  person: Schemas['PersonSummary'];
  onPress(): void;
}

export function PersonRow({ person, onPress }: PersonRowProps): ReactElement {
  const { t } = useTranslation('people');
  const { formatSlots } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const hasBadge = person.isDelinquent || person.status !== 'active';

  function describeClasses(): string {
    const [firstClass, ...otherClasses] = person.classes;
    if (!firstClass) return t(`noClasses.${person.kind}`);
    if (otherClasses.length === 0 && !isNarrowScreen && !hasBadge)
      return joinDetails(firstClass.name, formatSlots(firstClass.slots));
    return person.classes.map(({ name }) => name).join(', ');
  }

  function renderBadge(): ReactNode {
    if (person.isDelinquent) return <Badge label={t('overdue')} tone="error" />;
    return person.status === 'active' ? undefined : <Badge label={t(`status.${person.status}`)} />;
  }

  return (
    <ListRow
      title={person.fullName}
      subtitle={
        person.matchedGuardianName
          ? t('guardian.summary', { name: person.matchedGuardianName })
          : describeClasses()
      }
      leading={<Avatar name={person.fullName} />}
      trailing={renderBadge()}
      onPress={onPress}
    />
  );
}
