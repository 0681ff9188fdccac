import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { DiscountSheet } from './DiscountSheet';

type Discount = Schemas['Discount'];

export function DiscountsSection(): ReactElement {
  const { t } = useTranslation(['billing', 'enrolments', 'common']);
  const { formatNumber } = useFormatter();
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<{ discount?: Discount } | null>(null);
  const discountsQuery = useApiQuery('/discounts', {});
  const deleteDiscount = useApiMutation('delete', '/discounts/{id}', {
    onSuccess: () => showToast(t('discounts.deleted')),
    onError: showErrorToast,
  });

  async function confirmDeletion({ id, name }: Discount): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discounts.deleteTitle', { name }),
      message: t('discounts.keepsEnrolments'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteDiscount.mutate({ path: { id } });
  }

  function renderRow(discount: Discount): ReactElement {
    return (
      <ListRow
        key={discount.id}
        title={discount.name}
        subtitle={t('enrolments:discountOf', { percent: formatNumber(discount.discountPct) })}
        leading={<IconTile icon="pricetag-outline" tone="accent" />}
        trailing={null}
        action={
          <IconButton
            icon="trash-outline"
            size="md"
            color="secondaryText"
            label={t('discounts.deleteLabel', { name: discount.name })}
            onPress={() => confirmDeletion(discount)}
          />
        }
        onPress={() => setOpenSheet({ discount })}
      />
    );
  }

  return (
    <Section title={t('discounts.title')}>
      <QueryView query={discountsQuery} skeleton={[2]}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>{items.map(renderRow)}</RowGroup>
          ) : (
            <Notice icon="pricetag-outline" message={t('discounts.empty')} />
          )
        }
      </QueryView>
      <Button
        label={t('discounts.add')}
        icon="add"
        variant="tonal"
        needsConnection
        onPress={() => setOpenSheet({})}
      />
      {openSheet && <DiscountSheet {...openSheet} onClose={() => setOpenSheet(null)} />}
    </Section>
  );
}
