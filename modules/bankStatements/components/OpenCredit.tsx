import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Button, type ButtonProps } from '@/common/components/controls/Button';
import { Divider } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { Panel } from '@/modules/finance';
import { CandidateRow } from './CandidateRow';
import type { LineProps } from './lineProps';

/** A credit's possible payers, and the buttons that decide. */
export function OpenCredit({ line, actions, onOpenSheet }: LineProps): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { candidates } = line;
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;

  /** An exact amount does what the card shows. Any other first shows its effect. */
  function renderMatchButton(
    { payerId, payerName, reasons }: Schemas['MatchCandidate'],
    props: Partial<ButtonProps>,
  ): ReactElement {
    const isExact = reasons.includes('same_amount');
    return (
      <Button
        {...props}
        label={t('match.action')}
        accessibilityLabel={t('match.named', { name: payerName })}
        size="small"
        needsConnection
        ignoresDoubleTap={isExact}
        onPress={() =>
          isExact
            ? actions.matchLine(line, [{ payerId }])
            : onOpenSheet({ kind: 'match', line, payer: { id: payerId, name: payerName } })
        }
      />
    );
  }

  return (
    <>
      {candidates.length > 0 && (
        <Panel>
          {candidates.map((candidate, index) => (
            <View key={candidate.payerId}>
              {index > 0 && <Divider />}
              <CandidateRow
                candidate={candidate}
                action={!onlyCandidate && renderMatchButton(candidate, { variant: 'text' })}
              />
            </View>
          ))}
        </Panel>
      )}
      {line.status !== 'matched' && (
        <Row gap="sm" align="stretch">
          {line.status === 'unknown' && (
            <Button
              label={t('ignore.action')}
              variant="tonal"
              size="small"
              grows
              needsConnection
              ignoresDoubleTap
              onPress={() => actions.ignoreLine(line)}
            />
          )}
          <Button
            label={t(line.status === 'unknown' ? 'match.choosePayer' : 'match.someoneElse')}
            variant={line.status === 'unknown' ? 'primary' : 'tonal'}
            size="small"
            grows
            needsConnection
            onPress={() => onOpenSheet({ kind: 'payers', line })}
          />
          {onlyCandidate && renderMatchButton(onlyCandidate, { grows: true })}
        </Row>
      )}
    </>
  );
}
