import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { Card } from './Card';
import { Row } from './Layout';

interface ActionCardProps extends PropsWithChildren, Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'> {
  title: string;
  message: string;
}

/** Explains one job. Its children are the controls that do it. */
export function ActionCard({ icon, tone, title, message, children }: ActionCardProps): ReactElement {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Text variant="section" role="heading" shrinks>
          {title}
        </Text>
      </Row>
      <Text variant="detail" color="secondaryText">
        {message}
      </Text>
      {children}
    </Card>
  );
}
