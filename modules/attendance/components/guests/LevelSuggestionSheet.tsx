import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { Chip } from '@/common/components/controls/Chip';
import { Row } from '@/common/components/layout/Layout';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireText } from '@/common/forms/validation';
import { useSession } from '@/common/session/useSession';
import { enqueueLessonNotes } from '../../offline/outboxActions';

const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];
const suggestionSchema = z.object({ level: allowBlank(requireText(60)) });

interface LevelSuggestionSheetProps {
  roster: Schemas['Roster'];
  guest: Schemas['RosterGuest'];
  onClose(): void;
}

export function LevelSuggestionSheet({ roster, guest, onClose }: LevelSuggestionSheetProps): ReactElement {
  const { t } = useTranslation(['trials', 'attendance']);
  const { user } = useSession();
  const { guestId, fullName } = guest;
  const form = useAppForm({
    schema: suggestionSchema,
    defaultValues: { level: guest.suggestedLevel ?? '' },
    async onSubmit({ level }) {
      await enqueueLessonNotes(user, roster, { suggestedLevels: [{ guestId, fullName, level }] }).catch(() =>
        showToast(t('attendance:storageFailed'), 'error'),
      );
      onClose();
    },
  });
  const selectedLevel = useWatch({ control: form.control, name: 'level' });

  return (
    <FormSheet form={form} title={t('suggestion.action')} subtitle={fullName} onClose={onClose}>
      <Row gap="sm" wraps>
        {[...new Set([...CEFR_LEVELS, roster.level])].map((level) => (
          <Chip
            key={level}
            label={level}
            isSelected={level === selectedLevel}
            onPress={() =>
              form.setValue('level', level === selectedLevel ? '' : level, { shouldDirty: true })
            }
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="level"
        label={t('learners.levelLabel')}
        hint={t('suggestion.hint')}
        kind="name"
      />
    </FormSheet>
  );
}
