import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { LevelTile } from '../LevelTile';

interface CourseRowProps {
  course: Schemas['CourseSummary'];
  onPress(): void;
}

export function CourseRow({ course, onPress }: CourseRowProps): ReactElement {
  const { t } = useTranslation(['courses', 'classes']);
  const { formatMoney, formatNumber } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { currentPrice } = course;
  return (
    <ListRow
      title={course.name}
      subtitle={joinDetails(
        course.language,
        t('classes:form.hours', { hours: formatNumber(course.hours) }),
        course.published && t(course.isOwn ? 'published' : 'fromNetwork'),
      )}
      lineCount={2}
      leading={!isNarrowScreen && <LevelTile level={course.level} />}
      trailing={
        currentPrice ? (
          <RowValue
            value={formatMoney(currentPrice.tuitionAmount, { isCompact: true })}
            caption={currentPrice.billingMode === 'monthly' ? t('classes:detail.perMonth') : undefined}
          />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
