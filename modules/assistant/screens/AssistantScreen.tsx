import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiQuery } from '@/common/api/useApiQuery';
import { RowGroup } from '@/common/components/Card';
import { ListRow } from '@/common/components/ListRow';
import { ScrollScreen } from '@/common/components/Screen';
import { Section } from '@/common/components/Section';
import { Text } from '@/common/components/Text';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { FaqEntrySheet, type FaqDraft } from '../components/FaqEntrySheet';
import { QuestionTester } from '../components/QuestionTester';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const [draft, setDraft] = useState<FaqDraft | null>(null);
  const faqQuery = useApiQuery('/faq-entries', {});
  const addAction = { label: t('add'), onPress: () => setDraft({}) };

  function renderEntries(entries: Schemas['FaqEntry'][]): ReactElement {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="help-circle"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      );
    }
    return (
      <Section
        title={t('faq')}
        action={{ ...addAction, label: t('common:add'), icon: 'add', accessibilityLabel: t('add') }}
      >
        <RowGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={entry.question}
              subtitle={entry.answer}
              lineCount={2}
              onPress={() => setDraft(entry)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <ScrollScreen title={t('title')}>
      <Text variant="detail" color="secondaryText">
        {t('introduction')}
      </Text>
      <QuestionTester onAddQuestion={(question) => setDraft({ question })} />
      <QueryView query={faqQuery} skeleton={[4]}>
        {({ items }) => renderEntries(items)}
      </QueryView>
      {draft && <FaqEntrySheet draft={draft} onClose={() => setDraft(null)} />}
    </ScrollScreen>
  );
}
