import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { describeLearner } from '../../describeLearner';
import { LearnerSheet } from './LearnerSheet';

export function LearnerSection({ lead }: { lead: Schemas['Lead'] }): ReactElement {
  const { t } = useTranslation(['trials', 'common']);
  const additionSheet = useDisclosure();
  const [editedLearner, setEditedLearner] = useState<Schemas['LeadLearner'] | null>(null);

  return (
    <Section
      title={t('learners.title')}
      action={{ label: t('common:add'), accessibilityLabel: t('learners.add'), onPress: additionSheet.open }}
    >
      <RowGroup>
        {lead.learners.length === 0 && (
          <ListRow
            leading={<IconTile icon="people-outline" />}
            title={t('learners.emptyTitle')}
            subtitle={t('learners.emptyMessage')}
            lineCount={4}
            onPress={additionSheet.open}
          />
        )}
        {lead.learners.map((learner) => (
          <ListRow
            key={learner.id}
            leading={<Avatar name={learner.name} />}
            title={learner.name}
            subtitle={describeLearner(learner) || t('learners.noDetails')}
            trailing={learner.studentId ? <Badge tone="success" label={t('learners.student')} /> : undefined}
            onPress={() => setEditedLearner(learner)}
          />
        ))}
      </RowGroup>
      {additionSheet.isOpen && <LearnerSheet lead={lead} onClose={additionSheet.close} />}
      {editedLearner && (
        <LearnerSheet lead={lead} learner={editedLearner} onClose={() => setEditedLearner(null)} />
      )}
    </Section>
  );
}
