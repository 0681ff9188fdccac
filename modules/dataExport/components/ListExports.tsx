import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { useFormatter } from '@/common/format/useFormatter';

const lists = [
  { name: 'people', path: '/reports/people/xlsx' },
  { name: 'classLists', path: '/reports/class-lists/xlsx' },
  { name: 'delinquency', path: '/reports/delinquency/xlsx' },
] as const;

function ListExportRow({ name, path }: (typeof lists)[number]): ReactElement {
  const { t } = useTranslation('dataExport');
  const { getToday } = useFormatter();
  const { shareDownload, isSharing } = useShareDownload();
  const title = t(`lists.${name}`);
  return (
    <ListRow
      title={title}
      subtitle={t(`lists.${name}Summary`)}
      lineCount={3}
      trailing={
        <Button
          label={t('lists.export')}
          accessibilityLabel={`${t('lists.export')}: ${title}`}
          variant="tonal"
          size="small"
          isLoading={isSharing}
          needsConnection
          onPress={() => shareDownload(path, {}, `${title} ${getToday()}.xlsx`)}
        />
      }
    />
  );
}

export function ListExports(): ReactElement {
  const { t } = useTranslation('dataExport');
  return (
    <Section title={t('lists.title')}>
      <RowGroup>
        {lists.map((list) => (
          <ListExportRow key={list.name} {...list} />
        ))}
      </RowGroup>
    </Section>
  );
}
