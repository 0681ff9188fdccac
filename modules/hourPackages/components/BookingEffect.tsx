import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { formatDuration } from '@/common/format/duration';
import { useFormatter } from '@/common/format/useFormatter';
import { ClashNotices } from '@/modules/classes';
import { useLessonFormatter } from '../hooks/useLessonFormatter';

interface BookingEffectProps {
  preview: Schemas['BookingPreview'];
}

export function BookingWarnings({ preview: { holidayName, clashes } }: BookingEffectProps): ReactElement {
  const { t } = useTranslation('classes');
  return (
    <>
      {holidayName ? (
        <Notice tone="warning" message={t('calendar.clash.holiday', { name: holidayName })} />
      ) : null}
      <ClashNotices clashes={clashes} />
    </>
  );
}

export function BookingEffect({ preview }: BookingEffectProps): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatDate } = useFormatter();
  const { formatLessonDate } = useLessonFormatter();
  const { dates, skippedDates, freeMinutes } = preview;
  const lastDate = dates.length > 1 && dates[dates.length - 1];
  if (freeMinutes < 0) {
    return <Notice tone="error" message={t('book.exceeds', { duration: formatDuration(-freeMinutes) })} />;
  }
  return (
    <Column>
      <BookingWarnings preview={preview} />
      <Card>
        <DetailRow label={t('book.lessons')} value={String(dates.length)} />
        {lastDate && <DetailRow label={t('book.lastLesson')} value={formatLessonDate(lastDate)} />}
        {skippedDates.length > 0 && (
          <DetailRow
            label={t('book.skipped')}
            value={skippedDates.map((date) => formatDate(date, 'short')).join(', ')}
          />
        )}
        <DetailRow label={t('book.freeAfter')} value={formatDuration(freeMinutes)} isTotal />
      </Card>
    </Column>
  );
}
