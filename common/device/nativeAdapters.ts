import * as SecureStore from 'expo-secure-store';
import { Alert, Appearance, Linking, Share } from 'react-native';
import type { Confirmation, DeviceAdapters } from './deviceAdapters';
import { NativeDatePicker } from './NativeDatePicker';
import { deleteSharedFiles, pickFile, shareFile, shareHtmlAsPdf, shareRemoteFile } from './nativeFiles';
import { NativePdfView } from './NativePdfView';
import { pickPhoto } from './nativePhotos';
import { fileCache, queuedFiles } from './nativeStoredFiles';
import { NativeWebContent } from './NativeWebContent';
import { clearWebSession } from './nativeWebSession';

// The session stays out of backups, and a token refresh can save it after the screen has locked.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const nativeAdapters: DeviceAdapters = {
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, keychainOptions),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
  confirm: showConfirmation,
  DatePicker: NativeDatePicker,
  WebContent: NativeWebContent,
  clearWebSession,
  PdfView: NativePdfView,
  queuedFiles,
  fileCache,
  pickFile,
  pickPhoto,
  openAppSettings: () => Linking.openSettings(),
  shareFile,
  shareRemoteFile,
  shareHtmlAsPdf,
  shareText: async (message) => {
    await Share.share({ message });
  },
  deleteSharedFiles,
  openUrl: (url) => Linking.openURL(url),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
