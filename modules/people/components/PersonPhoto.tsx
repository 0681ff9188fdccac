import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiImage } from '@/common/api/hooks/useApiImage';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Icon } from '@/common/components/content/Icon';
import { Touchable } from '@/common/components/controls/Touchable';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { createStyles, radii, shadows, spacing } from '@/common/theme';
import type { PhotoUpload } from '../hooks/usePhotoUpload';

/** The record's avatar, which opens the photo's actions. */
export function PersonPhoto({
  person,
  upload,
}: {
  person: Schemas['Person'];
  upload: PhotoUpload;
}): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const menu = useDisclosure();
  const photoUri = useApiImage('/people/{id}/photo', { path: { id: person.id } }, person.photoKey).data;
  const deletePhoto = useApiMutation('delete', '/people/{id}/photo', {
    onSuccess: () => showToast(t('photo.removed')),
    onError: showErrorToast,
  });
  const avatar = <Avatar name={person.fullName} size="large" photoUri={photoUri} />;
  if (person.anonymizedAt) return avatar;

  const title = t(person.photoKey ? 'photo.change' : 'photo.add');
  const actions: (SheetAction | false)[] = [
    {
      label: t('photo.take'),
      icon: 'camera-outline',
      needsConnection: true,
      onPress: () => upload.startFrom('camera'),
    },
    {
      label: t('photo.choose'),
      icon: 'images-outline',
      needsConnection: true,
      onPress: () => upload.startFrom('library'),
    },
    Boolean(person.photoKey) && {
      label: t('photo.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      needsConnection: true,
      onPress: () => deletePhoto.mutate({ path: { id: person.id } }),
    },
  ];

  return (
    <>
      <Touchable aria-label={title} disabled={upload.isPending} onPress={menu.open}>
        {avatar}
        <View style={styles.badge}>
          <Icon name="camera" size="sm" color="primary" />
        </View>
      </Touchable>
      {menu.isOpen && (
        <ActionSheet title={title} subtitle={person.fullName} actions={actions} onClose={menu.close} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
