import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { DailyLimitSection } from '../components/assistant/DailyLimitSection';
import { FaqEntrySheet, type FaqDraft } from '../components/assistant/FaqEntrySheet';
import { QuestionTester } from '../components/assistant/QuestionTester';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const [draft, setDraft] = useState<FaqDraft | null>(null);
  const faqQuery = useApiQuery('/faq-entries', {});
  const addAction = { label: t('assistant.add'), onPress: () => setDraft({}) };

  function renderEntries(entries: Schemas['FaqEntry'][]): ReactElement {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="help-circle"
          title={t('assistant.empty.title')}
          message={t('assistant.empty.message')}
          action={addAction}
        />
      );
    }
    return (
      <Section
        title={t('assistant.faq')}
        action={{ ...addAction, label: t('common:add'), icon: 'add', accessibilityLabel: t('assistant.add') }}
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
    <ScrollScreen title={t('assistant.title')}>
      <Text variant="detail" color="secondaryText">
        {t('assistant.introduction')}
      </Text>
      <DailyLimitSection />
      <QuestionTester onAddQuestion={(question) => setDraft({ question })} />
      <QueryView query={faqQuery} skeleton={[4]}>
        {({ items }) => renderEntries(items)}
      </QueryView>
      {draft && <FaqEntrySheet draft={draft} onClose={() => setDraft(null)} />}
    </ScrollScreen>
  );
}
