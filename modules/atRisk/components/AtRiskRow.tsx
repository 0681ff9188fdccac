import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/Avatar';
import { IconButton } from '@/common/components/IconButton';
import { Column, Row } from '@/common/components/Layout';
import { Text } from '@/common/components/Text';
import { Touchable } from '@/common/components/Touchable';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { joinDetails } from '@/common/format/text';
import { useSession } from '@/common/session/useSession';
import { sizes, spacing } from '@/common/theme';
import { useOpenRecord } from '@/modules/navigation/useOpenRecord';
import { describeReason } from '../describeReason';

interface AtRiskRowProps {
  student: Schemas['AtRiskStudent'];
  isCreatingTask: boolean;
  onCreateTask(): void;
}

export function AtRiskRow({ student, isCreatingTask, onCreateTask }: AtRiskRowProps): ReactElement {
  const { t } = useTranslation('atRisk');
  const openRecord = useOpenRecord();
  const openUrl = useOpenUrl();
  const isNetwork = useSession().audience === 'network';
  const { studentId, fullName, unitId, unitName, guardianName, whatsappPhone, reasons, openTaskId } = student;
  const classNames = [...new Set(reasons.map((reason) => reason.className))];
  const details = joinDetails(isNetwork && unitName, ...classNames);

  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        onPress={() => openRecord({ entity: 'person', entityId: studentId, unitId })}
        style={styles.content}
      >
        <Avatar name={fullName} />
        <Column gap="xxs" grows>
          <Text variant="row" numberOfLines={2}>
            {fullName}
          </Text>
          {details ? (
            <Text variant="secondary" color="secondaryText">
              {details}
            </Text>
          ) : null}
          <Text variant="secondary" color="error">
            {reasons.map(describeReason).join('\n')}
          </Text>
        </Column>
      </Touchable>
      {whatsappPhone ? (
        <IconButton
          icon="logo-whatsapp"
          color="success"
          label={t('openWhatsApp', { name: guardianName ?? fullName })}
          onPress={() => openUrl(createWhatsAppUrl(whatsappPhone))}
        />
      ) : null}
      <IconButton
        icon={openTaskId ? 'checkbox' : 'add-circle-outline'}
        color="primary"
        label={t(openTaskId ? 'openTask' : 'createTask', { name: fullName })}
        disabled={isCreatingTask}
        onPress={openTaskId ? () => router.push(`/tasks/${openTaskId}`) : onCreateTask}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 10,
  },
});
