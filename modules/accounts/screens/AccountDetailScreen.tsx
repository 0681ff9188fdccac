import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiQuery } from '@/common/api/useApiQuery';
import { Avatar } from '@/common/components/Avatar';
import { Card, RowGroup } from '@/common/components/Card';
import { DetailRow } from '@/common/components/DetailRow';
import { IconButton } from '@/common/components/IconButton';
import { IconTile } from '@/common/components/IconTile';
import { Column, Row } from '@/common/components/Layout';
import { ListRow } from '@/common/components/ListRow';
import { ScrollScreen } from '@/common/components/Screen';
import { Text } from '@/common/components/Text';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useOpenRecord } from '@/modules/navigation/useOpenRecord';
import { AccountActions } from '../components/AccountActions';
import { AccountBadge, getAccountStatus } from '../components/AccountRow';
import { RenameSheet } from '../components/RenameSheet';

function AccountSummary({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const openRecord = useOpenRecord();
  const { personId, unitId } = user;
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
        {t(
          getAccountStatus(user) === 'active'
            ? `access.${user.role}`
            : `statusHint.${user.active ? 'invited' : 'disabled'}`,
        )}
      </Text>
      <Card>
        <DetailRow label={t('fields.email')} value={user.email} />
        <DetailRow label={t('fields.role')} value={t(`common:roles.${user.role}`)} />
        <DetailRow label={t('fields.school')} value={user.unitName} />
      </Card>
      {personId ? (
        <RowGroup>
          <ListRow
            title={t('openPerson')}
            leading={<IconTile icon="person-outline" />}
            onPress={() => openRecord({ entity: 'person', entityId: personId, unitId })}
          />
        </RowGroup>
      ) : null}
    </>
  );
}

export function AccountDetailScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const userQuery = useApiQuery('/users/{id}', { path: { id } });
  const renameSheet = useDisclosure();
  const isLoaded = hasContent(userQuery);

  return (
    <ScrollScreen
      title={t('account')}
      actions={
        isLoaded && <IconButton icon="create-outline" label={t('rename')} onPress={renameSheet.open} />
      }
      footer={isLoaded && <AccountActions user={userQuery.data} />}
    >
      <QueryView query={userQuery} skeleton={[1, 'card']}>
        {(user) => (
          <>
            <AccountSummary user={user} />
            {renameSheet.isOpen && <RenameSheet user={user} onClose={renameSheet.close} />}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
