import type { ReactElement } from 'react';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { IconTile } from '@/common/components/content/IconTile';

export function PayerAvatar({ kind, name }: Pick<Schemas['Payer'], 'kind' | 'name'>): ReactElement {
  return kind === 'company' ? <IconTile icon="business-outline" /> : <Avatar name={name} />;
}
