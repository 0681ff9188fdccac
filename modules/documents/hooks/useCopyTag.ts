import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { formatTag } from '../mergeTags';

export function useCopyTag(): (tag: string) => void {
  const { t } = useTranslation('documents');
  return (tag) => {
    const text = formatTag(tag);
    setStringAsync(text).then(() => showToast(t('tags.copied', { tag: text })), showErrorToast);
  };
}
