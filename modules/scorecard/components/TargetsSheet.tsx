import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { ApiOutput } from '@/common/api/types';
import { Sheet } from '@/common/components/sheets/Sheet';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireNumber } from '@/common/forms/validation';
import { rateNames } from '../metrics';

const targetSchema = allowBlank(requireNumber({ min: 0, max: 100, maxDecimals: 1 }));
const schema = z.object({
  renewalPct: targetSchema,
  seatsPct: targetSchema,
  overduePct: targetSchema,
  conversionPct: targetSchema,
});

interface TargetsSheetProps {
  /** The franchisor's own unit holds the network's targets. */
  unitId: string;
  subtitle: string;
  onClose(): void;
}

function TargetsForm({
  unitId,
  subtitle,
  onClose,
  targets: { own, inherited },
}: TargetsSheetProps & { targets: ApiOutput<'get', '/units/{id}/targets'> }): ReactElement {
  const { t } = useTranslation('scorecard');
  const { formatDecimalInput, formatNumber } = useFormatter();
  const setTargets = useApiMutation('put', '/units/{id}/targets');
  const form = useAppForm({
    schema,
    defaultValues: {
      renewalPct: formatDecimalInput(own.renewalPct),
      seatsPct: formatDecimalInput(own.seatsPct),
      overduePct: formatDecimalInput(own.overduePct),
      conversionPct: formatDecimalInput(own.conversionPct),
    },
    async onSubmit(body) {
      await setTargets.mutateAsync({ path: { id: unitId }, body });
      onClose();
      showToast(t('targets.saved'));
    },
  });
  return (
    <FormSheet title={t('targets.title')} subtitle={subtitle} form={form} needsConnection onClose={onClose}>
      {rateNames.map((name) => {
        const inheritedPct = inherited[`${name}Pct`];
        return (
          <TextField
            key={name}
            control={form.control}
            name={`${name}Pct`}
            kind="decimal"
            label={t(`metrics.${name}.target`)}
            hint={
              inheritedPct === null ? undefined : t('targets.inherited', { pct: formatNumber(inheritedPct) })
            }
          />
        );
      })}
    </FormSheet>
  );
}

export function TargetsSheet(props: TargetsSheetProps): ReactElement {
  const { t } = useTranslation('scorecard');
  const query = useApiQuery('/units/{id}/targets', { path: { id: props.unitId } });
  if (hasContent(query)) return <TargetsForm {...props} targets={query.data} />;
  return (
    <Sheet title={t('targets.title')} subtitle={props.subtitle} onClose={props.onClose}>
      <QueryFallback query={query} skeleton={['form']} />
    </Sheet>
  );
}
