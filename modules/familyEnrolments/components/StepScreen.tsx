import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { ProgressBar } from '@/common/components/content/ProgressBar';
import { Column, Row } from '@/common/components/layout/Layout';
import { HeaderButton } from '@/common/components/layout/ScreenHeader';
import { joinDetails } from '@/common/format/text';
import { FormScreen } from '@/common/forms/FormScreen';
import type { FormStatus } from '@/common/forms/useAppForm';

const steps = ['members', 'classes', 'review'] as const;
export type Step = (typeof steps)[number];

interface StepScreenProps {
  step: Step;
  form: FormStatus;
  /** Defaults to "Next". */
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Returns to the previous step, also for Android's back button. */
  onBack?(): void;
  children: ReactNode;
}

export function StepScreen({ step, submitLabel, onBack, ...screenProps }: StepScreenProps): ReactElement {
  const { t } = useTranslation(['familyEnrolments', 'common']);
  const stepIndex = steps.indexOf(step);

  useFocusEffect(
    useCallback(() => {
      if (!onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  return (
    <FormScreen
      {...screenProps}
      title={t('title')}
      subtitle={joinDetails(
        t('step', { number: stepIndex + 1, stepCount: steps.length }),
        t(`steps.${step}`),
      )}
      actions={onBack && <HeaderButton label={t('common:back')} onPress={onBack} />}
      toolbar={
        <Row gap="xs">
          {steps.map((name, index) => (
            <Column key={name} grows>
              <ProgressBar fraction={index <= stepIndex ? 1 : 0} />
            </Column>
          ))}
        </Row>
      }
      submitLabel={submitLabel ?? t('common:next')}
      needsConnection
    />
  );
}
