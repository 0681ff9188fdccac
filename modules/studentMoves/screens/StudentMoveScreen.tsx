import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { SwitchRow } from '@/common/components/controls/SwitchRow';
import { Card } from '@/common/components/layout/Card';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { DeclineMoveSheet } from '../components/DeclineMoveSheet';
import { MoveActions } from '../components/MoveActions';
import { MoveEffects } from '../components/MoveEffects';
import { toneByMoveStatus } from '../moveAppearance';

function MoveSummary({ move }: { move: Schemas['StudentMoveDetail'] }): ReactElement {
  const { t } = useTranslation('studentMoves');
  const { formatDate, formatDateTime } = useFormatter();
  const { birthDate, latestLevel, guardianNames = [] } = move.review ?? {};
  return (
    <>
      <RecordHeading
        leading={<Avatar name={move.studentName} size="large" />}
        title={move.studentName}
        subtitle={formatDateTime(move.updatedAt)}
        badge={<Badge label={t(`status.${move.status}`)} tone={toneByMoveStatus[move.status]} />}
      />
      <Card>
        <DetailRow label={t('details.from')} value={move.unitName} />
        <DetailRow label={t('details.to')} value={move.toUnitName} />
        {birthDate ? <DetailRow label={t('details.birthDate')} value={formatDate(birthDate)} /> : null}
        {latestLevel ? <DetailRow label={t('details.level')} value={latestLevel} /> : null}
        {guardianNames.length > 0 && (
          <DetailRow label={t('details.guardians')} value={guardianNames.join(', ')} />
        )}
        {move.note ? <Notice icon="chatbox-outline" tone="neutral" message={move.note} /> : null}
      </Card>
      {move.declineReason ? (
        <Notice icon="close-circle-outline" tone="warning" message={move.declineReason} />
      ) : null}
    </>
  );
}

export function StudentMoveScreen(): ReactElement {
  const { t } = useTranslation('studentMoves');
  const { id } = useLocalSearchParams<{ id: string }>();
  const moveQuery = useApiQuery('/student-moves/{id}', { path: { id } });
  const declineSheet = useDisclosure();
  const [usesExistingStudent, setUsesExistingStudent] = useState(true);
  const move = moveQuery.data;
  const existingStudent = move?.review?.existingStudent;

  return (
    <ScrollScreen
      title={t('title')}
      isReadOnlyOffline
      footer={
        move?.status === 'pending' && (
          <MoveActions
            move={move}
            existingStudentId={usesExistingStudent ? existingStudent?.id : undefined}
            onDecline={declineSheet.open}
          />
        )
      }
    >
      <QueryView query={moveQuery} skeleton={['heading', 'card', 3]}>
        {(loadedMove) => (
          <>
            <MoveSummary move={loadedMove} />
            {existingStudent && (
              <Card>
                <SwitchRow
                  label={t('existing.label')}
                  hint={t('existing.hint', { name: existingStudent.fullName })}
                  value={usesExistingStudent}
                  onChange={setUsesExistingStudent}
                />
              </Card>
            )}
            {loadedMove.status === 'pending' && <MoveEffects />}
          </>
        )}
      </QueryView>
      {move && declineSheet.isOpen && <DeclineMoveSheet move={move} onClose={declineSheet.close} />}
    </ScrollScreen>
  );
}
