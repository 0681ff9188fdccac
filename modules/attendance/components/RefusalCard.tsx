import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { translateMessage } from '@/common/format/translateMessage';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { describeMarks, getRefusalTitle } from '../describeMarks';
import { discardBatch, retryBatch } from '../offline/outboxActions';
import type { Batch } from '../offline/outboxStore';

/** Shows what the server refused and why. */
export function RefusalCard({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation(['attendance', 'common', 'errors']);
  const { formatRelativeDate } = useFormatter();
  const { user } = useSession();
  const confirm = useConfirm();
  // The server has a cancelled lesson's marks, so there is nothing to retry or to lose.
  const isStored = batch.refusal === 'lesson_cancelled';
  const suggestions = (batch.suggestedLevels ?? []).map(({ fullName, level }) =>
    joinDetails(fullName, level),
  );

  function describeRefusal(): string {
    if (isStored) return t('refusal.lessonCancelled');
    if (batch.refusal === 'not_on_roster') return t('refusal.notOnRoster', { count: batch.marks?.length });
    if (batch.refusal === 'guest_removed') return t('refusal.guestRemoved');
    if (batch.refusal === 'class_closed') return t('refusal.classClosed');
    if (batch.refusal === 'not_found') return t('refusal.lessonGone');
    return translateMessage(`errors:${batch.refusal}`, {}, t('errors:internal_error'));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('refusal.discardTitle'),
      message: t('refusal.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardBatch(user, batch).catch(showErrorToast);
  }

  return (
    <Card>
      <Row role="alert">
        <IconTile icon="alert-circle-outline" tone="error" />
        <Column gap="xxs" grows>
          <Text variant="row">{getRefusalTitle(batch)}</Text>
          <Text variant="secondary" color="secondaryText">
            {formatRelativeDate(batch.date)}
          </Text>
        </Column>
      </Row>
      <Text variant="detail" color="error">
        {describeRefusal()}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {[
          ...describeMarks(batch.marks ?? []),
          ...suggestions,
          batch.topic,
          batch.note,
          batch.homework?.text,
          batch.homeworkFile?.name,
        ]
          .filter(Boolean)
          .join('\n')}
      </Text>
      {isStored ? (
        <Button
          label={t('refusal.acknowledge')}
          variant="tonal"
          size="small"
          onPress={() => discardBatch(user, batch).catch(showErrorToast)}
        />
      ) : (
        <Row gap="sm" wraps>
          <Button
            label={t('common:discard.confirm')}
            variant="danger"
            size="small"
            grows
            onPress={confirmDiscard}
          />
          <Button
            label={t('common:retry')}
            variant="tonal"
            size="small"
            grows
            needsConnection
            onPress={() => retryBatch(user, batch).catch(showErrorToast)}
          />
        </Row>
      )}
    </Card>
  );
}
