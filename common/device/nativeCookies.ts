// This import throws in Expo Go, which lacks the native module. Inline requires do not defer a default import, so it
// has a file of its own, which is evaluated at the first call of `clearCookies`.
import CookieManager from '@preeternal/react-native-cookie-manager';

export async function clearCookies(): Promise<void> {
  await CookieManager.clearAllStores();
}
