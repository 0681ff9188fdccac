import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { FilterChips } from '@/common/components/controls/Chip';
import { PagedList } from '@/common/components/lists/PagedList';
import { Sheet } from '@/common/components/sheets/Sheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { spacing } from '@/common/theme';
import { GuestLessonRow } from '@/modules/classes';
import { useStudentLabel } from '../hooks/useStudentLabel';

interface MakeUpLessonSheetProps {
  absence: Schemas['Absence'];
  onSelect(lessonId: string): void;
  onClose(): void;
}

export function MakeUpLessonSheet({ absence, onSelect, onClose }: MakeUpLessonSheetProps): ReactElement {
  const { t } = useTranslation('absences');
  const { formatDate, formatRelativeDate } = useFormatter();
  const studentLabel = useStudentLabel()(absence);
  const isStaff = usePermissions().hasPermission('makeUps.grant');
  const [anyClass, setAnyClass] = useState<'true' | 'false'>('false');
  const lessons = useApiList('/students/{id}/make-up-lessons', {
    path: { id: absence.studentId },
    query: { missedLessonId: absence.lessonId, anyClass },
  });

  function selectLesson(lessonId: string): void {
    onClose();
    onSelect(lessonId);
  }

  return (
    <Sheet
      layout="list"
      title={t('booking.title')}
      subtitle={joinDetails(studentLabel, absence.className, formatDate(absence.date))}
      onClose={onClose}
    >
      {isStaff && (
        <View style={styles.filters}>
          <FilterChips<typeof anyClass>
            options={[
              { value: 'false', label: t('booking.equivalentClasses') },
              { value: 'true', label: t('booking.allClasses') },
            ]}
            value={anyClass}
            onChange={setAnyClass}
          />
        </View>
      )}
      <PagedList
        list={lessons}
        getKey={(lesson) => lesson.id}
        getGroupTitle={(lesson) => formatRelativeDate(lesson.date)}
        renderRow={(lesson) => <GuestLessonRow lesson={lesson} onPress={() => selectLesson(lesson.id)} />}
        empty={
          <EmptyState
            icon="calendar"
            title={t('booking.emptyTitle')}
            message={t(isStaff ? 'booking.emptyStaffMessage' : 'booking.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
