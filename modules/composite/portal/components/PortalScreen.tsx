import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/common/components/controls/Chip';
import { Screen, ScrollScreen, type ScreenProps } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import type { SkeletonBlock } from '@/common/feedback/Skeleton';
import { getShortName } from '../getShortName';
import { usePortalStudent, type PortalStudent } from '../hooks/usePortalStudent';

interface PortalScreenProps extends Omit<ScreenProps, 'children'> {
  /** False for a body that scrolls by itself, such as a PagedList. */
  scrolls?: boolean;
  /** The shape of the body, shown while the students load. */
  skeleton?: SkeletonBlock[];
  children(student: PortalStudent): ReactNode;
}

/** A screen about one student, with a switcher for a guardian who has several children. */
export function PortalScreen({
  scrolls = true,
  skeleton,
  toolbar,
  children,
  ...screenProps
}: PortalScreenProps): ReactElement {
  const { t } = useTranslation('portal');
  const { query, student, selectStudent } = usePortalStudent();

  if (!student) {
    return (
      <ScrollScreen {...screenProps}>
        <QueryView query={query} skeleton={skeleton}>
          {() => <EmptyState icon="people" title={t('noStudents.title')} message={t('noStudents.message')} />}
        </QueryView>
      </ScrollScreen>
    );
  }

  const Frame = scrolls ? ScrollScreen : Screen;
  const students = query.data?.students ?? [];
  const fullNames = students.map(({ fullName }) => fullName);
  const options = students.map(({ id, fullName }) => ({
    value: id,
    label: getShortName(fullName, fullNames),
  }));
  const toolbarWithSwitcher = (
    <>
      <FilterChips options={options} value={student.id} onChange={selectStudent} />
      {toolbar}
    </>
  );
  return (
    <Frame {...screenProps} toolbar={options.length > 1 ? toolbarWithSwitcher : toolbar}>
      <Fragment key={student.id}>{children(student)}</Fragment>
    </Frame>
  );
}
