import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Column, Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { createStyles, radii, spacing } from '@/common/theme';
import { useDescribeChange } from '../useDescribeChange';

const iconByDecision = {
  accepted: { name: 'checkmark-circle', color: 'success' },
  declined: { name: 'close-circle-outline', color: 'secondaryText' },
  open: { name: 'help-circle-outline', color: 'warning' },
} as const;

function getDecision({ isAccepted }: Schemas['ImportChange']): keyof typeof iconByDecision {
  if (isAccepted === null) return 'open';
  return isAccepted ? 'accepted' : 'declined';
}

/** Where a row differs from its record, with the decision on each difference. */
export function ChangeLines({ changes }: { changes: Schemas['ImportChange'][] }): ReactElement {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const describeChange = useDescribeChange();
  return (
    <View style={styles.box}>
      {changes.map((change) => {
        const { label, effect } = describeChange(change);
        const decision = getDecision(change);
        return (
          <Row key={change.field} gap="sm">
            <Icon {...iconByDecision[decision]} />
            <Column gap="xxs" grows>
              <Text variant="secondary" color="secondaryText">
                {joinDetails(label, t(`changes.decisions.${decision}`))}
              </Text>
              <Text variant="secondary" color={decision === 'declined' ? 'secondaryText' : 'text'}>
                {effect}
              </Text>
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.page,
  },
}));
