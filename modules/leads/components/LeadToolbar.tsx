import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Chip } from '@/common/components/controls/Chip';
import { Row } from '@/common/components/layout/Layout';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { iconByStage, type LeadStage } from '../leadStages';
import { LostReasonSheet } from './LostReasonSheet';
import { StageSheet } from './StageSheet';

/** The lead's stage, and the step that follows it. */
export function LeadToolbar({ lead, onConvert }: { lead: Schemas['Lead']; onConvert(): void }): ReactElement {
  const { t } = useTranslation(['leads', 'enrolments']);
  const stageSheet = useDisclosure();
  const lostReasonSheet = useDisclosure();
  const updateLead = useApiMutation('patch', '/leads/{id}', { onError: showErrorToast });
  const path = { id: lead.id };
  // Until the lead has a student, a learner who is one only waits for a seat.
  const hasUnenrolledLearner = lead.learners.some(({ studentId }) => !studentId || !lead.studentId);
  const startEnrolment = hasUnenrolledLearner
    ? (): void => router.push(`/enrolments/family?leadId=${lead.id}`)
    : onConvert;

  function changeStage(stage: LeadStage): void {
    updateLead.mutate({ path, body: { stage } });
    if (stage === 'lost') closeSheetThen(stageSheet.close, lostReasonSheet.open);
    if (stage === 'won' && !lead.studentId) closeSheetThen(stageSheet.close, startEnrolment);
  }

  return (
    <>
      <Row gap="sm" justify="space-between">
        <Chip
          label={t(`stages.${lead.stage}`)}
          icon={iconByStage[lead.stage]}
          hasMenu
          onPress={stageSheet.open}
        />
        {lead.studentId && !hasUnenrolledLearner ? (
          <Button
            label={t('openStudent')}
            variant="tonal"
            size="small"
            style={styles.nextStep}
            onPress={() => router.push(`/people/${lead.studentId}`)}
          />
        ) : (
          <Button
            label={t(hasUnenrolledLearner ? 'enrolments:enrol' : 'convert.action')}
            size="small"
            style={styles.nextStep}
            onPress={startEnrolment}
          />
        )}
      </Row>
      {lead.aiPaused && !lead.studentId && lead.replyState === 'open' && (
        <Notice
          tone={lead.needsReply ? 'warning' : 'accent'}
          icon="pause-circle-outline"
          message={t(lead.needsReply ? 'ai.waitingNotice' : 'ai.pausedNotice')}
          action={{
            label: t('ai.resumeShort'),
            accessibilityLabel: t('ai.resume'),
            isLoading: updateLead.isPending,
            onPress: () => updateLead.mutate({ path, body: { aiPaused: false } }),
          }}
        />
      )}
      {lostReasonSheet.isOpen && <LostReasonSheet lead={lead} onClose={lostReasonSheet.close} />}
      {stageSheet.isOpen && <StageSheet lead={lead} onChange={changeStage} onClose={stageSheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({ nextStep: { flexShrink: 1 } });
