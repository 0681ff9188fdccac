import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { useFormatter } from '@/common/format/useFormatter';

interface MergedRecordsProps {
  preview: Schemas['MergePreview'];
  onSwap(): void;
}

export function MergedRecords({ preview, onSwap }: MergedRecordsProps): ReactElement {
  const { t } = useTranslation('merge');
  const { formatDateTime } = useFormatter();
  return (
    <Section
      title={t('records.title')}
      action={{ label: t('records.swap'), icon: 'swap-vertical', onPress: onSwap }}
    >
      <RowGroup>
        {(['kept', 'duplicate'] as const).map((side) => (
          <ListRow
            key={side}
            title={preview[side].name}
            subtitle={t('records.added', { date: formatDateTime(preview[side].createdAt) })}
            lineCount={3}
            leading={<Avatar name={preview[side].name} />}
            trailing={<Badge label={t(`records.${side}`)} tone={side === 'kept' ? 'success' : 'neutral'} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
