import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Section } from '@/common/components/layout/Section';
import { AbsenceCard } from './AbsenceCard';

const MAX_CARD_COUNT = 2;

/** The make-ups that the family can book or has booked. Null when there are none. */
export function FamilyMakeUps(): ReactElement | null {
  const { t } = useTranslation(['absences', 'common']);
  const { data } = useApiQuery('/absences', { query: { open: 'true', limit: MAX_CARD_COUNT } });
  if (!data?.items.length) return null;
  return (
    <Section
      title={t('views.makeUps')}
      action={{ label: t('common:seeAll'), onPress: () => router.push('/absences?view=makeUps') }}
    >
      {data.items.map((absence) => (
        <AbsenceCard key={`${absence.lessonId} ${absence.studentId}`} absence={absence} />
      ))}
    </Section>
  );
}
