import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { showToast } from '@/common/feedback/toastStore';
import { formatDuration } from '@/common/format/duration';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { PreviewView } from '@/modules/finance';

function PackageEffect({ effect }: { effect: Schemas['HourPackageEffect'] }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatMoney } = useFormatter();
  return (
    <Column>
      <Card>
        <DetailRow label={t('effect.hours')} value={formatDuration(effect.minutes)} />
        <DetailRow label={t('effect.reduced')} value={formatMoney(effect.reducedAmount)} />
        <DetailRow label={t('effect.unpaid')} value={formatMoney(effect.unpaidAmount)} />
        <DetailRow label={t('effect.credit')} value={formatMoney(effect.creditAmount)} isTotal />
      </Card>
      {effect.cancelledLessonCount > 0 && (
        <Notice tone="warning" message={t('effect.lessons', { count: effect.cancelledLessonCount })} />
      )}
    </Column>
  );
}

interface EndPackageSheetProps {
  hourPackage: Schemas['HourPackage'];
  action: 'settlement' | 'void';
  onClose(): void;
}

/** Settles the unused hours, or undoes the sale, after showing the effect. */
export function EndPackageSheet({ hourPackage, action, onClose }: EndPackageSheetProps): ReactElement {
  const { t } = useTranslation('hourPackages');
  const path = { id: hourPackage.id };
  const preview = useApiPreview(`/hour-packages/{id}/${action}-preview`, { path });
  const settlePackage = useApiMutation('post', '/hour-packages/{id}/settlement', {
    onError: () => preview.query.refetch(),
  });
  const voidPackage = useApiMutation('post', '/hour-packages/{id}/void');
  const form = useAppForm({
    schema: z.object({}),
    defaultValues: {},
    async onSubmit() {
      if (action === 'void') await voidPackage.mutateAsync({ path });
      else
        await settlePackage.mutateAsync({
          path,
          body: { expectedAmount: preview.query.data?.reducedAmount },
        });
      showToast(t(`${action}.done`));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`${action}.title`)}
      subtitle={hourPackage.studentName}
      submitLabel={t(`${action}.submit`)}
      submitVariant={action === 'void' ? 'danger' : 'primary'}
      isSubmitDisabled={!preview.isCurrent}
      needsConnection
      onClose={onClose}
    >
      <Text color="secondaryText">{t(`${action}.message`)}</Text>
      <PreviewView preview={preview}>{(effect) => <PackageEffect effect={effect} />}</PreviewView>
    </FormSheet>
  );
}
