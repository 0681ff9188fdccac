import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { Row } from '@/common/components/layout/Layout';
import { AttachmentSheet } from '@/common/components/sheets/AttachmentSheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { DeskAcceptanceSheet } from '../acceptance/DeskAcceptanceSheet';
import { RemindButton } from '../acceptance/RemindButton';
import { ReissueButton } from '../ReissueButton';

interface SigningActionsProps {
  document: Schemas['Document'];
  copyUpload: FileUpload;
}

/** Staff's footer of a contract or certificate. */
export function SigningActions({ document, copyUpload }: SigningActionsProps): ReactElement {
  const { t } = useTranslation('documents');
  const deskSheet = useDisclosure();
  const sourceSheet = useDisclosure();
  const { id, kind, contract, allowedActions } = document;
  const isAcceptable = allowedActions.includes('acceptAtDesk');
  return (
    <>
      {isAcceptable && <Button label={t('acceptance.atDesk')} needsConnection onPress={deskSheet.open} />}
      <Row gap="sm" align="stretch" wraps>
        <RemindButton document={document} label={t('request.send')} grows />
        <Button
          label={t('copies.attach')}
          icon={isAcceptable ? undefined : 'attach-outline'}
          variant="tonal"
          size={isAcceptable ? 'small' : 'regular'}
          grows
          needsConnection
          isLoading={copyUpload.isPending}
          onPress={sourceSheet.open}
        />
      </Row>
      {kind === 'certificate' && <ReissueButton id={id} />}
      {deskSheet.isOpen && contract && (
        <DeskAcceptanceSheet id={id} contract={contract} onClose={deskSheet.close} />
      )}
      {sourceSheet.isOpen && (
        <AttachmentSheet
          title={t('copies.attach')}
          subtitle={contract && !contract.acceptance ? t('copies.acceptsHint') : undefined}
          kinds={['image', 'pdf']}
          onPick={copyUpload.sendFile}
          onClose={sourceSheet.close}
        />
      )}
    </>
  );
}
