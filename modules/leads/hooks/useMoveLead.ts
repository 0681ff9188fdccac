import type { InfiniteData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { createQueryOptions, useCacheScope } from '@/common/api/hooks/useApiQuery';
import { invalidateAllQueries, queryClient } from '@/common/api/queryClient';
import type { ApiOutput, Schemas } from '@/common/api/types';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import { showToast, showUndoToast } from '@/common/feedback/toastStore';
import { getLeadCount, leadStages, type BoardLead, type LeadStage } from '../leadStages';

type ColumnData = InfiniteData<ApiOutput<'get', '/leads'>>;

/** Puts `lead` at the top of its stage's column, and takes it out of `previousStage`. */
function moveCachedLead(
  lead: BoardLead,
  previousStage: LeadStage,
  search: string | undefined,
  scope: string,
): void {
  for (const stage of [previousStage, lead.stage]) {
    queryClient.setQueryData<ColumnData>(
      ['/leads', { query: { stage, search } }, scope, 'pages'],
      (column) =>
        column && {
          ...column,
          pages: column.pages.map((page, index) => {
            const otherLeads = page.items.filter(({ id }) => id !== lead.id);
            return {
              ...page,
              items: stage === lead.stage && index === 0 ? [lead, ...otherLeads] : otherLeads,
            };
          }),
        },
    );
  }
  const { queryKey } = createQueryOptions('/leads/counts', { query: { search } });
  queryClient.setQueryData<Schemas['LeadCounts']>(queryKey, (counts) => {
    const changeByStage = { [lead.stage]: 1, [previousStage]: -1 };
    const stages = leadStages.map((stage) => ({
      stage,
      leadCount: getLeadCount(counts, stage) + (changeByStage[stage] ?? 0),
    }));
    return counts && { ...counts, stages };
  });
}

/** Moves a card at once, and moves it back when the server does not save the stage. */
export function useMoveLead(
  search: string | undefined,
  onMoved: (lead: BoardLead) => void,
): (lead: BoardLead, stage: LeadStage) => Promise<void> {
  const { t } = useTranslation('leads');
  const scope = useCacheScope();
  const updateLead = useApiMutation('patch', '/leads/{id}');

  return async (lead, stage) => {
    if (stage === lead.stage) return;
    playSuccessHaptic();
    // A response that is already on its way would put the card back.
    await Promise.all(
      ['/leads', '/leads/counts'].map((path) => queryClient.cancelQueries({ queryKey: [path] })),
    );
    moveCachedLead({ ...lead, stage, lostReason: null }, lead.stage, search, scope);
    try {
      await updateLead.mutateAsync({ path: { id: lead.id }, body: { stage } });
      showUndoToast(t('toasts.moved', { name: lead.name, stage: t(`stages.${stage}`) }), () =>
        updateLead.mutateAsync({
          path: { id: lead.id },
          body: { stage: lead.stage, lostReason: lead.lostReason },
        }),
      );
      onMoved({ ...lead, stage });
    } catch (error) {
      moveCachedLead(lead, stage, search, scope);
      showToast(`${t('toasts.notMoved', { name: lead.name })} ${getErrorMessage(error)}`, 'error');
      invalidateAllQueries();
    }
  };
}
