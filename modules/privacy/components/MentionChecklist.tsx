import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { MentionRow } from './MentionRow';

interface MentionChecklistProps {
  mentions: Schemas['Mention'][];
  pseudonym: string;
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function MentionChecklist({
  mentions,
  pseudonym,
  selectedIds,
  onChange,
}: MentionChecklistProps): ReactElement {
  const { t } = useTranslation('privacy');
  if (mentions.length === 0) return <Notice tone="success" message={t('mentions.none')} />;

  function toggleMention(id: string): void {
    onChange(selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id]);
  }

  return (
    <Section title={t('mentions.title')}>
      <Text variant="secondary" color="secondaryText">
        {t('mentions.hint')}
      </Text>
      <RowGroup>
        {mentions.map((mention) => (
          <MentionRow
            key={mention.id}
            mention={mention}
            pseudonym={pseudonym}
            isChecked={selectedIds.includes(mention.id)}
            onToggle={() => toggleMention(mention.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
