import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { StateMessage } from '@/common/feedback/StateMessage';
import { FileStep } from '../components/FileStep';
import { ImportTotals } from '../components/ImportTotals';
import { ReviewStep } from '../components/ReviewStep';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const [importId, setImportId] = useState<string>();
  const [result, setResult] = useState<Schemas['ImportSummary']>();

  function startNextImport(): void {
    setImportId(undefined);
    setResult(undefined);
  }

  if (!importId) return <FileStep onUploaded={setImportId} />;
  if (!result) {
    return (
      <ReviewStep importId={importId} onChangeFile={() => setImportId(undefined)} onCommitted={setResult} />
    );
  }
  const hasSkippedRows = result.skippedCount + result.openChangeCount > 0;
  return (
    <ScrollScreen
      title={t('title')}
      footer={
        <>
          <Button label={t('common:done')} onPress={goBack} />
          <Button label={t('result.importMore')} variant="text" size="small" onPress={startNextImport} />
        </>
      }
    >
      <StateMessage
        illustration={<IconTile icon="checkmark" tone="success" size="large" />}
        title={t('result.title')}
        message={t(hasSkippedRows ? 'result.skipped' : 'result.complete')}
      />
      <ImportTotals summary={result} />
    </ScrollScreen>
  );
}
