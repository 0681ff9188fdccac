import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';

interface AnonymizationSummaryProps {
  preview: Schemas['AnonymizationPreview'];
  isGuardian: boolean;
}

export function AnonymizationSummary({ preview, isGuardian }: AnonymizationSummaryProps): ReactElement {
  const { t } = useTranslation('privacy');
  const { pseudonym, guardianNames } = preview;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="trash-outline" tone="error" />}
        title={t('summary.erasedTitle')}
        subtitle={t(isGuardian ? 'summary.guardianErased' : 'summary.erased')}
        lineCount={10}
      />
      {guardianNames.length > 0 && (
        <ListRow
          leading={<IconTile icon="people-outline" tone="error" />}
          title={t('summary.guardiansTitle')}
          subtitle={guardianNames.join(', ')}
          lineCount={10}
        />
      )}
      <ListRow
        leading={<IconTile icon="eye-off-outline" />}
        title={t('summary.keptTitle', { pseudonym })}
        subtitle={t(isGuardian ? 'summary.guardianKept' : 'summary.kept')}
        lineCount={10}
      />
    </RowGroup>
  );
}
