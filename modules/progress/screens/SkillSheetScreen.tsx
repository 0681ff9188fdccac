import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { createQueryOptions, useApiQuery } from '@/common/api/hooks/useApiQuery';
import { queryClient } from '@/common/api/queryClient';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { TabStrip } from '@/common/components/controls/TabStrip';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { QueryView } from '@/common/feedback/QueryView';
import { showToast } from '@/common/feedback/toastStore';
import { useDiscardGuard } from '@/common/forms/useDiscardGuard';
import { SkillEntryRow, type SkillEdit } from '../components/SkillEntryRow';
import { skills } from '../levels';

const fields = [...skills, 'comment' as const];

/** The whole class, one skill at a time. It sends only what its user changed. */
export function SkillSheetScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const path = { id };
  const sheetQuery = useApiQuery('/classes/{id}/skills', { path });
  const [field, setField] = useState<(typeof fields)[number]>('listening');
  const [editByStudentId, setEditByStudentId] = useState<Record<string, SkillEdit>>({});
  const saveSkills = useApiMutation('put', '/classes/{id}/skills');
  const { className, isClassClosed, students = [] } = sheetQuery.data ?? {};
  const records = students.flatMap(({ studentId }) =>
    editByStudentId[studentId] ? { studentId, ...editByStudentId[studentId] } : [],
  );
  useDiscardGuard(records.length > 0);

  function editStudent(studentId: string, edit: SkillEdit): void {
    setEditByStudentId((edits) => ({ ...edits, [studentId]: { ...edits[studentId], ...edit } }));
  }

  function saveEdits(): void {
    const sentEdits = Object.values(editByStudentId);
    saveSkills.mutate(
      { path, body: { records } },
      {
        onSuccess(sheet) {
          queryClient.setQueryData(createQueryOptions('/classes/{id}/skills', { path }).queryKey, sheet);
          // An edit made during the request stays for the next save.
          setEditByStudentId((edits) =>
            Object.fromEntries(Object.entries(edits).filter(([, edit]) => !sentEdits.includes(edit))),
          );
          showToast(t('common:saved'));
        },
      },
    );
  }

  const footer = students.length > 0 && !isClassClosed && (
    <>
      {saveSkills.error && <Notice tone="error" message={getErrorMessage(saveSkills.error)} />}
      <Button
        label={t('common:save')}
        disabled={records.length === 0}
        needsConnection
        isLoading={saveSkills.isPending}
        onPress={saveEdits}
      />
    </>
  );

  return (
    <ScrollScreen
      title={t('sheet.title')}
      subtitle={className}
      contentKey={field}
      isReadOnlyOffline
      toolbar={
        students.length > 0 && (
          <TabStrip
            options={fields.map((value) => ({
              value,
              label: value === 'comment' ? t('sheet.comments') : t(`skills.${value}`),
            }))}
            value={field}
            onChange={setField}
          />
        )
      }
      footer={footer}
    >
      <QueryView query={sheetQuery} skeleton={[7]}>
        {(sheet) => (
          <>
            {isClassClosed && <Notice icon="lock-closed-outline" message={t('sheet.closed')} />}
            {students.length === 0 ? (
              <EmptyState icon="people" title={t('sheet.emptyTitle')} message={t('sheet.emptyMessage')} />
            ) : (
              <RowGroup>
                {students.map((student) => (
                  <SkillEntryRow
                    key={student.studentId}
                    sheet={sheet}
                    student={student}
                    field={field}
                    edit={editByStudentId[student.studentId]}
                    onEdit={(edit) => editStudent(student.studentId, edit)}
                  />
                ))}
              </RowGroup>
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
