import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { ClassLessons, ClassOverview } from '@/modules/classes';
import { ClassMaterialsSection } from '@/modules/classMaterials';
import { ClassRoster } from '@/modules/enrolments';
import { HomeworkSection } from '@/modules/homework';
import { ClassBooksSection } from '@/modules/orders';
import { ClassHeaderActions } from '../components/ClassHeaderActions';

function ClassShortcuts({
  schoolClass: { id, status, nextClass, allowedActions },
}: {
  schoolClass: Schemas['Class'];
}): ReactElement {
  const { t } = useTranslation(['classes', 'enrolments']);
  const { hasPermission } = usePermissions();
  const isOver = status === 'ended' || status === 'closed';
  const renderShortcut = (label: string, icon: IconName, href: string): ReactElement => (
    <Button label={label} icon={icon} variant="tonal" size="small" grows onPress={() => router.push(href)} />
  );

  return (
    <>
      {allowedActions.includes('close') && status === 'ended' && (
        <Notice
          tone="warning"
          message={t('detail.endedNotice')}
          action={{ label: t('detail.close'), onPress: () => router.push(`/classes/${id}/close`) }}
        />
      )}
      <Row gap="sm" align="stretch" wraps>
        {allowedActions.includes('enrol') &&
          renderShortcut(t('enrolments:enrol'), 'person-add-outline', `/enrolments/new?classId=${id}`)}
        {allowedActions.includes('renew') &&
          isOver &&
          !nextClass &&
          renderShortcut(t('detail.renew'), 'repeat-outline', `/classes/${id}/renew`)}
        {hasPermission('grades.record') &&
          renderShortcut(t('detail.grades'), 'ribbon-outline', `/classes/${id}/gradebook`)}
      </Row>
    </>
  );
}

/** The `tab` parameter of the route selects the students, the lessons, the materials or the books. */
export function ClassDetailScreen(): ReactElement {
  const { t } = useTranslation('classes');
  const { unit } = useSession();
  const { hasPermission } = usePermissions();
  const canManage = hasPermission('classes.manage');
  const hasCatalogue = hasPermission('books.manage') && unit.parentUnitId !== null;
  const { id, tab = 'students' } = useLocalSearchParams<{ id: string; tab?: string }>();
  const classQuery = useApiQuery('/classes/{id}', { path: { id } });
  const tabs = ['students', 'lessons', 'materials', ...(hasCatalogue ? (['books'] as const) : [])] as const;
  const tabOptions = tabs.map((value) => ({
    value,
    label: t(`detail.${value}`),
  }));

  if (classQuery.data?.isPrivate) return <Redirect href={`/hour-packages/${id}`} />;
  return (
    <ScrollScreen
      isReadOnlyOffline={canManage}
      actions={hasContent(classQuery) && <ClassHeaderActions schoolClass={classQuery.data} />}
    >
      <QueryView query={classQuery} skeleton={['heading', 'tiles', 'card', 5]}>
        {(schoolClass) => (
          <>
            <ClassOverview schoolClass={schoolClass} />
            <ClassShortcuts schoolClass={schoolClass} />
            <SegmentedControl
              options={tabOptions}
              value={tab}
              onChange={(value) => router.setParams({ tab: value })}
            />
            {tab === 'students' && <ClassRoster schoolClass={schoolClass} />}
            {tab === 'lessons' && <ClassLessons schoolClass={schoolClass} />}
            {tab === 'materials' && (
              <>
                <ClassMaterialsSection classId={id} isOpen={schoolClass.status !== 'closed'} />
                <HomeworkSection filter={{ classId: id }} />
              </>
            )}
            {tab === 'books' && <ClassBooksSection classId={id} />}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
