import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../api/connectivity';
import { Notice } from '../components/content/Notice';
import { Button, type ButtonProps } from '../components/controls/Button';
import { ScrollScreen, type ScreenProps } from '../components/layout/Screen';
import { Sheet, type SheetProps } from '../components/sheets/Sheet';
import { FocusOrder } from './FocusOrder';
import type { FormStatus } from './useAppForm';
import { useConfirmDiscard, useDiscardGuard } from './useDiscardGuard';

interface SubmitProps {
  form: FormStatus;
  /** Defaults to "Save". */
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  isSubmitDisabled?: boolean;
  /** Disables the submit button while offline, and says why. */
  needsConnection?: boolean;
}

interface FormFooterProps extends SubmitProps {
  /** The screen's banner already says why the button is disabled. */
  hasOfflineBanner?: boolean;
}

/** The submit button, under the reason that the last submission failed. */
export function FormFooter({
  form,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  needsConnection,
  hasOfflineBanner,
}: FormFooterProps): ReactElement {
  const { t } = useTranslation();
  const isBlockedOffline = !useIsOnline() && needsConnection;
  return (
    <>
      {isBlockedOffline && !hasOfflineBanner && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('offline.readOnly')} />
      )}
      {!isBlockedOffline && form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : null}
      <Button
        label={submitLabel ?? t('save')}
        variant={submitVariant}
        isLoading={form.isSubmitting}
        disabled={isSubmitDisabled}
        needsConnection={needsConnection}
        onPress={form.submit}
      />
    </>
  );
}

export function FormScreen({
  children,
  ...props
}: SubmitProps & Omit<ScreenProps, 'footer' | 'isModal'>): ReactElement {
  const { title, subtitle, actions, toolbar, offlineMessage, ...submitProps } = props;
  useDiscardGuard(props.form.hasUnsavedChanges);
  return (
    <ScrollScreen
      isModal
      {...{ title, subtitle, actions, toolbar, offlineMessage }}
      isReadOnlyOffline={props.needsConnection}
      footer={<FormFooter hasOfflineBanner {...submitProps} />}
    >
      <FocusOrder>{children}</FocusOrder>
    </ScrollScreen>
  );
}

export function FormSheet({
  title,
  subtitle,
  onClose,
  children,
  ...submitProps
}: SubmitProps & Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'>): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      confirmClose={submitProps.form.hasUnsavedChanges ? confirmDiscard : undefined}
      footer={<FormFooter {...submitProps} />}
    >
      <FocusOrder>{children}</FocusOrder>
    </Sheet>
  );
}
