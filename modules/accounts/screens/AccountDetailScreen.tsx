import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiQuery } from '@/common/api/useApiQuery';
import { Avatar } from '@/common/components/Avatar';
import { Card } from '@/common/components/Card';
import { DetailRow } from '@/common/components/DetailRow';
import { Column, Row } from '@/common/components/Layout';
import { ScrollScreen } from '@/common/components/Screen';
import { Text } from '@/common/components/Text';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { formatEmail } from '@/common/format/text';
import { AccountActions } from '../components/AccountActions';
import { AccountMenu } from '../components/AccountMenu';
import { AccountBadge, getAccountStatus } from '../components/AccountRow';

function AccountSummary({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const status = getAccountStatus(user);
  return (
    <>
      <Row>
        <Avatar name={user.displayName} size="large" />
        <Column gap="xs" align="flex-start" grows>
          <Text variant="headline" role="heading">
            {user.displayName}
          </Text>
          <AccountBadge user={user} />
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
      <AccountMenu user={user} />
    </>
  );
}

export function AccountDetailScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const userQuery = useApiQuery('/users/{id}', { path: { id } });

  return (
    <ScrollScreen
      title={t('account')}
      footer={hasContent(userQuery) && <AccountActions user={userQuery.data} />}
    >
      <QueryView query={userQuery} skeleton={['heading', 'card', 3]}>
        {(user) => <AccountSummary user={user} />}
      </QueryView>
    </ScrollScreen>
  );
}
