import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { RefreshFailureNotice, type QueryState } from '@/common/feedback/QueryView';
import { countDaysBetween } from '@/common/format/calendar';
import { formatRoom } from '@/common/format/room';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { spacing } from '@/common/theme';
import { JoinLessonButton, useLessonActions } from '@/modules/classes';
import { BookTrialRow } from '@/modules/leads';
import { useDiscardDraft } from '../hooks/useDiscardDraft';
import { useRosterActions } from '../hooks/useRosterActions';
import { applyOutbox, getSyncState } from '../offline/applyOutbox';
import { useOutbox } from '../offline/outboxStore';
import { RosterGuests } from './guests/RosterGuests';
import { HomeworkSheet } from './homework/HomeworkSheet';
import { LastLessonCard } from './homework/LastLessonCard';
import { LessonHomeworkRow } from './homework/LessonHomeworkRow';
import { LessonNotesSheet } from './LessonNotesSheet';
import { MarkCounts } from './MarkCounts';
import { OutboxStatus } from './OutboxStatus';
import { RosterStudents } from './RosterStudents';
import { UndoAttendanceButton } from './UndoAttendanceButton';

interface RosterEditorProps {
  storedRoster: Schemas['Roster'];
  query: QueryState<unknown>;
}

export function RosterEditor({ storedRoster, query }: RosterEditorProps): ReactElement {
  const { t } = useTranslation(['attendance', 'common', 'homework']);
  const { formatDate, formatRelativeDate, getToday } = useFormatter();
  const notesSheet = useDisclosure();
  const homeworkSheet = useDisclosure();
  const { openActions, sheet: lessonSheet } = useLessonActions();
  const outbox = useOutbox();
  const isNarrow = useIsNarrowScreen();
  const roster = applyOutbox(storedRoster, outbox);
  const syncState = getSyncState(storedRoster, outbox);
  const actions = useRosterActions(roster);
  const confirmDiscard = useDiscardDraft(roster.id);
  const unmarkedStudentCount = actions.unmarkedStudents.length;
  const unmarkedCount = actions.unmarkedAttendees.length;
  const excusedCount = actions.unmarkedStudents.filter(({ reportedAbsence }) => reportedAbsence).length;
  const presentCount = unmarkedCount - excusedCount;
  const hasDraft = syncState === 'draft';
  const isOpen = !roster.isClassClosed && !roster.isTeacherReplaced;
  const hasRelativeName = Math.abs(countDaysBetween(getToday(), roster.date)) <= 1;
  const day = hasRelativeName ? formatRelativeDate(roster.date) : `${formatDate(roster.date, 'short')},`;

  const headerActions = isOpen && (
    <>
      <IconButton icon="create-outline" label={t('notes.title')} onPress={notesSheet.open} />
      {openActions && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:moreActions')}
          onPress={() => openActions(roster)}
        />
      )}
    </>
  );
  const submitButton = isOpen && (unmarkedCount > 0 || hasDraft) && (
    <Button
      label={presentCount > 0 ? t('roster.markRestPresent', { count: presentCount }) : t('roster.save')}
      isLoading={actions.isSubmitting}
      grows
      onPress={actions.submitRestAsPresent}
    />
  );
  const footer = isOpen && (
    <Row gap="sm">
      {submitButton && isNarrow ? (
        <IconButton
          icon="document-text-outline"
          color="primary"
          label={t('homework:title')}
          onPress={homeworkSheet.open}
        />
      ) : (
        <Button
          label={t('homework:title')}
          variant="tonal"
          grows={!submitButton}
          style={{ paddingHorizontal: spacing.md }}
          onPress={homeworkSheet.open}
        />
      )}
      {submitButton}
    </Row>
  );
  // The server accepts the marks that a teacher made before being replaced.
  const sendDraftButton = hasDraft && !roster.isClassClosed && (
    <Button
      label={t('roster.sendDraft')}
      isLoading={actions.isSubmitting}
      onPress={unmarkedCount > 0 ? actions.submitWithUnmarked : actions.submitRestAsPresent}
    />
  );

  return (
    <ScrollScreen
      title={roster.className}
      subtitle={joinDetails(`${day} ${roster.start}–${roster.end}`, formatRoom(roster.room))}
      actions={headerActions}
      offlineMessage={isOpen ? t('roster.offline') : undefined}
      toolbar={
        roster.students.length > 0 && (
          <MarkCounts students={roster.students} unmarkedCount={unmarkedStudentCount} syncState={syncState} />
        )
      }
      footer={roster.isTeacherReplaced ? sendDraftButton : footer}
    >
      <RefreshFailureNotice query={query} />
      {!isOpen && (
        <Notice
          icon="lock-closed-outline"
          message={t(roster.isClassClosed ? 'roster.closed' : 'roster.replaced')}
        />
      )}
      {roster.status === 'cancelled' && <Notice tone="warning" message={t('roster.cancelled')} />}
      {actions.isFuture && roster.status === 'scheduled' && <Notice message={t('roster.future')} />}
      <OutboxStatus lessonId={roster.id} />
      <JoinLessonButton lesson={roster} />
      <LastLessonCard roster={roster} />
      <RosterStudents roster={roster} isReadOnly={!isOpen} onSelect={actions.selectMark} />
      {isOpen && excusedCount > 0 && <Notice message={t('roster.excusedNotice', { count: excusedCount })} />}
      {roster.status === 'held' && unmarkedStudentCount > 0 && (
        <Notice tone="warning" message={t('unmarked.notice', { count: unmarkedStudentCount })} />
      )}
      {roster.guests.length > 0 && (
        <RosterGuests roster={roster} isReadOnly={!isOpen} onSelect={actions.selectMark} />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="reader-outline" />}
          title={roster.topic ?? t('notes.noTopic')}
          subtitle={roster.note ?? t(isOpen ? 'notes.addNote' : 'notes.topic')}
          lineCount={6}
          onPress={isOpen ? notesSheet.open : undefined}
        />
        {roster.homework && (
          <LessonHomeworkRow
            lessonId={roster.id}
            homework={roster.homework}
            onPress={isOpen ? homeworkSheet.open : undefined}
          />
        )}
        <ListRow
          leading={<IconTile icon="person-outline" tone="accent" />}
          title={roster.teacherName}
          subtitle={t(
            roster.hasSubstitute && !roster.isTeacherReplaced ? 'roster.substitute' : 'roster.teacher',
          )}
        />
        {roster.acceptsGuests && <BookTrialRow lessonId={roster.id} />}
      </RowGroup>
      {hasDraft && (
        <Row justify="space-around" wraps>
          <Button label={t('draft.discard')} variant="text" size="small" onPress={confirmDiscard} />
          {isOpen && unmarkedCount > 0 && (
            <Button
              label={t('unmarked.save', { count: unmarkedCount })}
              variant="text"
              size="small"
              onPress={actions.submitWithUnmarked}
            />
          )}
        </Row>
      )}
      {isOpen && syncState === 'synced' && <UndoAttendanceButton lessonId={roster.id} />}
      {notesSheet.isOpen && <LessonNotesSheet roster={roster} onClose={notesSheet.close} />}
      {homeworkSheet.isOpen && <HomeworkSheet roster={roster} onClose={homeworkSheet.close} />}
      {lessonSheet}
    </ScrollScreen>
  );
}
