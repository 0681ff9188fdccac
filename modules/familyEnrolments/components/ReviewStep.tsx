import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isOutcomeUnknown } from '@/common/api/ApiError';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import { useFormatter } from '@/common/format/useFormatter';
import { useAppForm } from '@/common/forms/useAppForm';
import { EnrolmentWarnings, FirstPaymentCard, PaymentChoiceField } from '@/modules/enrolments';
import { isPositiveAmount, PreviewView } from '@/modules/finance';
import type { FamilyBody } from '../familyRequests';
import { getMemberPath, type MemberPath } from '../getMemberPath';
import { ContactCard, LearnerRow, WaitingLearnerRow, type ReviewChoices } from './ReviewSummary';
import { StepScreen, type Step } from './StepScreen';

interface ReviewStepProps {
  body: FamilyBody;
  choices: ReviewChoices;
  onChangeChoices(choices: ReviewChoices): void;
  getMemberName(path: MemberPath): string;
  onChangeStep(step: Step): void;
  onEnrolled(family: Schemas['EnrolledFamily']): void;
}

export function ReviewStep({
  body,
  choices,
  onChangeChoices,
  getMemberName,
  onChangeStep,
  onEnrolled,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation(['familyEnrolments', 'enrolments', 'common']);
  const { formatMoney, formatDateRange } = useFormatter();
  const { method, ...contactChoices } = choices;
  const preview = useApiPreview('/family-enrolments/preview', { body });
  const enrolFamily = useApiMutation('post', '/family-enrolments', {
    // A refusal can follow a change of price or seats, which the review must then show.
    onError: (error) => void (isOutcomeUnknown(error) || preview.query.refetch()),
  });
  const { data: family, error } = preview.query;
  const amountDue = family?.firstPayment.amountDue ?? '0';
  const isPaying = method !== 'later' && isPositiveAmount(amountDue);
  const refusedPath = getMemberPath(error);
  const isOnlyWaiting = body.learners.every(({ joinsWaitingList }) => joinsWaitingList);
  const openClasses = (): void => onChangeStep('classes');

  const form = useAppForm({
    schema: z.object({}),
    defaultValues: {},
    async onSubmit(): Promise<void> {
      const enrolledLearners = body.learners.filter(({ joinsWaitingList }) => !joinsWaitingList);
      const learners = body.learners.map((learner) => ({
        ...learner,
        expectedAgreedTotal:
          family?.learners[enrolledLearners.indexOf(learner)]?.offer.agreedPlan?.total ?? '0',
      }));
      const firstPayment = isPaying ? { method } : undefined;
      const enrolledFamily = await enrolFamily.mutateAsync({
        body: { ...body, ...contactChoices, learners, firstPayment, expectedAmount: amountDue },
      });
      playSuccessHaptic();
      onEnrolled(enrolledFamily);
    },
  });

  function renderReview({
    learners,
    contact,
    firstPayment,
    laterTuition,
    waitingLearners,
  }: Schemas['FamilyEnrolmentPreview']): ReactElement {
    const laterNote =
      laterTuition &&
      t('review.later', {
        amount: formatMoney(laterTuition.amount),
        period: formatDateRange(laterTuition.firstDueDate, laterTuition.lastDueDate),
      });
    return (
      <Column>
        <RowGroup>
          {learners.map((learner, index) => (
            <LearnerRow key={index} learner={learner} onEdit={openClasses} />
          ))}
          {waitingLearners.map((learner) => (
            <WaitingLearnerRow key={learner.studentId} learner={learner} onPress={openClasses} />
          ))}
        </RowGroup>
        {learners.map(({ offer }, index) => (
          <EnrolmentWarnings key={index} offer={offer} />
        ))}
        <ContactCard
          contact={contact}
          choices={choices}
          onChange={onChangeChoices}
          onEdit={() => onChangeStep('members')}
        />
        {learners.length > 0 && <FirstPaymentCard payment={firstPayment} footnote={laterNote} />}
        {learners.some(({ offer }) => offer.tuition.outcome === 'auto_collect_off') && (
          <Notice message={t('review.autoCollectOff')} />
        )}
        {isPositiveAmount(amountDue) && (
          <PaymentChoiceField
            value={method}
            onChange={(choice) => onChangeChoices({ ...choices, method: choice })}
          />
        )}
      </Column>
    );
  }

  return (
    <StepScreen
      step="review"
      form={{ ...form, hasUnsavedChanges: !form.isSubmitting }}
      submitLabel={
        isPaying && !error
          ? t('enrolments:firstPayment.submit', { amount: formatMoney(amountDue) })
          : t(isOnlyWaiting ? 'classes.wait' : 'enrolments:enrol')
      }
      isSubmitDisabled={!preview.isCurrent}
      onBack={openClasses}
    >
      {refusedPath ? (
        <Notice
          tone="error"
          message={`${getMemberName(refusedPath)}: ${getErrorMessage(error)}`}
          action={{ label: t('common:edit'), onPress: openClasses }}
        />
      ) : (
        <PreviewView preview={preview}>{renderReview}</PreviewView>
      )}
    </StepScreen>
  );
}
