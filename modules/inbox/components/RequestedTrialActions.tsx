import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Column, Row } from '@/common/components/layout/Layout';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import { showErrorToast } from '@/common/feedback/toastStore';
import { getFirstName } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

interface RequestedTrialActionsProps {
  leadId: string;
  trial: Schemas['RequestedTrial'];
  /** Receives the text that tells the lead. */
  onBooked(confirmation: string): void;
}

/** Books the trial lesson that the lead picked in one tap. With several learners, each has a button. */
export function RequestedTrialActions({ leadId, trial, onBooked }: RequestedTrialActionsProps): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'requestedTrial' });
  const { formatDate } = useFormatter();
  const { lessonId, className, start, learners } = trial;
  const lesson = { className, date: formatDate(trial.date, 'weekday'), start };
  const bookGuest = useApiMutation('post', '/lessons/{id}/guests', {
    onSuccess() {
      playSuccessHaptic();
      onBooked(t('confirmation', lesson));
    },
    onError: showErrorToast,
  });
  const options =
    learners.length > 1
      ? learners.map(({ id, name }) => ({ learnerId: id, label: t('bookFor', { name: getFirstName(name) }) }))
      : [{ learnerId: undefined, label: t('book') }];

  return (
    <Column gap="xs">
      <Text variant="label">{t('summary', lesson)}</Text>
      <Row gap="sm" wraps>
        {options.map(({ learnerId, label }) => (
          <Button
            key={learnerId ?? leadId}
            label={label}
            icon="calendar-outline"
            size="small"
            grows
            needsConnection
            isLoading={bookGuest.isPending}
            onPress={() => bookGuest.mutate({ path: { id: lessonId }, body: { leadId, learnerId } })}
          />
        ))}
      </Row>
    </Column>
  );
}
