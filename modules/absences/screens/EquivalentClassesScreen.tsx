import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { Screen } from '@/common/components/layout/Screen';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast } from '@/common/feedback/toastStore';
import { LevelTile } from '@/modules/classes';

const equivalencePath = '/classes/{id}/equivalents/{otherClassId}';

export function EquivalentClassesScreen(): ReactElement {
  const { t } = useTranslation('absences');
  const { id } = useLocalSearchParams<{ id: string }>();
  const classQuery = useApiQuery('/classes/{id}', { path: { id } });
  const classes = useApiList('/classes/{id}/equivalents', { path: { id } });
  const addEquivalent = useApiMutation('put', equivalencePath, { onError: showErrorToast });
  const removeEquivalent = useApiMutation('delete', equivalencePath, { onError: showErrorToast });

  function renderRow(otherClass: Schemas['EquivalentClass']): ReactElement {
    const { name, teacherName, level, isEquivalent } = otherClass;
    const rowProps = { title: name, subtitle: teacherName, leading: <LevelTile level={level} /> };
    if (otherClass.isSameCourse) {
      return (
        <ListRow {...rowProps} trailing={<Badge tone="success" label={t('equivalents.sameCourse')} />} />
      );
    }
    const mutation = isEquivalent ? removeEquivalent : addEquivalent;
    return (
      <CheckRow
        {...rowProps}
        isChecked={isEquivalent}
        onToggle={() => mutation.mutate({ path: { id, otherClassId: otherClass.id } })}
      />
    );
  }

  return (
    <Screen title={t('equivalents.title')} subtitle={classQuery.data?.name} isReadOnlyOffline>
      <PagedList
        list={classes}
        header={<Notice message={t('equivalents.effect')} />}
        getKey={(otherClass) => otherClass.id}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="school"
            title={t('equivalents.emptyTitle')}
            message={t('equivalents.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
