import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';

export function InvitationCard({
  invitation,
  children,
}: PropsWithChildren<{ invitation: Schemas['Membership'] }>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { unitName, role, displayName } = invitation;
  return (
    <Card>
      <Column gap="lg">
        <Row>
          <Avatar name={unitName} size="large" />
          <Column gap="xxs" grows>
            <Text variant="headline" role="heading">
              {unitName}
            </Text>
            <Text variant="detail" color="secondaryText">
              {joinDetails(t(`common:roles.${role}`), displayName)}
            </Text>
          </Column>
        </Row>
        <Text variant="detail">{t('invitation.effect')}</Text>
        {children}
      </Column>
    </Card>
  );
}
