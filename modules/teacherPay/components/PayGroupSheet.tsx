import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { formatDuration } from '@/common/format/duration';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePayLabels } from '../hooks/usePayLabels';
import type { QuerySubject } from './PayQuerySheets';

interface PayGroupSheetProps {
  payMonth: Schemas['PayMonth'];
  group: Schemas['PayGroup'];
  onQuery(subject: QuerySubject): void;
  onClose(): void;
}

/** The lines of one group: its lessons, or its one extra. */
export function PayGroupSheet({ payMonth, group, onQuery, onClose }: PayGroupSheetProps): ReactElement {
  const { t } = useTranslation(['teacherPay', 'common']);
  const { formatDate, formatMoney } = useFormatter();
  const { formatMonth, getGroupTitle, getGroupDetail } = usePayLabels();
  const confirm = useConfirm();
  const deleteExtra = useApiMutation('delete', '/pay-extras/{id}', {
    onSuccess() {
      showToast(t('extra.deleted'));
      onClose();
    },
    onError: (error) => showErrorToast(error),
  });
  const title = getGroupTitle(group);
  const extraId = group.allowedActions.includes('delete') && group.lines[0]?.sourceId;

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('extra.deleteQuestion', { description: title }),
      message: t(payMonth.statementId ? 'extra.deleteApprovedEffect' : 'extra.deleteEffect'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteExtra.mutate({ path: { id } });
  }

  function renderLine({ sourceId, date, description, minutes, amount }: Schemas['PayLine']): ReactElement {
    const lineTitle = minutes === null ? formatMonth(date.slice(0, 7)) : formatDate(date, 'weekday');
    const subject = { lineDescription: description ?? title, lineDate: minutes === null ? null : date };
    return (
      <ListRow
        key={`${sourceId} ${date}`}
        title={lineTitle}
        subtitle={joinDetails(
          description !== title && description,
          minutes !== null && formatDuration(minutes),
        )}
        lineCount={2}
        trailing={<RowValue value={formatMoney(amount)} />}
        action={
          payMonth.allowedActions.includes('query') && (
            <IconButton
              icon="help-circle-outline"
              label={t('query.askAbout', { subject: lineTitle })}
              onPress={() => closeSheetThen(onClose, () => onQuery(subject))}
            />
          )
        }
      />
    );
  }

  return (
    <Sheet
      layout="rows"
      title={title}
      subtitle={getGroupDetail(group, payMonth.month)}
      onClose={onClose}
      footer={
        extraId && (
          <Button
            label={t('common:delete')}
            icon="trash-outline"
            variant="danger"
            needsConnection
            isLoading={deleteExtra.isPending}
            onPress={() => confirmDeletion(extraId)}
          />
        )
      }
    >
      {group.lines.map(renderLine)}
    </Sheet>
  );
}
