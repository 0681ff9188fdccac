import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { Card } from '@/common/components/layout/Card';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import type { Tone } from '@/common/theme';
import { LevelTile } from '@/modules/classes';
import { AgreedPlanCard } from '../components/AgreedPlanCard';
import { OfferAnswer } from '../holds/OfferAnswer';
import { useDescribeHold } from '../holds/useDescribeHold';

type SeatOffer = Schemas['SeatOffer'];

const toneByStatus: Record<SeatOffer['status'], Tone> = {
  waiting: 'info',
  held: 'warning',
  accepted: 'success',
  declined: 'neutral',
  expired: 'neutral',
  withdrawn: 'neutral',
};

function OfferPrice({ offer }: { offer: NonNullable<SeatOffer['offer']> }): ReactElement {
  const { t } = useTranslation(['seatHolds', 'billing']);
  const { formatMoney } = useFormatter();
  const { agreedPlan, terms, tuition } = offer;
  const notes = [
    t(`offer.effect.${agreedPlan ? tuition.outcome : 'no_price'}`),
    terms.enrolmentFee && t('offer.fee', { amount: formatMoney(terms.enrolmentFee) }),
  ];
  return (
    <>
      {agreedPlan && <AgreedPlanCard title={t('offer.tuition')} plan={agreedPlan} terms={terms} />}
      <Notice message={notes.filter(Boolean).join(' ')} />
    </>
  );
}

function OfferDetails({ hold }: { hold: SeatOffer }): ReactElement {
  const { t } = useTranslation('seatHolds');
  const { formatDateRange, formatSlots } = useFormatter();
  const describeHold = useDescribeHold();
  const { status, offer } = hold;
  return (
    <>
      <RecordHeading
        leading={<LevelTile level={hold.level} size="large" />}
        title={hold.className}
        subtitle={hold.studentName}
        badge={<Badge label={describeHold(hold)} tone={toneByStatus[status]} />}
      />
      <Card>
        <DetailRow label={t('offer.dates')} value={formatDateRange(hold.classStartDate, hold.classEndDate)} />
        <DetailRow label={t('offer.lessons')} value={formatSlots(hold.slots)} />
        <DetailRow label={t('offer.teacher')} value={hold.teacherName} />
      </Card>
      {offer ? (
        <OfferPrice offer={offer} />
      ) : (
        <Notice tone={status === 'accepted' ? 'success' : 'info'} message={t(`offer.notes.${status}`)} />
      )}
    </>
  );
}

/** A held seat or a place in line, which the payer or staff can accept or give up. */
export function SeatOfferScreen(): ReactElement {
  const { t } = useTranslation('seatHolds');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('/seat-holds/{id}', { path: { id } });
  const hold = hasContent(query) ? query.data : undefined;
  const canAnswer = hold?.allowedActions.includes('decline');

  return (
    <ScrollScreen
      title={t(hold ? `offer.titles.${hold.kind}` : 'offer.titles.loading')}
      isReadOnlyOffline={canAnswer}
      footer={hold && canAnswer && <OfferAnswer hold={hold} onRefused={query.refetch} />}
    >
      <QueryView query={query} skeleton={['heading', 'card', 'card']}>
        {(loadedHold) => <OfferDetails hold={loadedHold} />}
      </QueryView>
    </ScrollScreen>
  );
}
