import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';

interface StudentReachRowProps {
  student: Schemas['AnnouncementPreview']['students'][number] & { isRead?: boolean };
}

/** A student, with the ways in which an announcement reaches their family. */
export function StudentReachRow({ student }: StudentReachRowProps): ReactElement {
  const { t } = useTranslation('announcements');
  const { fullName, hasApp, hasWhatsApp, hasEmail, isRead } = student;
  const channels = joinDetails(
    hasApp && t('reach.app'),
    hasWhatsApp && t('reach.whatsApp'),
    hasEmail && t('reach.email'),
  );
  return (
    <ListRow
      title={fullName}
      subtitle={channels || t('reach.none')}
      subtitleColor={channels ? undefined : 'warning'}
      leading={<Avatar name={fullName} />}
      trailing={isRead && <Badge label={t('read')} tone="success" />}
    />
  );
}
