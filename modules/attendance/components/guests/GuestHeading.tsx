import type { ReactElement } from 'react';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Text } from '@/common/components/content/Text';
import { Column, Row } from '@/common/components/layout/Layout';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import type { Mark } from '../../marks';
import { MarkToggles } from '../MarkToggles';

export interface GuestMarkProps {
  guest: Schemas['RosterGuest'];
  isReadOnly: boolean;
  onSelectMark(mark: Mark | null): void;
}

export function GuestHeading({
  guest,
  caption,
  isReadOnly,
  onSelectMark,
}: GuestMarkProps & { caption: string }): ReactElement {
  const hasAvatar = !useIsNarrowScreen();
  const { fullName, mark } = guest;
  return (
    <Row gap="sm">
      {hasAvatar && <Avatar name={fullName} />}
      <Column gap="xxs" grows>
        <Text variant="row" numberOfLines={3}>
          {fullName}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {caption}
        </Text>
      </Column>
      <MarkToggles fullName={fullName} value={mark} isReadOnly={isReadOnly} onChange={onSelectMark} />
    </Row>
  );
}
