import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { Sheet } from '@/common/components/sheets/Sheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

type Candidate = Schemas['ImportRow']['candidates'][number];

interface MatchSheetProps {
  row: Schemas['ImportRow'];
  /** Receives a candidate's key, or "new". */
  onDecide(decision: string): void;
  onClose(): void;
}

export function MatchSheet({ row, onDecide, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { formatDate, formatPhone } = useFormatter();
  const isOnline = useIsOnline();

  function describePerson({ docId, birthDate, phone, email, guardianName }: Omit<Candidate, 'key'>): string {
    return joinDetails(
      docId,
      birthDate && formatDate(birthDate, 'short'),
      phone && formatPhone(phone),
      email,
      guardianName && t('rows.guardians', { count: 1, names: guardianName }),
    );
  }

  function saveDecision(decision: string): void {
    onClose();
    onDecide(decision);
  }

  const details = describePerson(row);
  const hint = details ? t('match.details', { details }) : t('match.nameOnly');
  return (
    <Sheet
      layout="rows"
      title={t('match.title', { name: row.fullName })}
      subtitle={isOnline ? hint : t('common:offline.readOnly')}
      onClose={onClose}
    >
      {row.candidates.map((candidate) => (
        <ListRow
          key={candidate.key}
          title={t('match.same', { name: candidate.fullName })}
          subtitle={joinDetails(
            candidate.rowNumber === null
              ? t('status.existing')
              : t('rows.number', { number: candidate.rowNumber }),
            describePerson(candidate),
          )}
          lineCount={4}
          leading={<IconTile icon="person-outline" />}
          trailing={null}
          disabled={!isOnline}
          onPress={() => saveDecision(candidate.key)}
        />
      ))}
      <ListRow
        title={t('match.different')}
        subtitle={t(`match.differentHint.${row.kind}`)}
        lineCount={2}
        leading={<IconTile icon="person-add-outline" />}
        trailing={null}
        disabled={!isOnline}
        onPress={() => saveDecision('new')}
      />
    </Sheet>
  );
}
