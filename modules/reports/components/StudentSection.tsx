import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiList } from '@/common/api/hooks/useApiList';
import { Avatar } from '@/common/components/content/Avatar';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { QueryView } from '@/common/feedback/QueryView';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { usePermissions } from '@/common/session/usePermissions';

export const STUDENT_PAGE_SIZE = 20;

interface StudentRow {
  studentId: string;
  studentName: string;
  classId?: string;
}

interface StudentSectionProps<TRow> {
  list: ApiList<TRow>;
  unitId: string | undefined;
  describeRow(row: TRow): { detail: string; valueText: string };
}

/** The students behind a report. A row opens the student, or for a teacher the class. */
export function StudentSection<TRow extends StudentRow>({
  list,
  unitId,
  describeRow,
}: StudentSectionProps<TRow>): ReactElement {
  const { t } = useTranslation('reports');
  const openRecord = useOpenRecord();
  const canOpenStudent = usePermissions().hasPermission('people.manage');

  function openRow({ studentId, classId }: StudentRow): void {
    if (!canOpenStudent && classId) openRecord({ entity: 'class', entityId: classId });
    else openRecord({ entity: 'person', entityId: studentId, unitId });
  }

  function renderRow(row: TRow): ReactElement {
    const { detail, valueText } = describeRow(row);
    return (
      <ListRow
        key={`${row.studentId}:${row.classId}`}
        title={row.studentName}
        subtitle={detail}
        leading={<Avatar name={row.studentName} />}
        trailing={
          <Text variant="row" isTabular>
            {valueText}
          </Text>
        }
        onPress={() => openRow(row)}
      />
    );
  }

  return (
    <Section title={t('groupedBy.student')}>
      <QueryView query={list.query} skeleton={[3]}>
        {() => <RowGroup>{list.items.map(renderRow)}</RowGroup>}
      </QueryView>
      <LoadMoreButton list={list} />
    </Section>
  );
}
