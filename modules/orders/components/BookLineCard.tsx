import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { BookCover, type Book } from '@/modules/inventory';

/** A book in a form, beside the field that belongs to it. */
export function BookLineCard({
  book,
  details,
  action,
  children,
}: PropsWithChildren<{ book: Book; details: string; action?: ReactNode }>): ReactElement {
  return (
    <Card>
      <Row>
        <BookCover book={book} />
        <Column gap="xxs" grows>
          <Text variant="row">{book.title}</Text>
          <Text variant="secondary" color="secondaryText">
            {details}
          </Text>
        </Column>
        {action}
      </Row>
      {children}
    </Card>
  );
}
