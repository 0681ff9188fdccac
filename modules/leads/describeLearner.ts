import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';
import { joinDetails } from '@/common/format/text';

export function describeLearner({ age, level }: Pick<Schemas['LeadLearner'], 'age' | 'level'>): string {
  return joinDetails(
    age !== null && t('trials:learners.age', { count: age }),
    level && t('trials:learners.level', { level }),
  );
}
