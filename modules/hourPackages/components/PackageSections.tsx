import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { getFirstName, joinDetails } from '@/common/format/text';
import { PackageRow } from './PackageRow';

const PAGE_SIZE = 5;

function renderPackageRow(summary: Schemas['HourPackageSummary'], title: string): ReactElement {
  const onPress = (): void => router.push(`/hour-packages/${summary.id}`);
  return <PackageRow key={summary.id} summary={summary} title={title} onPress={onPress} />;
}

/** A student's packages for the office. With none, it is only the row that sells one. */
export function StudentPackages({ student }: { student: Schemas['Person'] }): ReactElement | null {
  const { t } = useTranslation('hourPackages');
  const packages = useApiList('/hour-packages', { query: { studentId: student.id, limit: PAGE_SIZE } });
  const canSell = !student.archivedAt;
  const openSale = (): void => router.push(`/hour-packages/new?studentId=${student.id}`);

  if (packages.items.length > 0) {
    return (
      <Section
        title={t('title')}
        action={canSell ? { label: t('sell.short'), onPress: openSale } : undefined}
      >
        <RowGroup>
          {packages.items.map((summary) =>
            renderPackageRow(summary, t('row.with', { name: summary.teacherName })),
          )}
        </RowGroup>
        <LoadMoreButton list={packages} />
      </Section>
    );
  }
  if (!canSell) return null;
  return (
    <RowGroup>
      <ListRow
        title={t('sell.title')}
        leading={<IconTile icon="time-outline" tone="accent" />}
        onPress={openSale}
      />
    </RowGroup>
  );
}

/** The family's packages with hours left. It shows nothing when there are none. */
export function FamilyPackages(): ReactElement | null {
  const { t } = useTranslation('hourPackages');
  const { items } = useApiList('/hour-packages', { query: { hasHoursLeft: 'true' } });
  if (items.length === 0) return null;
  return (
    <RowGroup>
      {items.map((summary) =>
        renderPackageRow(summary, joinDetails(t('title'), getFirstName(summary.studentName))),
      )}
    </RowGroup>
  );
}

/** A teacher's private students and availability. It shows nothing for a teacher who has none. */
export function TeacherPackages({ teacherId }: { teacherId: string }): ReactElement | null {
  const { t } = useTranslation('hourPackages');
  const packages = useApiList('/hour-packages', {
    query: { teacherId, hasHoursLeft: 'true', limit: PAGE_SIZE },
  });
  if (packages.items.length === 0) return null;
  return (
    <Section
      title={t('sections.students')}
      action={{
        label: t('availability.title'),
        onPress: () => router.push(`/availability?teacherId=${teacherId}`),
      }}
    >
      <RowGroup>{packages.items.map((summary) => renderPackageRow(summary, summary.studentName))}</RowGroup>
      <LoadMoreButton list={packages} />
    </Section>
  );
}
