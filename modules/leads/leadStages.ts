import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import type { ColorRole } from '@/common/theme';

export type LeadStage = Schemas['LeadStage'];
export type BoardLead = Schemas['LeadSummary'];

export const leadStages: LeadStage[] = ['new', 'contacted', 'trial', 'proposal', 'won', 'lost'];

export const colorByStage: Record<LeadStage, ColorRole> = {
  new: 'info',
  contacted: 'primary',
  trial: 'accent',
  proposal: 'warning',
  won: 'success',
  lost: 'outline',
};

export const iconByStage: Record<LeadStage, IconName> = {
  new: 'person-add-outline',
  contacted: 'chatbubble-outline',
  trial: 'easel-outline',
  proposal: 'document-text-outline',
  won: 'trophy-outline',
  lost: 'close-circle-outline',
};

export function getLeadCount(counts: Schemas['LeadCounts'] | undefined, stage: LeadStage): number {
  return counts?.stages.find((row) => row.stage === stage)?.leadCount ?? 0;
}
