import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';

export function ScorecardRow({ unitId }: { unitId: string }): ReactElement {
  const { t } = useTranslation('scorecard');
  return (
    <RowGroup>
      <ListRow
        title={t('title')}
        subtitle={t('summary')}
        lineCount={2}
        leading={<IconTile icon="speedometer-outline" />}
        onPress={() => router.push(`/scorecard?unitId=${unitId}`)}
      />
    </RowGroup>
  );
}
