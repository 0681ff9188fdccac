import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Text } from '@/common/components/content/Text';
import { BrandCard, Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing } from '@/common/theme';
import { SkillBars } from './SkillBars';

interface TermProgressProps {
  term: Schemas['ProgressTerm'];
  isLatest: boolean;
}

export function TermProgress({ term, isLatest }: TermProgressProps): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormatter();
  const { level, nextLevel, className, teacherName, comment } = term;
  const hourCount = Math.round(term.attendedMinutes / 60);
  return (
    <>
      {level && (
        <BrandCard style={{ padding: spacing.xl }}>
          <Text variant="secondary" color="onBrandSecondary">
            {joinDetails(t(isLatest ? 'currentLevel' : 'termLevel'), className)}
          </Text>
          <Text variant="figure" color="onBrand">
            {level}
          </Text>
          <Text variant="secondary" color="onBrandSecondary">
            {joinDetails(
              isLatest && nextLevel && t('workingTowards', { level: nextLevel }),
              t('lessonHours', { count: hourCount }),
            )}
          </Text>
        </BrandCard>
      )}
      <SkillBars term={term} />
      {comment ? (
        <Card>
          <Row>
            <Avatar name={teacherName} />
            <Column gap="xxs" grows>
              <Text variant="row">{teacherName}</Text>
              <Text variant="secondary" color="secondaryText">
                {formatDate(term.recordedOn)}
              </Text>
            </Column>
          </Row>
          <Text variant="detail">{comment}</Text>
        </Card>
      ) : null}
    </>
  );
}
