import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { DateField } from '@/common/forms/DateField';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import {
  ClassFields,
  classFormSchema,
  toClassFormValues,
  useCourseDefaults,
  type ClassInput,
} from '@/modules/classes';
import { describeResultMetrics } from '@/modules/enrolments';
import { suggestCourseNames, suggestNextTerm } from '../nextTerm';
import { renewalModes, useRenewalMode } from '../useRenewalMode';
import { RenewalSummary } from './RenewalSummary';

interface RenewalFormProps {
  schoolClass: Schemas['Class'];
  candidates: Schemas['RenewalCandidate'][];
  proposedCourse: Schemas['CourseSummary'] | null;
}

export function RenewalForm({ schoolClass, candidates, proposedCourse }: RenewalFormProps): ReactElement {
  const { t } = useTranslation(['terms', 'enrolments']);
  const { getToday, formatMoney, formatNumber } = useFormatter();
  const renewClass = useApiMutation('post', '/classes/{id}/renew');
  const [studentIds, setStudentIds] = useState(() =>
    candidates.filter(({ isPreselected }) => isPreselected).map(({ studentId }) => studentId),
  );
  const count = studentIds.length;
  const isEveryoneSelected = count === candidates.length;

  async function submitRenewal(input: ClassInput): Promise<void> {
    const renewal = await renewClass.mutateAsync({
      path: { id: schoolClass.id },
      body: { ...input, studentIds, expectedAmount, offerEndDate },
    });
    showToast(
      joinDetails(
        t(isOffer ? 'renewal.offered' : 'renewal.done', { count, name: input.name }),
        renewal.invoiceCount > 0 && t('renewal.invoices', { count: renewal.invoiceCount }),
        renewal.blockedContractCount > 0 &&
          t('renewal.blockedContracts', { count: renewal.blockedContractCount }),
      ),
    );
    router.replace(`/classes/${renewal.class.id}`);
  }

  const form = useAppForm({
    schema: classFormSchema,
    defaultValues: {
      ...toClassFormValues(schoolClass),
      ...suggestNextTerm(schoolClass, getToday()),
      ...(proposedCourse && suggestCourseNames(schoolClass, proposedCourse)),
      course: proposedCourse,
    },
    onSubmit: submitRenewal,
  });
  const courseDefaults = useCourseDefaults(form);

  const nextClass = classFormSchema.safeParse(useWatch({ control: form.control })).data;
  const { control: modeControl, isOffer, offerEndDate } = useRenewalMode(nextClass?.endDate);
  const preview = useApiPreview(
    '/classes/{id}/renewal-preview',
    nextClass ? { path: { id: schoolClass.id }, body: { ...nextClass, studentIds, offerEndDate } } : null,
  );
  const expectedAmount = preview.isCurrent && !isOffer ? preview.query.data?.total : undefined;

  function renderStudent(candidate: Schemas['RenewalCandidate']): ReactElement {
    const { studentId, studentName, result, discountPct, isLeaving } = candidate;
    const isChecked = studentIds.includes(studentId);
    const price = preview.query.data?.prices?.find((item) => item.studentId === studentId);
    return (
      <CheckRow
        key={studentId}
        title={studentName}
        subtitle={describeResultMetrics(candidate) || t('closing.noMetrics')}
        footnote={joinDetails(
          isOffer &&
            price &&
            t(`renewal.offerPrice.${nextClass?.billingMode ?? 'course'}`, {
              amount: formatMoney(price.amount),
            }),
          result === 'failed' && t('renewal.failing'),
          isLeaving && t('renewal.leaving'),
          discountPct ? t('enrolments:discountOf', { percent: formatNumber(discountPct) }) : null,
        )}
        leading={<Avatar name={studentName} />}
        isChecked={isChecked}
        onToggle={() =>
          setStudentIds(isChecked ? studentIds.filter((id) => id !== studentId) : [...studentIds, studentId])
        }
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('renewal.title')}
      subtitle={schoolClass.name}
      submitLabel={
        count === 0
          ? t('renewal.submitEmpty')
          : t(isOffer ? 'renewal.submitOffers' : 'renewal.submit', { count })
      }
      isSubmitDisabled={courseDefaults.isLoading || preview.isLoading || (isOffer && !offerEndDate)}
      needsConnection
    >
      {schoolClass.nextClass && (
        <Notice tone="warning" message={t('renewal.alreadyRenewed', { name: schoolClass.nextClass.name })} />
      )}
      <ChoiceField
        control={modeControl}
        name="mode"
        label={t('renewal.mode')}
        options={renewalModes.map((value) => ({ value, label: t(`renewal.modes.${value}`) }))}
      />
      {isOffer && <DateField control={modeControl} name="offerEndDate" label={t('renewal.offerEndDate')} />}
      <RenewalSummary nextClass={nextClass} effect={preview.query.data} isOffer={isOffer} />
      {candidates.length > 0 && (
        <Section
          title={t('renewal.students')}
          action={{
            label: t(isEveryoneSelected ? 'renewal.selectNone' : 'renewal.selectAll'),
            onPress: () =>
              setStudentIds(isEveryoneSelected ? [] : candidates.map(({ studentId }) => studentId)),
          }}
        >
          <RowGroup>{candidates.map(renderStudent)}</RowGroup>
        </Section>
      )}
      <Section title={t('renewal.nextClass')}>
        <Column gap="lg">
          <ClassFields control={form.control} />
        </Column>
      </Section>
    </FormScreen>
  );
}
