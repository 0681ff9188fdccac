import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { Button } from '@/common/components/Button';
import { Chip } from '@/common/components/Chip';
import { Row } from '@/common/components/Layout';
import { Notice } from '@/common/components/Notice';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { iconByStage } from '../leadStages';
import { ConvertLeadSheet } from './ConvertLeadSheet';
import { StageSheet } from './StageSheet';

/** The lead's stage, and the step that follows it. */
export function LeadToolbar({ lead }: { lead: Schemas['Lead'] }): ReactElement {
  const { t } = useTranslation('leads');
  const stageSheet = useDisclosure();
  const convertSheet = useDisclosure();
  const updateLead = useApiMutation('patch', '/leads/{id}', { onError: showErrorToast });
  const path = { id: lead.id };

  return (
    <>
      <Row gap="sm" justify="space-between" wraps>
        <Chip
          label={t(`stages.${lead.stage}`)}
          icon={iconByStage[lead.stage]}
          hasMenu
          onPress={stageSheet.open}
        />
        {lead.studentId ? (
          <Button
            label={t('openStudent')}
            icon="school-outline"
            variant="tonal"
            size="small"
            onPress={() => router.push(`/people/${lead.studentId}`)}
          />
        ) : (
          <Button
            label={t('convert.action')}
            icon="school-outline"
            size="small"
            onPress={convertSheet.open}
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
      {stageSheet.isOpen && (
        <StageSheet
          stage={lead.stage}
          onChange={(stage) => updateLead.mutate({ path, body: { stage } })}
          onClose={stageSheet.close}
        />
      )}
      {convertSheet.isOpen && <ConvertLeadSheet lead={lead} onClose={convertSheet.close} />}
    </>
  );
}
