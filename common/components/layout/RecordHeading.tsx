import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../content/Text';
import { Column, Row } from './Layout';

// A longer title takes a smaller size.
const LONG_TITLE_LENGTH = 32;

interface RecordHeadingProps {
  /** A large Avatar or tile. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  badge?: ReactNode;
}

/** The top of a record's detail screen. The badge moves under the subtitle when the two do not fit on a line. */
export function RecordHeading({ leading, title, subtitle, badge }: RecordHeadingProps): ReactElement {
  return (
    <Row>
      {leading}
      <Column gap="none" grows>
        <Text variant={title.length > LONG_TITLE_LENGTH ? 'section' : 'headline'} role="heading">
          {title}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary" color="secondaryText" shrinks>
            {subtitle}
          </Text>
          {badge}
        </View>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
