import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Column, Row } from '@/common/components/layout/Layout';
import { createStyles, radii, spacing } from '@/common/theme';
import { skills } from '../levels';

/** The four levels of one class, side by side. */
export function SkillSummary({ record }: { record: Schemas['SkillRecord'] }): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  return (
    <Row gap="xs" align="stretch" wraps>
      {skills.map((skill) => (
        <Column key={skill} gap="none" accessible style={styles.tile}>
          <Text variant="stat">{record[skill] ?? '–'}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`skills.${skill}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
  },
}));
