import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { ResetTwoFactorSheet } from '@/modules/security';
import { ChangeEmailSheet } from './ChangeEmailSheet';
import { RenameSheet } from './RenameSheet';
import { ResetLinkSheet } from './ResetLinkSheet';

/** The changes that the signed-in user may make to an account. */
export function UserMenu({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation(['users', 'errors', 'security']);
  const openRecord = useOpenRecord();
  const renameSheet = useDisclosure();
  const emailSheet = useDisclosure();
  const twoFactorSheet = useDisclosure();
  const resetLinkSheet = useDisclosure();
  const { personId, unitId, allowedActions } = user;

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
        {allowedActions.includes('rename') && (
          <ListRow
            title={t('rename')}
            leading={<IconTile icon="create-outline" />}
            onPress={renameSheet.open}
          />
        )}
        {allowedActions.includes('change_email') && (
          <ListRow
            title={t('email.title')}
            leading={<IconTile icon="mail-outline" />}
            onPress={emailSheet.open}
          />
        )}
        {allowedActions.includes('create_reset_link') && (
          <ListRow
            title={t('resetLink.title')}
            leading={<IconTile icon="key-outline" />}
            onPress={resetLinkSheet.open}
          />
        )}
        {allowedActions.includes('reset_two_factor') && (
          <ListRow
            title={t('security:reset.title')}
            leading={<IconTile icon="shield-outline" />}
            onPress={twoFactorSheet.open}
          />
        )}
      </RowGroup>
      {user.isLowerRank && user.isManagedElsewhere && (
        <Notice icon="key-outline" message={t('errors:login_managed_elsewhere')} />
      )}
      {twoFactorSheet.isOpen && <ResetTwoFactorSheet user={user} onClose={twoFactorSheet.close} />}
      {renameSheet.isOpen && <RenameSheet user={user} onClose={renameSheet.close} />}
      {emailSheet.isOpen && <ChangeEmailSheet user={user} onClose={emailSheet.close} />}
      {resetLinkSheet.isOpen && <ResetLinkSheet user={user} onClose={resetLinkSheet.close} />}
    </>
  );
}
