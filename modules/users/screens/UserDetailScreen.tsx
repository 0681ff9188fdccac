import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { formatEmail } from '@/common/format/text';
import { PendingEmailNotice } from '../components/PendingEmailNotice';
import { UserActions } from '../components/UserActions';
import { UserMenu } from '../components/UserMenu';
import { UserBadge, getUserStatus } from '../components/UserRow';

function UserSummary({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation(['users', 'common']);
  const status = getUserStatus(user);
  return (
    <>
      <Row>
        <Avatar name={user.displayName} size="large" />
        <Column gap="xs" align="flex-start" grows>
          <Text variant="headline" role="heading">
            {user.displayName}
          </Text>
          <UserBadge user={user} />
        </Column>
      </Row>
      <Text variant="detail" color="secondaryText">
        {t(status === 'active' ? `access.${user.role}` : `statusHint.${status}`)}
      </Text>
      <Card>
        <DetailRow label={t('fields.email')} value={formatEmail(user.email)} />
        <DetailRow label={t('fields.role')} value={t(`common:roles.${user.role}`)} />
        <DetailRow label={t('fields.school')} value={user.unitName} />
      </Card>
      <PendingEmailNotice user={user} />
      <UserMenu user={user} />
    </>
  );
}

export function UserDetailScreen(): ReactElement {
  const { t } = useTranslation('users');
  const { id } = useLocalSearchParams<{ id: string }>();
  const userQuery = useApiQuery('/users/{id}', { path: { id } });

  return (
    <ScrollScreen
      title={t('account')}
      footer={hasContent(userQuery) && <UserActions user={userQuery.data} />}
    >
      <QueryView query={userQuery} skeleton={['heading', 'card', 3]}>
        {(user) => <UserSummary user={user} />}
      </QueryView>
    </ScrollScreen>
  );
}
