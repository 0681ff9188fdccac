import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useDisclosure } from '@/common/hooks/useDisclosure';

const LIMIT_CHOICES = [0, 50, 100, 200, 500, 1000, null];

function DailyLimitRow({ dailyModelCallLimit, todayCallCount }: Schemas['AssistantUsage']): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const sheet = useDisclosure();
  const updateSettings = useApiMutation('patch', '/settings', {
    onSuccess: () => showToast(t('common:saved')),
    onError: showErrorToast,
  });
  const isLimitReached = dailyModelCallLimit !== null && todayCallCount >= dailyModelCallLimit;

  function formatLimit(limit: number | null): string {
    if (limit === null) return t('assistant.limit.unlimited');
    return limit === 0 ? t('assistant.limit.off') : t('assistant.limit.perDay', { count: limit });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('assistant.limit.title')}
          subtitle={formatLimit(dailyModelCallLimit)}
          footnote={t('assistant.limit.usage', { count: todayCallCount })}
          footnoteColor="secondaryText"
          leading={<IconTile icon="speedometer-outline" tone={isLimitReached ? 'warning' : undefined} />}
          onPress={sheet.open}
        />
      </RowGroup>
      {isLimitReached && (
        <Notice
          tone="warning"
          message={t(dailyModelCallLimit === 0 ? 'assistant.limit.offNotice' : 'assistant.limit.reached')}
        />
      )}
      {sheet.isOpen && (
        <OptionSheet
          title={t('assistant.limit.title')}
          options={LIMIT_CHOICES.map((value) => ({ value, label: formatLimit(value) }))}
          value={dailyModelCallLimit}
          onChange={(limit) => updateSettings.mutate({ body: { dailyModelCallLimit: limit } })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function DailyLimitSection(): ReactElement {
  return (
    <QueryView query={useApiQuery('/assistant/usage', {})} skeleton={[1]}>
      {(usage) => <DailyLimitRow {...usage} />}
    </QueryView>
  );
}
