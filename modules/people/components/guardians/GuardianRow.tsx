import type { ReactElement } from 'react';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { ListRow } from '@/common/components/lists/ListRow';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

interface GuardianRowProps {
  guardian: Schemas['Guardian'] & { studentNames?: string[] };
  onPress?(): void;
}

export function GuardianRow({ guardian, onPress }: GuardianRowProps): ReactElement {
  const { formatPhone } = useFormatter();
  const { fullName, phone, email, studentNames } = guardian;
  return (
    <ListRow
      title={fullName}
      subtitle={joinDetails(phone ? formatPhone(phone) : email, studentNames?.map(getFirstName).join(', '))}
      leading={<Avatar name={fullName} />}
      onPress={onPress}
    />
  );
}
