import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing } from '@/common/theme';
import { GuestHeading, type GuestMarkProps } from './GuestHeading';

export function MakeUpGuestRow({
  onCancel,
  ...markProps
}: GuestMarkProps & { onCancel(): void }): ReactElement {
  const { t } = useTranslation('absences');
  const { formatDate } = useFormatter();
  const { fullName, missedLesson, careNote, allowedActions } = markProps.guest;
  const caption = t('guestCaption', {
    className: missedLesson?.className,
    date: missedLesson && formatDate(missedLesson.date, 'short'),
  });

  return (
    <Column gap="sm" style={styles.guest}>
      <GuestHeading {...markProps} caption={caption} />
      {careNote ? <Notice icon="medkit-outline" message={careNote} /> : null}
      {allowedActions.includes('cancel') && (
        <Button
          label={t('cancel.action')}
          accessibilityLabel={`${fullName}: ${t('cancel.action')}`}
          variant="text"
          size="small"
          needsConnection
          style={styles.action}
          onPress={onCancel}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  guest: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { alignSelf: 'flex-end' },
});
