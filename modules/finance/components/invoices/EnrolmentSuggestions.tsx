import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Chip } from '@/common/components/controls/Chip';
import { Row } from '@/common/components/layout/Layout';
import { Field } from '@/common/forms/Field';

interface EnrolmentSuggestionsProps {
  studentId: string;
  selectedId: string | undefined;
  /** Pressing the selected enrolment passes undefined. */
  onSelect(enrolment: Schemas['UninvoicedEnrolment'] | undefined): void;
}

/** The student's enrolments that have no tuition invoice yet. It shows nothing when there are none. */
export function EnrolmentSuggestions({
  studentId,
  selectedId,
  onSelect,
}: EnrolmentSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('finance');
  const enrolments = useApiQuery('/students/{id}/uninvoiced-enrolments', { path: { id: studentId } }).data
    ?.items;
  if (!enrolments?.length) return null;
  return (
    <Field label={t('invoice.fillFromEnrolment')}>
      <Row gap="sm" wraps>
        {enrolments.map((enrolment) => (
          <Chip
            key={enrolment.id}
            label={enrolment.className}
            icon="school-outline"
            isSelected={enrolment.id === selectedId}
            onPress={() => onSelect(enrolment.id === selectedId ? undefined : enrolment)}
          />
        ))}
      </Row>
    </Field>
  );
}
