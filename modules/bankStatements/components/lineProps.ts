import type { Schemas } from '@/common/api/types';
import type { PayerReference } from '@/modules/finance';
import type { LineActions } from '../hooks/useLineActions';

export interface LineSheetState {
  kind: 'menu' | 'payers' | 'match' | 'split' | 'expense';
  line: Schemas['BankLine'];
  payer?: PayerReference;
}

export interface LineProps {
  line: Schemas['BankLine'];
  actions: LineActions;
  onOpenSheet(sheet: LineSheetState): void;
}
