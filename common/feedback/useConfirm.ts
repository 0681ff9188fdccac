import { useTranslation } from 'react-i18next';
import { useDevice, type Confirmation } from '../device/deviceAdapters';

type ConfirmationRequest = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that asks in the platform's dialog and resolves to the user's answer. */
export function useConfirm(): (request: ConfirmationRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useDevice();
  return (request) => confirm({ cancelLabel: t('cancel'), ...request });
}
