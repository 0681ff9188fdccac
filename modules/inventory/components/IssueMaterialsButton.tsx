import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { invalidateAllQueries } from '@/common/api/queryClient';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { showToast } from '@/common/feedback/toastStore';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import type { PersonReference } from '@/modules/people';
import { BookInvoiceNotice } from './BookInvoiceNotice';
import { MaterialPickerSheet, type IssuableMaterial } from './MaterialPicker';

interface StudentProps {
  student: PersonReference;
}

export function IssueMaterialsSheet({ student, onClose }: StudentProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation('inventory');
  const [selection, setSelection] = useState<IssuableMaterial[]>([]);
  const issueMaterials = useApiMutation('post', '/students/{id}/materials', {
    onSuccess: ({ items }) => {
      onClose();
      showToast(t('issue.done', { count: items.length, name: student.fullName }));
    },
    // A colleague may have taken a selected copy, so the list is read again.
    onError: invalidateAllQueries,
  });

  const footer = (
    <>
      {issueMaterials.error && <Notice tone="error" message={getErrorMessage(issueMaterials.error)} />}
      <BookInvoiceNotice books={selection} />
      <Button
        label={selection.length === 0 ? t('issue.choose') : t('issue.submit', { count: selection.length })}
        disabled={selection.length === 0}
        needsConnection
        isLoading={issueMaterials.isPending}
        onPress={() =>
          issueMaterials.mutate({
            path: { id: student.id },
            body: {
              materialIds: selection.map(({ id }) => id),
              expectedMaterialAmounts: selection.map(({ issueCharge }) => issueCharge ?? '0'),
            },
          })
        }
      />
    </>
  );

  return (
    <MaterialPickerSheet
      title={t('issue.title')}
      subtitle={student.fullName}
      studentId={student.id}
      selection={selection}
      onChange={setSelection}
      footer={footer}
      emptyAction={{
        label: t('receive.title'),
        needsConnection: true,
        onPress: () => closeSheetThen(onClose, () => router.push('/inventory/receive')),
      }}
      onClose={onClose}
    />
  );
}

export function IssueMaterialsButton({ student }: StudentProps): ReactElement {
  const { t } = useTranslation('inventory');
  const sheet = useDisclosure();
  return (
    <>
      <Button
        label={t('issue.action')}
        variant="tonal"
        size="small"
        grows
        needsConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && <IssueMaterialsSheet student={student} onClose={sheet.close} />}
    </>
  );
}
