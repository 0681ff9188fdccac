import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { useNow } from '@/common/hooks/useNow';

interface JoinLessonButtonProps {
  lesson: Pick<Schemas['Lesson'], 'meetingUrl' | 'status' | 'endsAt'>;
}

/** Opens an online lesson's video call, until the lesson ends. */
export function JoinLessonButton({ lesson }: JoinLessonButtonProps): ReactElement | null {
  const { t } = useTranslation('timetable');
  const openUrl = useOpenUrl();
  const now = useNow();
  const { meetingUrl, status, endsAt } = lesson;
  if (!meetingUrl || status === 'cancelled' || new Date(endsAt) < now) return null;
  return (
    <Button
      label={t('online.join')}
      icon="videocam-outline"
      variant="tonal"
      onPress={() => openUrl(meetingUrl)}
    />
  );
}
