import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileUpload } from '../api/hooks/useFileUpload';
import { Notice } from '../components/content/Notice';
import { ProgressBar } from '../components/content/ProgressBar';
import { Text } from '../components/content/Text';
import { Card } from '../components/layout/Card';
import { Row } from '../components/layout/Layout';
import { getErrorMessage } from './getErrorMessage';

/** The progress of an upload, or why it failed. A failure stays until it is closed, as it says what to fix. */
export function UploadStatus({ upload }: { upload: FileUpload }): ReactElement | null {
  const { t } = useTranslation();
  const { error, isPending, fileName, fraction, reset } = upload;
  if (error) {
    return (
      <Notice tone="error" message={getErrorMessage(error)} action={{ label: t('close'), onPress: reset }} />
    );
  }
  if (!isPending) return null;
  return (
    <Card>
      <Row justify="space-between" aria-live="polite">
        <Text variant="row" numberOfLines={1} shrinks>
          {fileName}
        </Text>
        <Text variant="secondary" color="secondaryText" isTabular>
          {fraction < 1 ? t('upload.sending', { percent: Math.round(fraction * 100) }) : t('upload.checking')}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} />
    </Card>
  );
}
