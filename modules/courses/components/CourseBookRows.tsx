import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { BookCover } from '@/modules/inventory';

export function CourseBookRows({ books }: Pick<Schemas['Course'], 'books'>): ReactElement {
  const { t } = useTranslation('inventory');
  return (
    <RowGroup>
      {books.map((book) => (
        <ListRow
          key={book.catalogueItemId}
          title={book.title}
          subtitle={t(`format.${book.format}`)}
          leading={<BookCover book={book} />}
        />
      ))}
    </RowGroup>
  );
}
