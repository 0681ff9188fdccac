import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

export function CompletedClasses({
  classes,
}: {
  classes: Schemas['Progress']['completedClasses'];
}): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDate, formatScore } = useFormatter();
  return (
    <Section title={t('completed.title')}>
      <RowGroup>
        {classes.map(({ enrolmentId, className, endDate, finalGrade, certificateId }) => (
          <ListRow
            key={enrolmentId}
            title={className}
            subtitle={joinDetails(
              finalGrade === null
                ? t('completed.passed')
                : t('completed.passedWith', { grade: formatScore(finalGrade) }),
              formatDate(endDate, 'month'),
            )}
            lineCount={2}
            leading={<IconTile icon="ribbon-outline" tone="success" />}
            action={
              certificateId ? (
                <Button
                  variant="text"
                  size="small"
                  label={t('completed.certificate')}
                  accessibilityLabel={joinDetails(t('completed.certificate'), className)}
                  onPress={() => router.push(`/documents/${certificateId}`)}
                />
              ) : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
