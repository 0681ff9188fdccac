import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { useSession } from '@/common/session/useSession';
import { CourseClasses } from '../components/CourseClasses';
import { CourseMenu } from '../components/CourseMenu';
import { CourseOverview } from '../components/CourseOverview';
import { CoursePrices } from '../components/CoursePrices';
import { CourseSyllabus } from '../components/CourseSyllabus';
import { NetworkPrices } from '../components/NetworkPrices';
import { useCourseStatus } from '../hooks/useCourseStatus';

function PublishButton({ course }: { course: Schemas['Course'] }): ReactElement {
  const { t } = useTranslation('courses');
  const { changeStatus, isPending } = useCourseStatus(course);
  return (
    <Button
      label={t('actions.publish')}
      isLoading={isPending}
      needsConnection
      onPress={() => changeStatus('publish')}
    />
  );
}

/** Outside a unit, a franchisor sees every unit's prices and no classes. */
export function CourseScreen(): ReactElement {
  const { t } = useTranslation(['courses', 'classes']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const isInUnit = useSession().audience !== 'network';
  const courseQuery = useApiQuery('/courses/{id}', { path: { id } });
  const course = hasContent(courseQuery) ? courseQuery.data : undefined;

  function renderMainAction(loadedCourse: Schemas['Course']): ReactElement | false {
    const { allowedActions } = loadedCourse;
    if (!isInUnit) return allowedActions.includes('publish') && <PublishButton course={loadedCourse} />;
    return (
      allowedActions.includes('createClass') && (
        <Button label={t('classes:create')} onPress={() => router.push(`/classes/new?courseId=${id}`)} />
      )
    );
  }

  return (
    <ScrollScreen
      title={t('singular')}
      actions={course && <CourseMenu course={course} />}
      footer={course && renderMainAction(course)}
    >
      <QueryView query={courseQuery} skeleton={['heading', 'tiles', 4]}>
        {(loadedCourse) => (
          <>
            <CourseOverview course={loadedCourse} />
            {isInUnit && <CoursePrices course={loadedCourse} />}
            {isInUnit && <CourseClasses courseId={id} />}
            {!isInUnit && loadedCourse.published && loadedCourse.isAvailable && (
              <NetworkPrices courseId={id} />
            )}
            <CourseSyllabus course={loadedCourse} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
