import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { ConnectionNotice } from '@/modules/messaging';
import { TemplatePreview } from '../components/TemplatePreview';

const DAY_COUNT_CHOICES = [0, 1, 2, 3, 5, 7, 10, 15];

function ReminderTiming({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const sheet = useDisclosure();
  const updateSettings = useApiMutation('patch', '/settings', {
    onSuccess: () => showToast(t('common:saved')),
    onError: showErrorToast,
  });
  const formatDayCount = (count: number): string =>
    count === 0 ? t('settings.onDueDate') : t('settings.daysBefore', { count });

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('settings.first')}
          subtitle={formatDayCount(dayCount)}
          leading={<IconTile icon="alarm-outline" />}
          onPress={sheet.open}
        />
        <ListRow
          title={t('settings.second')}
          subtitle={t('settings.firstOverdueDay')}
          leading={<IconTile icon="alert-circle-outline" tone="warning" />}
        />
      </RowGroup>
      <Text variant="secondary" color="secondaryText">
        {t('settings.explanation')}
      </Text>
      {sheet.isOpen && (
        <OptionSheet
          title={t('settings.first')}
          options={DAY_COUNT_CHOICES.map((value) => ({ value, label: formatDayCount(value) }))}
          value={dayCount}
          onChange={(reminderDaysBefore) => updateSettings.mutate({ body: { reminderDaysBefore } })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const settingsQuery = useApiQuery('/settings', {});
  const templatesQuery = useApiQuery('/reminder-templates', {});

  function renderTemplate(kind: 'due' | 'overdue', template: string): ReactElement {
    const action = {
      label: t('common:edit'),
      accessibilityLabel: t(`template.edit.${kind}`),
      onPress: () => router.push({ pathname: '/settings/reminder-template', params: { kind } }),
    };
    return (
      <Section key={kind} title={t(`template.titles.${kind}`)} action={action}>
        <TemplatePreview template={template} />
      </Section>
    );
  }

  return (
    <ScrollScreen title={t('settings.title')}>
      <ConnectionNotice />
      <QueryView query={settingsQuery} skeleton={[2, 'card', 'card']}>
        {({ reminderDaysBefore }) => (
          <>
            <ReminderTiming dayCount={reminderDaysBefore} />
            <QueryView query={templatesQuery} skeleton={['card', 'card']}>
              {({ due, overdue }) => [
                renderTemplate('due', due.template),
                renderTemplate('overdue', overdue.template),
              ]}
            </QueryView>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
