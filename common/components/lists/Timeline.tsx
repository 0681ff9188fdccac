import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing, type Tone } from '../../theme';
import type { IconName } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Layout';

export interface TimelineEntry {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  note?: string | null;
  /** Chips that open related records. */
  links?: ReactNode;
}

/** A card of events that are joined by a line. */
export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View role="list">
        {entries.map(({ id, icon, tone, title, subtitle, note, links }, index) => {
          const isLast = index === entries.length - 1;
          return (
            <Row key={id} role="listitem" align="stretch">
              <Column gap="none" align="center">
                <IconTile icon={icon} tone={tone} />
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column gap="xxs" grows style={!isLast && styles.spacedEntry}>
                <Text variant="row">{title}</Text>
                <Text variant="secondary" color="secondaryText">
                  {subtitle}
                </Text>
                {note ? <Text variant="detail">{note}</Text> : null}
                {links ? (
                  <Row gap="sm" wraps style={styles.links}>
                    {links}
                  </Row>
                ) : null}
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  spacedEntry: { paddingBottom: spacing.lg },
  links: { marginTop: spacing.xs },
}));
