import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useFormatPrice } from '../hooks/useFormatPrice';

interface PriceChangeEffectProps {
  preview: Schemas['PriceChangePreview'];
  selectedClassIds: string[];
  onSelect(classId: string, isSelected: boolean): void;
}

export function PriceChangeEffect({
  preview,
  selectedClassIds,
  onSelect,
}: PriceChangeEffectProps): ReactElement {
  const { t } = useTranslation('courses');
  const { formatDate } = useFormatter();
  const formatPrice = useFormatPrice();

  function renderClass(schoolClass: Schemas['PriceChangePreview']['classes'][number]): ReactElement {
    const { id, name, startDate, studentCount } = schoolClass;
    const isChecked = selectedClassIds.includes(id);
    const prices = { previous: formatPrice(schoolClass), next: formatPrice(preview.newPrice) };
    return (
      <CheckRow
        key={id}
        title={name}
        subtitle={joinDetails(
          t('price.from', { date: formatDate(startDate, 'short') }),
          t('price.enrolled', { count: studentCount }),
        )}
        footnote={t(isChecked ? 'price.classChanges' : 'price.classKeeps', prices)}
        isChecked={isChecked}
        onToggle={() => onSelect(id, !isChecked)}
      />
    );
  }

  return (
    <>
      <Card>
        <DetailRow label={t('price.before')} value={formatPrice(preview.previousPrice)} />
        <DetailRow label={t('price.after')} value={formatPrice(preview.newPrice)} isTotal />
      </Card>
      <Notice icon="shield-checkmark-outline" message={t('price.enrolmentsKept')} />
      {preview.classes.length > 0 && (
        <Section title={t('price.classes')}>
          <RowGroup>{preview.classes.map(renderClass)}</RowGroup>
        </Section>
      )}
    </>
  );
}
