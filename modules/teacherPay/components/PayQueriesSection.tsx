import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { usePermissions } from '@/common/session/usePermissions';
import { usePayLabels } from '../hooks/usePayLabels';
import { AnswerQuerySheet } from './PayQuerySheets';

export function PayQueriesSection({ queries }: { queries: Schemas['PayQuery'][] }): ReactElement | null {
  const { t } = useTranslation('teacherPay');
  const { formatQuerySubject } = usePayLabels();
  const canAnswer = usePermissions().hasPermission('pay.manage');
  const [selectedQuery, setSelectedQuery] = useState<Schemas['PayQuery']>();
  if (queries.length === 0) return null;

  return (
    <Section title={t('query.title')}>
      {queries.map((query) => (
        <Card key={query.id}>
          <Row justify="space-between" gap="sm" wraps>
            <Text variant="secondary" color="secondaryText" shrinks>
              {formatQuerySubject(query)}
            </Text>
            <Badge
              label={t(query.answer ? 'query.answered' : 'query.open')}
              tone={query.answer ? 'success' : 'warning'}
            />
          </Row>
          <Text>{query.question}</Text>
          {query.answer ? (
            <Notice tone="neutral" icon="return-down-forward-outline" message={query.answer} />
          ) : null}
          {canAnswer && (
            <Button
              label={t(query.answer ? 'query.editAnswer' : 'query.answer')}
              variant={query.answer ? 'text' : 'tonal'}
              size="small"
              needsConnection
              onPress={() => setSelectedQuery(query)}
            />
          )}
        </Card>
      ))}
      {selectedQuery && (
        <AnswerQuerySheet query={selectedQuery} onClose={() => setSelectedQuery(undefined)} />
      )}
    </Section>
  );
}
