import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { IconButton } from '@/common/components/controls/IconButton';
import { Row } from '@/common/components/layout/Layout';
import { ListRow } from '@/common/components/lists/ListRow';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { joinDetails } from '@/common/format/text';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { useSession } from '@/common/session/useSession';
import { spacing } from '@/common/theme';
import { describeReason } from '../describeReason';

interface AtRiskRowProps {
  student: Schemas['AtRiskStudent'];
  isCreatingTask: boolean;
  onCreateTask(): void;
}

export function AtRiskRow({ student, isCreatingTask, onCreateTask }: AtRiskRowProps): ReactElement {
  const { t } = useTranslation('reports');
  const openRecord = useOpenRecord();
  const openUrl = useOpenUrl();
  const isNarrowScreen = useIsNarrowScreen();
  const isNetwork = useSession().audience === 'network';
  const { studentId, fullName, unitId, unitName, guardianName, whatsappPhone, reasons, openTaskId } = student;
  const classNames = [...new Set(reasons.flatMap((reason) => reason.className ?? []))];

  const actions = (
    <Row gap="none" style={styles.actions}>
      {whatsappPhone ? (
        <IconButton
          icon="logo-whatsapp"
          color="success"
          label={t('atRisk.openWhatsApp', { name: guardianName ?? fullName })}
          onPress={() => openUrl(createWhatsAppUrl(whatsappPhone))}
        />
      ) : null}
      <IconButton
        icon={openTaskId ? 'checkbox' : 'add-circle-outline'}
        color="primary"
        label={t(openTaskId ? 'atRisk.openTask' : 'atRisk.createTask', { name: fullName })}
        disabled={isCreatingTask}
        onPress={openTaskId ? () => router.push(`/tasks/${openTaskId}`) : onCreateTask}
      />
    </Row>
  );

  return (
    <>
      <ListRow
        title={fullName}
        subtitle={joinDetails(isNetwork && unitName, ...classNames)}
        leading={isNarrowScreen ? undefined : <Avatar name={fullName} />}
        action={actions}
        onPress={() => openRecord({ entity: 'person', entityId: studentId, unitId })}
      />
      <Row gap="xs" wraps style={styles.reasons}>
        {reasons.map((reason, index) => (
          <Badge
            key={index}
            tone="error"
            label={joinDetails(describeReason(reason), classNames.length > 1 && reason.className)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -spacing.sm },
  reasons: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
