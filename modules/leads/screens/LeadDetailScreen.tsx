import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { SegmentedControl, type Option } from '@/common/components/controls/SegmentedControl';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryFallback, RefreshFailureNotice } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDiscardGuard } from '@/common/forms/useDiscardGuard';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { spacing } from '@/common/theme';
import { LeadTaskSection } from '@/modules/tasks';
import { ConvertLeadSheet } from '../components/ConvertLeadSheet';
import { LeadDetails } from '../components/LeadDetails';
import { LeadHeaderActions } from '../components/LeadHeaderActions';
import { LeadTimeline } from '../components/LeadTimeline';
import { LeadToolbar } from '../components/LeadToolbar';
import { LogContactSheet } from '../components/LogContactSheet';
import { ReplyBox } from '../components/ReplyBox';
import { LearnerSection } from '../components/trials/LearnerSection';
import { TrialSection } from '../components/trials/TrialSection';
import { getSourceLabel } from '../leadSources';

type Tab = 'conversation' | 'learners' | 'tasks' | 'details';

function LoadedLeadScreen({ lead, notice }: { lead: Schemas['Lead']; notice: ReactElement }): ReactElement {
  const { t } = useTranslation('leads');
  const { formatPhone } = useFormatter();
  const [tab, setTab] = useState<Tab>('conversation');
  const [draft, setDraft] = useState('');
  const [isReplyFocused, setIsReplyFocused] = useState(false);
  // A small phone has no room for the toolbar, the conversation and the keyboard together.
  const isComposing = useKeyboardState((keyboard) => keyboard.isVisible) && isReplyFocused;
  const logSheet = useDisclosure();
  const convertSheet = useDisclosure();
  const openTaskCount = useApiList('/tasks', { query: { leadId: lead.id, done: 'false' } }).items.length;
  useDiscardGuard(draft.trim() !== '');

  const tabOptions: Option<Tab>[] = [
    { value: 'conversation', label: t('tabs.conversation') },
    { value: 'learners', label: t('tabs.learners') },
    { value: 'tasks', label: joinDetails(t('tabs.tasks'), openTaskCount > 0 && String(openTaskCount)) },
    { value: 'details', label: t('tabs.details') },
  ];

  return (
    <Screen
      title={lead.name}
      subtitle={lead.phone ? formatPhone(lead.phone) : getSourceLabel(lead.source)}
      actions={<LeadHeaderActions lead={lead} />}
      toolbar={
        !isComposing && (
          <>
            {notice}
            <LeadToolbar lead={lead} onConvert={convertSheet.open} />
            <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
          </>
        )
      }
      footer={
        tab === 'conversation' && (
          <ReplyBox
            lead={lead}
            draft={draft}
            onChangeDraft={setDraft}
            onChangeFocus={setIsReplyFocused}
            onLogContact={logSheet.open}
          />
        )
      }
    >
      {tab === 'conversation' ? (
        <LeadTimeline leadId={lead.id} onLogContact={logSheet.open} />
      ) : (
        <ScrollView contentContainerStyle={styles.details}>
          {tab === 'learners' && <LearnerSection lead={lead} />}
          {tab === 'learners' && <TrialSection lead={lead} />}
          {tab === 'tasks' && <LeadTaskSection leadId={lead.id} />}
          {tab === 'details' && <LeadDetails lead={lead} />}
        </ScrollView>
      )}
      {convertSheet.isOpen && <ConvertLeadSheet lead={lead} onClose={convertSheet.close} />}
      {logSheet.isOpen && <LogContactSheet lead={lead} onClose={logSheet.close} />}
    </Screen>
  );
}

export function LeadDetailScreen(): ReactElement {
  const { t } = useTranslation('leads');
  const { id } = useLocalSearchParams<{ id: string }>();
  const leadQuery = useApiQuery('/leads/{id}', { path: { id } });
  if (hasContent(leadQuery)) {
    return <LoadedLeadScreen lead={leadQuery.data} notice={<RefreshFailureNotice query={leadQuery} />} />;
  }
  return (
    <ScrollScreen title={t('lead')}>
      <QueryFallback query={leadQuery} skeleton={[1, 'card', 'card']} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xs },
});
