import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/common/components/content/Badge';
import { Icon } from '@/common/components/content/Icon';
import { ProgressBar } from '@/common/components/content/ProgressBar';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import type { MetricText } from '../metrics';

export function RateCard({ metric, onPress }: { metric: MetricText; onPress(): void }): ReactElement {
  const { t } = useTranslation('scorecard');
  const { label, value, valueText, detail, targetText, missesTarget } = metric;
  return (
    <Card onPress={onPress}>
      <Row gap="sm">
        <Column gap="xxs" grows>
          <Row gap="sm" wraps>
            <Text variant="row">{label}</Text>
            {targetText && value !== null && (
              <Badge
                label={t(missesTarget ? 'targets.missed' : 'targets.met')}
                tone={missesTarget ? 'warning' : 'success'}
              />
            )}
          </Row>
          <Text variant="secondary" color="secondaryText">
            {joinDetails(detail, targetText)}
          </Text>
        </Column>
        <Text variant="stat" isTabular>
          {valueText}
        </Text>
        <Icon name="chevron-forward" size="sm" color="secondaryText" />
      </Row>
      {value !== null && <ProgressBar fraction={value / 100} color={missesTarget ? 'warning' : 'primary'} />}
    </Card>
  );
}
