import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useAppForm } from '@/common/forms/useAppForm';
import { DuplicateSheet } from '@/modules/merge';
import { toFamilyBody } from '../familyRequests';
import { useMemberCheck } from '../hooks/useMemberCheck';
import { familyFormSchema, toFamilyValues, type FamilyForm } from '../validation/familyForm';
import { AdultSection } from './AdultSection';
import { EnrolledFamilyResult } from './EnrolledFamilyResult';
import { LearnerClassSection } from './LearnerClassSection';
import { LearnerSection } from './LearnerSection';
import { ReviewStep } from './ReviewStep';
import type { ReviewChoices } from './ReviewSummary';
import { StepScreen, type Step } from './StepScreen';

/** One form holds the members and their classes, so going back a step loses nothing. */
export function FamilyWizard({ lead }: { lead?: Schemas['Lead'] }): ReactElement {
  const { t } = useTranslation('familyEnrolments');
  const [step, setStep] = useState<Step>('members');
  const [hasLeftFirstStep, setHasLeftFirstStep] = useState(false);
  const [choices, setChoices] = useState<ReviewChoices>({
    method: 'later',
    invite: true,
    whatsappOptOut: undefined,
  });
  const [enrolledFamily, setEnrolledFamily] = useState<Schemas['EnrolledFamily']>();
  const memberCheck = useMemberCheck();
  const form: FamilyForm = useAppForm({
    schema: familyFormSchema,
    defaultValues: toFamilyValues(lead),
    async onSubmit(): Promise<void> {
      if (step === 'members') await memberCheck.checkMembers(form);
      setHasLeftFirstStep(true);
      setStep(step === 'members' ? 'classes' : 'review');
    },
  });
  const [adults, learners] = useWatch({ control: form.control, name: ['adults', 'learners'] });
  const family = familyFormSchema.safeParse({ adults, learners }).data;
  const body = family && toFamilyBody(family, lead?.id);
  // Submitting a step resets the form's changes, although nothing is stored yet.
  const stepForm = { ...form, hasUnsavedChanges: form.hasUnsavedChanges || hasLeftFirstStep };

  if (enrolledFamily) return <EnrolledFamilyResult family={enrolledFamily} />;
  if (step === 'review' && body) {
    return (
      <ReviewStep
        body={body}
        choices={choices}
        onChangeChoices={setChoices}
        getMemberName={(path) => form.getValues(`${path}.fullName`)}
        onChangeStep={setStep}
        onEnrolled={setEnrolledFamily}
      />
    );
  }
  if (step === 'classes') {
    return (
      <StepScreen
        key={step}
        step={step}
        form={stepForm}
        isSubmitDisabled={!body}
        onBack={() => setStep('members')}
      >
        {learners.map((_, index) => (
          <LearnerClassSection key={index} form={form} path={`learners.${index}`} />
        ))}
      </StepScreen>
    );
  }

  const isPayerMissing = adults.length === 0 && learners.length > 1;
  return (
    <StepScreen step="members" form={stepForm} isSubmitDisabled={learners.length === 0 || isPayerMissing}>
      <AdultSection form={form} />
      <LearnerSection form={form} />
      {isPayerMissing && <Notice tone="warning" message={t('adults.required')} />}
      <DuplicateSheet
        check={memberCheck.duplicateCheck}
        form={form}
        usableKind={memberCheck.path?.startsWith('adults') ? 'guardian' : 'student'}
      />
    </StepScreen>
  );
}
