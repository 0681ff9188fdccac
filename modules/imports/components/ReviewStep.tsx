import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useImportPreview } from '../useImportPreview';
import { ColumnsStep } from './ColumnsStep';
import { CommitFooter } from './CommitFooter';
import { RowsStep } from './RowsStep';

const steps = ['columns', 'rows'] as const;

interface ReviewStepProps {
  importId: string;
  onChangeFile(): void;
  onCommitted(summary: Schemas['ImportSummary']): void;
}

export function ReviewStep({ importId, onChangeFile, onCommitted }: ReviewStepProps): ReactElement {
  const { t } = useTranslation('imports');
  const [step, setStep] = useState<(typeof steps)[number]>('columns');
  const { previewQuery, updateImport, isUpdating } = useImportPreview(importId);
  const preview = previewQuery.data;
  const isReady =
    preview?.hasNameColumn && preview.questions.every(({ answer }) => answer !== null) && !isUpdating;

  const screenProps = {
    title: t('title'),
    subtitle: preview && joinDetails(preview.fileName, preview.sheetNames[preview.sheetIndex]),
    actions: <IconButton icon="folder-open-outline" label={t('file.change')} onPress={onChangeFile} />,
    toolbar: (
      <SegmentedControl
        options={steps.map((value) => ({ value, label: t(`steps.${value}`) }))}
        value={step}
        onChange={setStep}
      />
    ),
  };

  return preview && step === 'rows' ? (
    <Screen
      {...screenProps}
      footer={<CommitFooter preview={preview} disabled={!isReady} onCommitted={onCommitted} />}
    >
      <RowsStep preview={preview} onChange={updateImport} />
    </Screen>
  ) : (
    <ScrollScreen
      {...screenProps}
      footer={
        <Button
          label={t('columns.next')}
          disabled={!isReady}
          isLoading={isUpdating}
          onPress={() => setStep('rows')}
        />
      }
    >
      <QueryView query={previewQuery}>
        {(loadedPreview) => (
          <ColumnsStep preview={loadedPreview} isUpdating={isUpdating} onChange={updateImport} />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
