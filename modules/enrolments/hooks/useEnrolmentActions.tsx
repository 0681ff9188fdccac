import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { AgreedTermsSheet } from '../components/AgreedTermsSheet';
import { StartDateSheet } from '../components/changes/StartDateSheet';
import { TransferSheet } from '../components/changes/TransferSheet';
import { UndoSheet } from '../components/changes/UndoSheet';
import { PauseSheet } from '../pauses/PauseSheet';
import { useDescribePause } from '../pauses/useDescribePause';

type Enrolment = Schemas['Enrolment'];

interface OpenSheet {
  name: 'menu' | 'terms' | 'transfer' | 'startDate' | 'undoChange' | 'undoEnrolment' | 'pause';
  enrolment: Enrolment;
  pause?: Schemas['Pause'];
}

interface EnrolmentActions {
  openActions(enrolment: Enrolment): void;
  /** Render it once in the screen. */
  sheet: ReactNode;
}

/** The menu of an active enrolment, and the sheets that it opens. */
export function useEnrolmentActions(): EnrolmentActions {
  const { t } = useTranslation(['enrolments', 'enrolmentChanges', 'pauses', 'billing']);
  const describePause = useDescribePause();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function listActions(enrolment: Enrolment): (SheetAction | false)[] {
    const { id, pauses, scheduledChange, transferredFromClassName } = enrolment;
    return [
      enrolment.terms !== null && {
        label: t('billing:terms.title'),
        icon: 'document-text-outline',
        onPress: () => setOpenSheet({ name: 'terms', enrolment }),
      },
      scheduledChange !== null && {
        label: t(`enrolmentChanges:undo.${scheduledChange}.title`),
        icon: 'arrow-undo-outline',
        onPress: () => setOpenSheet({ name: 'undoChange', enrolment }),
      },
      ...pauses.map((pause): SheetAction => ({
        label: t(pause.endDate ? 'pauses:change' : 'pauses:end'),
        description: describePause(pause),
        icon: pause.endDate ? 'create-outline' : 'play-outline',
        onPress: () => setOpenSheet({ name: 'pause', enrolment, pause }),
      })),
      pauses.every((pause) => pause.endDate) && {
        label: t('pauses:title'),
        icon: 'pause-outline',
        onPress: () => setOpenSheet({ name: 'pause', enrolment }),
      },
      scheduledChange === null && {
        label: t('enrolmentChanges:transfer.title'),
        icon: 'swap-horizontal-outline',
        onPress: () => setOpenSheet({ name: 'transfer', enrolment }),
      },
      {
        label: t(
          scheduledChange === 'leaving'
            ? 'enrolmentChanges:leaving.change'
            : 'enrolmentChanges:leaving.action',
        ),
        icon: 'exit-outline',
        onPress: () => router.push(`/enrolments/${id}/leave`),
      },
      scheduledChange === null && {
        label: t('startDate.title'),
        icon: 'calendar-outline',
        onPress: () => setOpenSheet({ name: 'startDate', enrolment }),
      },
      transferredFromClassName === null && {
        label: t('enrolmentChanges:undo.enrolment.title'),
        description: t('enrolmentChanges:undo.enrolment.description'),
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => setOpenSheet({ name: 'undoEnrolment', enrolment }),
      },
    ];
  }

  function renderSheet({ name, enrolment, pause }: OpenSheet): ReactNode {
    const { studentName, className, scheduledChange, terms } = enrolment;
    const sheetProps = { enrolment, onClose: closeSheet };
    if (name === 'terms' && terms) return <AgreedTermsSheet {...sheetProps} terms={terms} />;
    if (name === 'pause') return <PauseSheet {...sheetProps} pause={pause} />;
    if (name === 'transfer') return <TransferSheet {...sheetProps} />;
    if (name === 'startDate') return <StartDateSheet {...sheetProps} />;
    if (name === 'undoChange' && scheduledChange)
      return <UndoSheet {...sheetProps} subject={scheduledChange} />;
    if (name === 'undoEnrolment') return <UndoSheet {...sheetProps} subject="enrolment" />;
    return (
      <ActionSheet
        title={studentName}
        subtitle={className}
        actions={listActions(enrolment)}
        onClose={closeSheet}
      />
    );
  }

  return {
    openActions: (enrolment) => setOpenSheet({ name: 'menu', enrolment }),
    sheet: openSheet && renderSheet(openSheet),
  };
}
