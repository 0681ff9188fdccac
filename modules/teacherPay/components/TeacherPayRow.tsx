import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { usePermissions } from '@/common/session/usePermissions';

/** The link on a teacher's record, for those who manage pay. */
export function TeacherPayRow({ teacherId }: { teacherId: string }): ReactElement | null {
  const { t } = useTranslation('teacherPay');
  const { hasPermission } = usePermissions();
  if (!hasPermission('pay.manage')) return null;
  return (
    <RowGroup>
      <ListRow
        title={t('overview.title')}
        subtitle={t('overview.linkHint')}
        leading={<IconTile icon="cash-outline" tone="success" />}
        onPress={() => router.push(`/teacher-pay/${teacherId}`)}
      />
    </RowGroup>
  );
}
