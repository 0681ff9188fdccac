import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/common/components/content/Avatar';
import { Button } from '@/common/components/controls/Button';
import { ListRow } from '@/common/components/lists/ListRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { FormStatus } from '@/common/forms/useAppForm';
import type { Candidate, DuplicateCheck } from '../hooks/useDuplicateCheck';

interface DuplicateSheetProps {
  check: DuplicateCheck;
  /** Submitted again with the user's decision. */
  form: FormStatus;
  /** The form continues with a match of this kind. Without it, a match is opened. */
  usableKind?: Candidate['kind'];
}

export function DuplicateSheet({ check, form, usableKind }: DuplicateSheetProps): ReactElement | null {
  const { t } = useTranslation(['merge', 'leads']);
  const { formatDate, formatPhone } = useFormatter();
  const { candidates, closeSheet } = check;
  if (!candidates) return null;

  function submitDecision(decision: Candidate | 'create'): void {
    closeSheetThen(() => closeSheet(decision), form.submit);
  }

  function describeCandidate(candidate: Candidate): string {
    const phone = candidate.phone && formatPhone(candidate.phone);
    if (candidate.kind === 'lead') return joinDetails(t(`leads:stages.${candidate.stage}`), phone);
    return joinDetails(
      t(`duplicate.kinds.${candidate.kind}`),
      candidate.archivedAt && t('duplicate.archived'),
      candidate.birthDate && formatDate(candidate.birthDate),
      candidate.docId,
      phone,
    );
  }

  return (
    <Sheet
      layout="rows"
      title={t(candidates[0]?.kind === 'lead' ? 'duplicate.leadTitle' : 'duplicate.personTitle')}
      subtitle={t(usableKind ? 'duplicate.useHint' : 'duplicate.openHint')}
      onClose={() => closeSheet()}
      footer={
        <Button label={t('duplicate.create')} variant="tonal" onPress={() => submitDecision('create')} />
      }
    >
      {candidates.map((candidate) => (
        <ListRow
          key={candidate.id}
          title={candidate.name}
          subtitle={describeCandidate(candidate)}
          lineCount={3}
          leading={<Avatar name={candidate.name} />}
          onPress={!usableKind || usableKind === candidate.kind ? () => submitDecision(candidate) : undefined}
        />
      ))}
    </Sheet>
  );
}
