import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { EmptyState } from '@/common/feedback/EmptyState';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { usePermissions } from '@/common/session/usePermissions';
import { BookCover } from '@/modules/inventory';
import { CataloguePickerSheet, type CatalogueBook } from './CataloguePickerSheet';

type ClassBook = Schemas['ClassBook'];

function ClassBooksSheet({
  classId,
  books,
  onClose,
}: {
  classId: string;
  books: ClassBook[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('orders');
  const updateClassBooks = useApiMutation('patch', '/classes/{id}/books', { onSuccess: onClose });
  const [initialIds] = useState(books.map((book) => book.catalogueItemId));
  // The picker lists only titles that can be ordered, so saving drops the others.
  const [selectedIds, setSelectedIds] = useState(
    books.filter((book) => book.active).map((book) => book.catalogueItemId),
  );

  function toggleBook({ catalogueItemId }: CatalogueBook): void {
    setSelectedIds(
      selectedIds.includes(catalogueItemId)
        ? selectedIds.filter((id) => id !== catalogueItemId)
        : [...selectedIds, catalogueItemId],
    );
  }

  function saveBooks(): void {
    const addedItemIds = selectedIds.filter((id) => !initialIds.includes(id));
    const removedItemIds = initialIds.filter((id) => !selectedIds.includes(id));
    updateClassBooks.mutate({ path: { id: classId }, body: { addedItemIds, removedItemIds } });
  }

  const footer = (
    <>
      {updateClassBooks.error && <Notice tone="error" message={getErrorMessage(updateClassBooks.error)} />}
      <Button
        label={t('save', { ns: 'common' })}
        needsConnection
        isLoading={updateClassBooks.isPending}
        onPress={saveBooks}
      />
    </>
  );
  return (
    <CataloguePickerSheet
      title={t('classBooks.choose')}
      selectedIds={selectedIds}
      onToggle={toggleBook}
      footer={footer}
      onClose={onClose}
    />
  );
}

function ClassBookRow({ book }: { book: ClassBook }): ReactElement {
  const { t } = useTranslation('orders');
  const isNarrow = useIsNarrowScreen();
  const {
    studentsWithoutCopyCount: count,
    otherStudentsWithoutCopyCount,
    availableCount,
    onOrderCount,
    suggestedQty,
  } = book;
  const demand = joinDetails(
    t('classBooks.withoutCopy', { count }),
    otherStudentsWithoutCopyCount > 0 &&
      t('classBooks.otherClasses', { count: otherStudentsWithoutCopyCount }),
  );
  const supply = joinDetails(
    t('classBooks.inStock', { count: availableCount }),
    onOrderCount > 0 && t('classBooks.onOrder', { count: onOrderCount }),
  );
  return (
    <ListRow
      title={book.title}
      subtitle={joinDetails(
        count === 0 ? t('classBooks.complete') : `${demand}\n${supply}`,
        !book.active && t('catalogue.inactive'),
      )}
      lineCount={6}
      leading={!isNarrow && <BookCover book={book} />}
      trailing={
        suggestedQty > 0 && <Badge label={t('classBooks.missing', { count: suggestedQty })} tone="warning" />
      }
    />
  );
}

/** A class's catalogue books and its suggested order, for the staff of a unit that has a franchisor. */
export function ClassBooksSection({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('orders');
  const { hasPermission } = usePermissions();
  const path = { id: classId };
  const books = useApiList('/classes/{id}/books', { path });
  const picker = useDisclosure();
  const createOrder = useApiMutation('post', '/classes/{id}/suggested-order', {
    onSuccess: (order) => router.push(`/orders/${order.id}`),
    onError: showErrorToast,
  });
  const suggestedCount = books.items.reduce((count, book) => count + book.suggestedQty, 0);
  const chooseAction = { label: t('classBooks.choose'), needsConnection: true, onPress: picker.open };

  return (
    <>
      <QueryView query={books.query} skeleton={[2]}>
        {() =>
          books.items.length === 0 ? (
            <EmptyState
              icon="book"
              title={t('classBooks.emptyTitle')}
              message={t('classBooks.emptyMessage')}
              action={chooseAction}
            />
          ) : (
            <Section
              title={t('classBooks.title')}
              action={{ ...chooseAction, label: t('edit', { ns: 'common' }) }}
            >
              <RowGroup>
                {books.items.map((book) => (
                  <ClassBookRow key={book.catalogueItemId} book={book} />
                ))}
              </RowGroup>
            </Section>
          )
        }
      </QueryView>
      {suggestedCount > 0 && hasPermission('orders.manage') && (
        <Button
          label={t('classBooks.order', { count: suggestedCount })}
          icon="cube-outline"
          variant="tonal"
          needsConnection
          isLoading={createOrder.isPending}
          onPress={() => createOrder.mutate({ path })}
        />
      )}
      {picker.isOpen && <ClassBooksSheet classId={classId} books={books.items} onClose={picker.close} />}
    </>
  );
}
