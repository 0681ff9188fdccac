import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon, type IconName } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { StatTile } from '@/common/components/content/StatTile';
import { Text } from '@/common/components/content/Text';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { ListRow } from '@/common/components/lists/ListRow';
import { formatRoom } from '@/common/format/room';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { ClassStatusBadge } from './ClassStatusBadge';
import { LevelTile } from './LevelTile';

function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon name={icon} size="sm" color="primary" />
      <Text variant="detail" shrinks>
        {text}
      </Text>
    </Row>
  );
}

export function ClassOverview({ schoolClass }: { schoolClass: Schemas['Class'] }): ReactElement {
  const { t } = useTranslation(['classes', 'courses', 'timetable']);
  const { formatDateRange, formatMoney, formatSlots } = useFormatter();
  const canManage = usePermissions().hasPermission('classes.manage');
  const { status, studentCount, capacity, tuitionAmount, course, nextClass } = schoolClass;

  function describeSeats(): string {
    if (status === 'ended') return t('detail.enrolled');
    if (status === 'closed') return t('detail.finished');
    const { freeSeatCount, heldSeatCount, waitingCount } = schoolClass;
    const details = joinDetails(
      freeSeatCount > 0 && t('detail.seatsLeft', { count: freeSeatCount }),
      heldSeatCount > 0 && t('detail.seatsHeld', { count: heldSeatCount }),
      waitingCount > 0 && t('detail.waiting', { count: waitingCount }),
    );
    return details || t('full');
  }

  function describePrice(): string {
    if (!tuitionAmount) return t('detail.noPrice');
    if (schoolClass.billingMode === 'monthly') return t('detail.perMonth');
    return t('detail.installments', { count: schoolClass.installmentCount ?? 1 });
  }

  return (
    <>
      <RecordHeading
        leading={<LevelTile level={schoolClass.level} size="large" />}
        title={schoolClass.name}
        subtitle={joinDetails(t('detail.level', { level: schoolClass.level }), schoolClass.teacherName)}
        badge={status !== 'running' && <ClassStatusBadge status={status} />}
      />
      <Row gap="sm" align="stretch" wraps>
        <StatTile
          label={t('detail.students')}
          value={`${studentCount}/${capacity}`}
          caption={describeSeats()}
        />
        <StatTile
          label={t('detail.lessons')}
          value={`${schoolClass.heldLessonCount}/${schoolClass.lessonCount}`}
          caption={t('detail.held')}
        />
        {canManage && (
          <StatTile
            label={t('form.price')}
            value={tuitionAmount ? formatMoney(tuitionAmount, { isCompact: true }) : undefined}
            caption={describePrice()}
          />
        )}
      </Row>
      <Card>
        <Column gap="sm">
          <IconLine
            icon="time-outline"
            text={joinDetails(
              formatSlots(schoolClass.slots),
              formatRoom(schoolClass.room),
              schoolClass.meetingUrl && t('timetable:grid.online'),
            )}
          />
          <IconLine
            icon="calendar-outline"
            text={formatDateRange(schoolClass.startDate, schoolClass.endDate)}
          />
        </Column>
      </Card>
      {canManage && (course || nextClass) && (
        <RowGroup>
          {course && (
            <ListRow
              title={course.name}
              subtitle={t('courses:singular')}
              leading={<IconTile icon="school-outline" />}
              onPress={() => router.push(`/courses/${course.id}`)}
            />
          )}
          {nextClass && (
            <ListRow
              title={nextClass.name}
              subtitle={t('detail.nextClass')}
              leading={<IconTile icon="arrow-forward" tone="accent" />}
              onPress={() => router.push(`/classes/${nextClass.id}`)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
