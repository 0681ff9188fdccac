import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Text } from './Text';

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
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Row gap="xs" justify="space-between" wraps>
          <Text variant="secondary" color="secondaryText" shrinks>
            {subtitle}
          </Text>
          {badge}
        </Row>
      </Column>
    </Row>
  );
}
