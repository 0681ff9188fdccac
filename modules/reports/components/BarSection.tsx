import type { ComponentProps, ReactElement } from 'react';
import { BarList } from '@/common/charts/BarList';
import { Section } from '@/common/components/layout/Section';

/** A titled BarList that is left out when it has no rows. */
export function BarSection({
  title,
  ...listProps
}: { title: string } & ComponentProps<typeof BarList>): ReactElement | null {
  if (listProps.items.length === 0) return null;
  return (
    <Section title={title}>
      <BarList {...listProps} />
    </Section>
  );
}
