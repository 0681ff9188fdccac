import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Button } from '@/common/components/controls/Button';
import { Section } from '@/common/components/layout/Section';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { CataloguePickerSheet, type CatalogueBook } from '@/modules/orders';
import type { CourseFormControl } from '../validation/courseForm';
import { CourseBookRows } from './CourseBookRows';

/** Absent while the catalogue is empty. */
export function BookFields({ control }: { control: CourseFormControl }): ReactElement | null {
  const { t } = useTranslation(['courses', 'common']);
  const { value: books, onChange } = useController({ control, name: 'books' }).field;
  const picker = useDisclosure();
  const firstItem = useApiQuery('/catalogue-items', { query: { active: 'true', limit: 1 } }).data?.items[0];
  if (books.length === 0 && !firstItem) return null;

  function toggleBook(book: CatalogueBook): void {
    const otherBooks = books.filter(({ catalogueItemId }) => catalogueItemId !== book.catalogueItemId);
    onChange(otherBooks.length < books.length ? otherBooks : [...books, book]);
  }

  return (
    <Section
      title={t('books')}
      action={books.length > 0 ? { label: t('form.clearBooks'), onPress: () => onChange([]) } : undefined}
    >
      {books.length > 0 && <CourseBookRows books={books} />}
      <Button
        label={t('form.chooseBooks')}
        icon="book-outline"
        variant="tonal"
        size="small"
        onPress={picker.open}
      />
      {picker.isOpen && (
        <CataloguePickerSheet
          title={t('books')}
          selectedIds={books.map((book) => book.catalogueItemId)}
          onToggle={toggleBook}
          footer={<Button label={t('common:done')} onPress={picker.close} />}
          onClose={picker.close}
        />
      )}
    </Section>
  );
}
