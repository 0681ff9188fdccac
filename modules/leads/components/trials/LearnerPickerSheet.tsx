import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { ListRow } from '@/common/components/lists/ListRow';
import { Sheet } from '@/common/components/sheets/Sheet';
import { QueryView } from '@/common/feedback/QueryView';
import { describeLearner } from '../../describeLearner';

/** It has no `id` when it stands for the lead itself. */
export type TrialCandidate = Pick<Schemas['LeadLearner'], 'name' | 'age' | 'level'> & { id?: string };

export function listTrialCandidates({ name, learners }: Schemas['Lead']): TrialCandidate[] {
  return learners.length > 0 ? learners : [{ name, age: null, level: null }];
}

interface LearnerPickerSheetProps {
  leadId: string;
  onSelect(learner: TrialCandidate): void;
  onClose(): void;
}

export function LearnerPickerSheet({ leadId, onSelect, onClose }: LearnerPickerSheetProps): ReactElement {
  const { t } = useTranslation('trials');
  const leadQuery = useApiQuery('/leads/{id}', { path: { id: leadId } });
  return (
    <Sheet layout="rows" title={t('picker.learner')} subtitle={leadQuery.data?.name} onClose={onClose}>
      <QueryView query={leadQuery} skeleton={[2]}>
        {(lead) =>
          listTrialCandidates(lead).map((learner) => (
            <ListRow
              key={learner.id ?? lead.id}
              title={learner.name}
              subtitle={describeLearner(learner)}
              leading={<Avatar name={learner.name} />}
              onPress={() => onSelect(learner)}
            />
          ))
        }
      </QueryView>
    </Sheet>
  );
}
