import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PAGE_SIZE } from '@/common/api/hooks/useAllPages';
import { useApiFile } from '@/common/api/hooks/useApiFile';
import { useApiList } from '@/common/api/hooks/useApiList';
import { PdfReader } from '@/common/components/content/PdfReader';
import { Text } from '@/common/components/content/Text';
import { FilterChips } from '@/common/components/controls/Chip';
import { IconButton } from '@/common/components/controls/IconButton';
import { Column, Row } from '@/common/components/layout/Layout';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { spacing } from '@/common/theme';
import { PortalScreen } from '../components/PortalScreen';
import { TextbookViewer } from '../components/TextbookViewer';

function PdfTextbook({ id, title, pdfKey }: { id: string; title: string; pdfKey: string }): ReactElement {
  return (
    <PdfReader title={title} query={useApiFile('/materials/{id}/pdf', { path: { id } }, `${pdfKey}.pdf`)} />
  );
}

function StudentTextbook({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation('inventory');
  const { materialId } = useLocalSearchParams<{ materialId?: string }>();
  const [reloadCount, setReloadCount] = useState(0);
  const openUrl = useOpenUrl();
  const materials = useApiList('/students/{id}/materials', {
    path: { id: studentId },
    query: { limit: MAX_PAGE_SIZE },
  });
  const textbooks = materials.items.filter(
    ({ textbookUrl, pdfKey }) => pdfKey || textbookUrl?.startsWith('https://'),
  );
  const textbook = textbooks.find(({ id }) => id === materialId) ?? textbooks.at(-1);

  if (!textbook) {
    return (
      <View style={styles.state}>
        <QueryView query={materials.query} skeleton={['card', 'card']}>
          {() => (
            <EmptyState icon="book" title={t('textbook.emptyTitle')} message={t('textbook.emptyMessage')} />
          )}
        </QueryView>
      </View>
    );
  }

  const { id, title, pdfKey, textbookUrl } = textbook;
  return (
    <>
      <Row gap="none" style={styles.toolbar}>
        <Column grows style={textbooks.length > 1 && styles.chips}>
          {textbooks.length > 1 ? (
            <FilterChips
              options={textbooks.map((book) => ({ value: book.id, label: book.title }))}
              value={id}
              onChange={(value) => router.setParams({ materialId: value })}
            />
          ) : (
            <Text variant="row" numberOfLines={1}>
              {title}
            </Text>
          )}
        </Column>
        {textbookUrl ? (
          <IconButton
            icon="open-outline"
            size="md"
            label={t('textbook.openInBrowser')}
            onPress={() => openUrl(textbookUrl)}
          />
        ) : null}
        <IconButton
          icon="refresh"
          size="md"
          label={t('textbook.reload')}
          onPress={() => setReloadCount(reloadCount + 1)}
        />
      </Row>
      {pdfKey ? (
        <PdfTextbook key={`${pdfKey} ${reloadCount}`} id={id} title={title} pdfKey={pdfKey} />
      ) : (
        textbookUrl && (
          <TextbookViewer key={`${textbookUrl} ${reloadCount}`} title={title} url={textbookUrl} />
        )
      )}
    </>
  );
}

export function TextbookScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <PortalScreen title={t('textbook')} scrolls={false} skeleton={['card', 'card']}>
      {(student) => <StudentTextbook studentId={student.id} />}
    </PortalScreen>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, paddingHorizontal: spacing.xl },
  toolbar: { paddingLeft: spacing.xl, paddingRight: spacing.sm },
  // FilterChips extends by a page margin on each side, which would reach under the button.
  chips: { marginRight: spacing.sm },
});
