import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { useCancelMakeUp } from '@/modules/absences';
import { useTrialActions } from '@/modules/leads';
import type { RosterActions } from '../../hooks/useRosterActions';
import { GuestRow } from './GuestRow';
import { MakeUpGuestRow } from './MakeUpGuestRow';
import { LevelSuggestionSheet } from './LevelSuggestionSheet';

type Guest = Schemas['RosterGuest'];

interface RosterGuestsProps {
  roster: Schemas['Roster'];
  isReadOnly: boolean;
  onSelect: RosterActions['selectMark'];
}

export function RosterGuests({ roster, isReadOnly, onSelect }: RosterGuestsProps): ReactElement {
  const { t } = useTranslation('trials');
  const trialActions = useTrialActions();
  const cancelMakeUp = useCancelMakeUp();
  const [menuGuest, setMenuGuest] = useState<Guest | null>(null);
  const [assessedGuest, setAssessedGuest] = useState<Guest | null>(null);

  function listActions(guest: Guest): (SheetAction | false)[] {
    return [
      {
        label: t('openLead'),
        icon: 'chatbubbles-outline',
        onPress: () => router.push(`/leads/${guest.leadId}`),
      },
      ...trialActions.listActions({ ...guest, id: guest.guestId, name: guest.fullName, lessonId: roster.id }),
    ];
  }

  return (
    <Section title={t('guests')}>
      <RowGroup>
        {roster.guests.map((guest) =>
          guest.kind === 'make_up' ? (
            <MakeUpGuestRow
              key={guest.guestId}
              guest={guest}
              isReadOnly={isReadOnly}
              onSelectMark={(mark) => onSelect(guest, mark)}
              onCancel={() => cancelMakeUp(guest.guestId, guest.fullName)}
            />
          ) : (
            <GuestRow
              key={guest.guestId}
              guest={guest}
              isReadOnly={isReadOnly}
              onSelectMark={(mark) => onSelect(guest, mark)}
              onSuggestLevel={() => setAssessedGuest(guest)}
              onOpenMenu={guest.leadId ? () => setMenuGuest(guest) : undefined}
            />
          ),
        )}
      </RowGroup>
      {menuGuest && (
        <ActionSheet
          title={menuGuest.fullName}
          subtitle={t('trialLesson')}
          actions={listActions(menuGuest)}
          onClose={() => setMenuGuest(null)}
        />
      )}
      {assessedGuest && (
        <LevelSuggestionSheet roster={roster} guest={assessedGuest} onClose={() => setAssessedGuest(null)} />
      )}
      {trialActions.sheet}
    </Section>
  );
}
