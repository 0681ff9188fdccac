import { groupBy } from '../../../values/groupBy.js';
import type { MatchReason } from '../lines/lineSchemas.js';
import { findSenderName, toNameWords, toTaxIdKey, type ParsedMemo } from './memo.js';
import { findNameFit, type NameFit } from './nameFit.js';

const CPF_LENGTH = 11;
const PREFIX_LENGTH = 3;

/** Someone from whose account a payer's money can come. */
export interface Sender {
  payerId: string;
  name: string;
  taxId: string | null;
  reason: Extract<MatchReason, 'payer_name' | 'guardian_name' | 'student_name' | 'remembered_name'>;
}

export const evidenceStrengths = { weak: 1, name: 2, taxId: 3 };

export interface PayerEvidence {
  payerId: string;
  strength: number;
  reasons: MatchReason[];
}

type IndexedSender = Sender & { words: string[] };

/** Undefined when either side has no CPF to compare. */
function compareCpf({ taxId }: Sender, memo: ParsedMemo): boolean | undefined {
  const digits = taxId?.replace(/\D/g, '');
  if (digits?.length !== CPF_LENGTH) return undefined;
  if (memo.maskedCpf) return digits.slice(3, 9) === memo.maskedCpf;
  return memo.hasWholeTaxId ? memo.taxIdKeys.some((key) => key === toTaxIdKey(digits)) : undefined;
}

function createNameEvidence(sender: Sender, fit: NameFit, memo: ParsedMemo): PayerEvidence {
  const { payerId, reason } = sender;
  const reasonsByFit: Record<NameFit, MatchReason[]> = {
    full: [reason],
    shortened: [reason, 'shortened_name'],
    similar: ['similar_name'],
  };
  const reasons = reasonsByFit[fit];
  const hasSameCpf = compareCpf(sender, memo);
  if (hasSameCpf) return { payerId, strength: evidenceStrengths.taxId, reasons: [...reasons, 'tax_id'] };
  // A student for whom someone else pays seldom sends the money, so only their full name counts.
  const isWeak =
    hasSameCpf === false || fit === 'similar' || (fit === 'shortened' && reason === 'student_name');
  return { payerId, strength: isWeak ? evidenceStrengths.weak : evidenceStrengths.name, reasons };
}

/** Finds the payers whom a memo can name. */
export class SenderIndex {
  private readonly sendersByTaxId: Map<string, Sender[]>;
  private readonly sendersByRememberedName: Map<string, Sender[]>;
  private readonly sendersByPrefix: Map<string, IndexedSender[]>;
  private readonly sendersByLastWord: Map<string, IndexedSender[]>;

  constructor(senders: Sender[]) {
    const recordedSenders = senders
      .filter(({ reason }) => reason !== 'remembered_name')
      .map((sender) => ({ ...sender, words: toNameWords(sender.name.replace(/\d/g, ' ')) }));
    this.sendersByTaxId = groupBy(senders, ({ taxId }) => toTaxIdKey(taxId ?? ''));
    this.sendersByRememberedName = groupBy(senders, ({ name, reason }) =>
      reason === 'remembered_name' ? name : undefined,
    );
    this.sendersByPrefix = groupBy(recordedSenders, ({ words }) => words[0]?.slice(0, PREFIX_LENGTH));
    this.sendersByLastWord = groupBy(recordedSenders, ({ words }) => words.at(-1));
  }

  /** The payers with the strongest kind of evidence that the memo has for anyone. */
  findPayers(memo: ParsedMemo, trustsRememberedName: boolean): PayerEvidence[] {
    const evidence = [
      ...this.findTaxIdEvidence(memo),
      ...memo.names.flatMap((words, index) => this.findNameEvidence(words, index, memo)),
      ...this.findRememberedEvidence(memo, trustsRememberedName),
    ];
    const highestStrength = evidence.reduce((highest, { strength }) => Math.max(highest, strength), 0);
    const strongestEvidence = evidence.filter(({ strength }) => strength === highestStrength);
    return [...groupBy(strongestEvidence, ({ payerId }) => payerId).values()].flatMap((items) =>
      items.slice(0, 1),
    );
  }

  private findTaxIdEvidence({ taxIdKeys }: ParsedMemo): PayerEvidence[] {
    return taxIdKeys
      .flatMap((key) => this.sendersByTaxId.get(key) ?? [])
      .map(({ payerId }) => ({ payerId, strength: evidenceStrengths.taxId, reasons: ['tax_id'] }));
  }

  private findNameEvidence(words: string[], nameIndex: number, memo: ParsedMemo): PayerEvidence[] {
    // A single word after the sender's name is their bank or a purpose.
    if (nameIndex > 0 && words.length === 1) return [];
    const senders = [
      this.sendersByPrefix.get(words[0]?.slice(0, PREFIX_LENGTH) ?? ''),
      ...words.map((word) => this.sendersByLastWord.get(word)),
    ];
    const evidence: PayerEvidence[] = [];
    for (const group of senders) {
      for (const sender of group ?? []) {
        const fit = findNameFit(words, sender.words);
        if (fit) evidence.push(createNameEvidence(sender, fit, memo));
      }
    }
    return evidence;
  }

  private findRememberedEvidence(memo: ParsedMemo, isTrusted: boolean): PayerEvidence[] {
    const strength = isTrusted ? evidenceStrengths.name : evidenceStrengths.weak;
    const senders = this.sendersByRememberedName.get(findSenderName(memo) ?? '') ?? [];
    return senders.map(({ payerId, reason }) => ({ payerId, strength, reasons: [reason] }));
  }
}
