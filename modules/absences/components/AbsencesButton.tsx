import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';

export function AbsencesButton({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation('absences');
  return (
    <Button
      label={t('manage')}
      icon="swap-horizontal"
      variant="tonal"
      onPress={() => router.push(`/absences?studentId=${studentId}`)}
    />
  );
}
