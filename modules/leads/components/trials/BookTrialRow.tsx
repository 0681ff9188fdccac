import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useBookTrial } from '../../hooks/useBookTrial';
import { LeadPickerSheet } from '../LeadPickerSheet';
import { LearnerPickerSheet } from './LearnerPickerSheet';

/** Books a trial into the lesson: asks for the lead, then for its learner. */
export function BookTrialRow({ lessonId }: { lessonId: string }): ReactElement {
  const { t } = useTranslation(['trials', 'common']);
  const isOnline = useIsOnline();
  const bookTrial = useBookTrial();
  const leadPicker = useDisclosure();
  const [leadId, setLeadId] = useState<string | null>(null);

  return (
    <>
      <ListRow
        leading={<IconTile icon="person-add-outline" tone="info" />}
        title={t('book')}
        subtitle={isOnline ? t('bookHint') : t('common:offline.readOnly')}
        lineCount={2}
        disabled={!isOnline}
        onPress={leadPicker.open}
      />
      {leadPicker.isOpen && (
        <LeadPickerSheet
          title={t('book')}
          onSelect={(id) => closeSheetThen(leadPicker.close, () => setLeadId(id))}
          onClose={leadPicker.close}
        />
      )}
      {leadId ? (
        <LearnerPickerSheet
          leadId={leadId}
          onSelect={(learner) => {
            setLeadId(null);
            bookTrial(lessonId, { leadId, learnerId: learner.id });
          }}
          onClose={() => setLeadId(null)}
        />
      ) : null}
    </>
  );
}
