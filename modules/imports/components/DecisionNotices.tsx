import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import type { ButtonProps } from '@/common/components/controls/Button';
import type { ImportUpdate } from '../useImportPreview';

interface DecisionNoticesProps {
  preview: Schemas['ImportPreview'];
  onChange(update: ImportUpdate): void;
}

/** What staff have yet to decide, with the actions that decide many rows at once. */
export function DecisionNotices({
  preview: { summary, acceptChanges },
  onChange,
}: DecisionNoticesProps): ReactElement {
  const { t } = useTranslation('imports');
  const createAction = (label: string, update: ImportUpdate): ButtonProps => ({
    label,
    needsConnection: true,
    onPress: () => onChange(update),
  });
  const matchAll = createAction(t('match.acceptAll', { count: summary.nameMatchCount }), {
    acceptNameMatches: true,
  });
  return (
    <>
      {summary.openMatchCount > 0 && (
        <Notice
          tone="warning"
          message={t('match.notice', { count: summary.openMatchCount })}
          action={summary.nameMatchCount > 1 ? matchAll : undefined}
        />
      )}
      {summary.openGuardianCount > 0 && (
        <Notice tone="warning" message={t('match.guardianNotice', { count: summary.openGuardianCount })} />
      )}
      {summary.openChangeCount > 0 && (
        <Notice
          icon="swap-horizontal-outline"
          message={t('changes.notice', { count: summary.openChangeCount })}
          action={acceptChanges ? undefined : createAction(t('changes.acceptAll'), { acceptChanges: true })}
        />
      )}
      {acceptChanges && summary.updatedCount > 0 && (
        <Notice
          tone="success"
          message={t('changes.accepted', { count: summary.updatedCount })}
          action={createAction(t('changes.undo'), { acceptChanges: false })}
        />
      )}
    </>
  );
}
