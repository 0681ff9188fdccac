import { useTranslation } from 'react-i18next';
import { showToast } from '../feedback/toastStore';
import { useDevice } from './deviceAdapters';

/** Opens a link in another app, with a toast when the phone has none for it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  return (url) => void openUrl(url).catch(() => showToast(t('cannotOpenLink'), 'error'));
}

export function createWhatsAppUrl(phone: string, text?: string): string {
  return `https://wa.me/${phone.replace(/\D/g, '')}${text ? `?text=${encodeURIComponent(text)}` : ''}`;
}
