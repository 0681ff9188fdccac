import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Column, Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing, type Tone } from '@/common/theme';
import { ChangeLines } from './ChangeLines';

const toneByStatus: Record<Schemas['ImportRowStatus'], Tone> = {
  new: 'success',
  existing: 'neutral',
  undecided: 'warning',
  error: 'error',
};

export function ImportRowItem({
  row,
  onDecide,
}: {
  row: Schemas['ImportRow'];
  onDecide(): void;
}): ReactElement {
  const { t } = useTranslation(['imports', 'people']);
  const { formatDate, formatMoney, formatPhone } = useFormatter();
  const { status, problems, birthDate, phone, balance, personStatus, changes } = row;
  const guardianNames = [row.guardianName, ...row.otherGuardianNames].filter(Boolean);
  const possibleMatch = status === 'undecided' && changes.length === 0 && row.candidates[0];
  const identity = joinDetails(row.docId, birthDate && formatDate(birthDate, 'short'));
  const contact = joinDetails(
    phone && formatPhone(phone),
    guardianNames.length > 0 &&
      t('rows.guardians', { count: guardianNames.length, names: guardianNames.join(', ') }),
  );
  const additions = joinDetails(
    row.className,
    balance &&
      t('rows.balance', { amount: formatMoney(balance.amount), date: formatDate(balance.dueDate, 'short') }),
  );
  const problemLines = problems.map(({ code, field, value }) =>
    t(`problems.${code}`, { field: t(`fields.${field}`), value }),
  );
  const details = status === 'new' || changes.length === 0 ? [identity, contact, additions] : [additions];
  const lines = status === 'error' ? problemLines : details.filter(Boolean);

  const content = (
    <>
      <Row>
        <Column gap="xxs" grows>
          <Text variant="row">{row.fullName || t('rows.noName')}</Text>
          <Text variant="secondary" color="secondaryText">
            {joinDetails(
              t('rows.number', { number: row.rowNumber }),
              row.kind === 'teacher' && t('rows.teacher'),
              personStatus && personStatus !== 'active' && t(`people:status.${personStatus}`),
            )}
          </Text>
        </Column>
        <Badge label={t(`status.${status}`)} tone={toneByStatus[status]} />
      </Row>
      {lines.map((line, index) => (
        <Text key={index} variant="secondary" color={status === 'error' ? 'error' : 'text'}>
          {line}
        </Text>
      ))}
      {possibleMatch && (
        <Text variant="secondary" color="warning">
          {t(possibleMatch.fullName === row.fullName ? 'rows.sameName' : 'rows.possibleMatch', {
            name: possibleMatch.fullName,
          })}
        </Text>
      )}
      {changes.length > 0 && <ChangeLines changes={changes} />}
    </>
  );
  if (row.candidates.length + changes.length === 0) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onDecide}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
