import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ListRow } from '@/common/components/lists/ListRow';
import { toCalendarDate } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { BookCover } from './BookCover';
import { MaterialStatusBadge } from './MaterialStatusBadge';

interface HeldMaterialRowProps {
  material: Schemas['Material'];
  onPress?(): void;
}

/** A copy in the list of the student who holds or has reserved it. */
export function HeldMaterialRow({ material, onPress }: HeldMaterialRowProps): ReactElement {
  const { t } = useTranslation('inventory');
  const { formatDate } = useFormatter();
  const date = formatDate(toCalendarDate(new Date(material.updatedAt)), 'short');
  return (
    <ListRow
      title={material.title}
      subtitle={joinDetails(t(`format.${material.format}`), t('since', { date }))}
      lineCount={2}
      leading={<BookCover book={material} />}
      trailing={material.status === 'reserved' ? <MaterialStatusBadge status="reserved" /> : undefined}
      onPress={onPress}
    />
  );
}
