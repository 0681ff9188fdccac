import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';

export function AnonymizationSummary({ pseudonym }: { pseudonym: string }): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="trash-outline" tone="error" />}
        title={t('summary.erasedTitle')}
        subtitle={t('summary.erased')}
        lineCount={10}
      />
      <ListRow
        leading={<IconTile icon="eye-off-outline" />}
        title={t('summary.keptTitle', { pseudonym })}
        subtitle={t('summary.kept')}
        lineCount={10}
      />
    </RowGroup>
  );
}
