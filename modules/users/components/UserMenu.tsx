import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { useSession } from '@/common/session/useSession';
import { ChangeEmailSheet } from './ChangeEmailSheet';
import { RenameSheet } from './RenameSheet';
import { ResetLinkSheet } from './ResetLinkSheet';
import { getUserStatus } from './UserRow';

/** The changes that the signed-in user may make to an account. */
export function UserMenu({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation('users');
  const openRecord = useOpenRecord();
  const isOwnAccount = useSession().user.id === user.id;
  const renameSheet = useDisclosure();
  const emailSheet = useDisclosure();
  const resetLinkSheet = useDisclosure();
  const { personId, guardianId, unitId, isLowerRank, hasPassword } = user;

  return (
    <>
      <RowGroup>
        {personId ? (
          <ListRow
            title={t('openPerson')}
            leading={<IconTile icon="person-outline" />}
            onPress={() => openRecord({ entity: 'person', entityId: personId, unitId })}
          />
        ) : null}
        {!personId && !guardianId && (
          <ListRow
            title={t('rename')}
            leading={<IconTile icon="create-outline" />}
            onPress={renameSheet.open}
          />
        )}
        {hasPassword && (isLowerRank || isOwnAccount) && (
          <ListRow
            title={t('email.title')}
            leading={<IconTile icon="mail-outline" />}
            onPress={emailSheet.open}
          />
        )}
        {isLowerRank && getUserStatus(user) === 'active' && (
          <ListRow
            title={t('resetLink.title')}
            leading={<IconTile icon="key-outline" />}
            onPress={resetLinkSheet.open}
          />
        )}
      </RowGroup>
      {renameSheet.isOpen && <RenameSheet user={user} onClose={renameSheet.close} />}
      {emailSheet.isOpen && <ChangeEmailSheet user={user} onClose={emailSheet.close} />}
      {resetLinkSheet.isOpen && <ResetLinkSheet user={user} onClose={resetLinkSheet.close} />}
    </>
  );
}
