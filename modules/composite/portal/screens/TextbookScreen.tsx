import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PAGE_SIZE } from '@/common/api/hooks/useAllPages';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Text } from '@/common/components/content/Text';
import { FilterChips } from '@/common/components/controls/Chip';
import { IconButton } from '@/common/components/controls/IconButton';
import { Column, Row } from '@/common/components/layout/Layout';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { spacing } from '@/common/theme';
import { PortalScreen } from '../components/PortalScreen';
import { TextbookViewer } from '../components/TextbookViewer';

function StudentTextbook({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation('inventory');
  const { materialId } = useLocalSearchParams<{ materialId?: string }>();
  const [reloadCount, setReloadCount] = useState(0);
  const materials = useApiList('/students/{id}/materials', {
    path: { id: studentId },
    query: { limit: MAX_PAGE_SIZE },
  });
  const textbooks = materials.items.flatMap(({ id, title, textbookUrl: url }) =>
    url?.startsWith('https://') ? [{ id, title, url }] : [],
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

  return (
    <>
      <Row style={styles.toolbar}>
        <Column grows style={textbooks.length > 1 && styles.chips}>
          {textbooks.length > 1 ? (
            <FilterChips
              options={textbooks.map(({ id, title }) => ({ value: id, label: title }))}
              value={textbook.id}
              onChange={(id) => router.setParams({ materialId: id })}
            />
          ) : (
            <Text variant="row" numberOfLines={1}>
              {textbook.title}
            </Text>
          )}
        </Column>
        <IconButton
          icon="refresh"
          size="md"
          label={t('textbook.reload')}
          onPress={() => setReloadCount(reloadCount + 1)}
        />
      </Row>
      <TextbookViewer key={`${textbook.url} ${reloadCount}`} title={textbook.title} url={textbook.url} />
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
