import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ActionSheet, closeSheetThen, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useBookTrial } from '../../hooks/useBookTrial';
import { useTrialActions } from '../../hooks/useTrialActions';
import { GuestLessonSheet } from './GuestLessonSheet';
import { LearnerPickerSheet, listTrialCandidates, type TrialCandidate } from './LearnerPickerSheet';
import { TrialRow } from './TrialRow';

export function TrialSection({ lead }: { lead: Schemas['Lead'] }): ReactElement {
  const { t } = useTranslation(['trials', 'common']);
  const trialsQuery = useApiQuery('/leads/{id}/trials', { path: { id: lead.id } });
  const updateLearner = useApiMutation('patch', '/lead-learners/{id}', {
    onSuccess: () => showToast(t('common:saved')),
    onError: showErrorToast,
  });
  const bookTrial = useBookTrial();
  const trialActions = useTrialActions();
  const learnerPicker = useDisclosure();
  const [learnerToBook, setLearnerToBook] = useState<TrialCandidate | null>(null);
  const [selectedTrial, setSelectedTrial] = useState<Schemas['Trial'] | null>(null);

  function startBooking(): void {
    const [firstCandidate, secondCandidate] = listTrialCandidates(lead);
    if (firstCandidate && !secondCandidate) setLearnerToBook(firstCandidate);
    else learnerPicker.open();
  }

  function listActions(trial: Schemas['Trial']): (SheetAction | false)[] {
    const { learnerId, lessonId, suggestedLevel } = trial;
    const level = lead.learners.find(({ id }) => id === learnerId)?.level ?? null;
    const hasNewSuggestion = suggestedLevel !== null && suggestedLevel !== level;
    return [
      hasNewSuggestion && {
        label: t('suggestion.use', { level: suggestedLevel }),
        icon: 'ribbon-outline',
        needsConnection: true,
        onPress: () => updateLearner.mutate({ path: { id: learnerId }, body: { level: suggestedLevel } }),
      },
      lessonId !== null && {
        label: t('openLesson'),
        icon: 'list-outline',
        onPress: () => router.push(`/lessons/${lessonId}`),
      },
      ...trialActions.listActions({ ...trial, name: trial.learnerName, level }),
    ];
  }

  return (
    <Section title={t('title')}>
      <QueryView query={trialsQuery} skeleton={[1]}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>
              {items.map((trial) => (
                <TrialRow key={trial.id} trial={trial} onPress={() => setSelectedTrial(trial)} />
              ))}
            </RowGroup>
          ) : (
            <Text variant="detail" color="secondaryText">
              {t('emptyMessage')}
            </Text>
          )
        }
      </QueryView>
      <Button
        label={t('book')}
        icon="calendar-outline"
        variant="tonal"
        needsConnection
        onPress={startBooking}
      />
      {learnerPicker.isOpen && (
        <LearnerPickerSheet
          leadId={lead.id}
          onSelect={(learner) => closeSheetThen(learnerPicker.close, () => setLearnerToBook(learner))}
          onClose={learnerPicker.close}
        />
      )}
      {learnerToBook && (
        <GuestLessonSheet
          title={t('book')}
          learner={learnerToBook}
          onSelect={(lessonId) => bookTrial(lessonId, { leadId: lead.id, learnerId: learnerToBook.id })}
          onClose={() => setLearnerToBook(null)}
        />
      )}
      {selectedTrial && (
        <ActionSheet
          title={selectedTrial.learnerName}
          subtitle={t('trialLesson')}
          actions={listActions(selectedTrial)}
          onClose={() => setSelectedTrial(null)}
        />
      )}
      {trialActions.sheet}
    </Section>
  );
}
