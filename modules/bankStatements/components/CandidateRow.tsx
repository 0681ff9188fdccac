import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { Row } from '@/common/components/layout/Layout';
import { ListRow } from '@/common/components/lists/ListRow';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { spacing } from '@/common/theme';
import { describeCandidate } from '../labels';

const warningReasons: Schemas['MatchReason'][] = [
  'without_late_fee',
  'other_amount',
  'other_date',
  'other_receipt',
  'similar_name',
];

interface CandidateRowProps {
  candidate: Schemas['MatchCandidate'];
  action?: ReactNode;
}

/** A payer who may have sent a credit, with what it would pay and why it fits. */
export function CandidateRow({ candidate, action }: CandidateRowProps): ReactElement {
  const { t } = useTranslation('bankStatements');
  const isNarrow = useIsNarrowScreen();
  return (
    <View>
      <ListRow
        title={candidate.payerName}
        subtitle={describeCandidate(candidate)}
        lineCount={2}
        leading={!isNarrow && <Avatar name={candidate.payerName} />}
        action={action}
      />
      <Row gap="xs" wraps style={styles.reasons}>
        {candidate.reasons.map((reason) => (
          <Badge
            key={reason}
            label={t(`reasons.${reason}`)}
            tone={warningReasons.includes(reason) ? 'warning' : 'success'}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ reasons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
