import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { getSourceLabel } from '../leadSources';

export function LeadDetails({ lead }: { lead: Schemas['Lead'] }): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const { formatPhone, formatDateTime } = useFormatter();
  return (
    <>
      <Section
        title={t('tabs.details')}
        action={{ label: t('common:edit'), onPress: () => router.push(`/leads/${lead.id}/edit`) }}
      >
        <Card>
          <DetailRow label={t('fields.name')} value={lead.name} />
          <DetailRow label={t('fields.phone')} value={lead.phone ? formatPhone(lead.phone) : t('noPhone')} />
          <DetailRow label={t('fields.source')} value={getSourceLabel(lead.source)} />
          {lead.stage === 'lost' && (
            <DetailRow label={t('fields.lostReason')} value={t(`lostReasons.${lead.lostReason ?? 'none'}`)} />
          )}
          <DetailRow label={t('fields.createdAt')} value={formatDateTime(lead.createdAt)} />
          <DetailRow label={t('assistantName')} value={t(lead.aiPaused ? 'ai.paused' : 'ai.active')} />
        </Card>
      </Section>
      {lead.notes ? (
        <Section title={t('fields.notes')}>
          <Card>
            <Text variant="detail" selectable>
              {lead.notes}
            </Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
