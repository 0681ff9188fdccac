import { groupBy } from '../../../values/groupBy.js';
import type { MatchReason } from '../lines/lineSchemas.js';
import { findSenderName, toNameWords, toTaxIdKey, type MemoName, type ParsedMemo } from './memo.js';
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

type IndexedSender = Sender & { words: string[]; cpf: string | undefined };

function toIndexedSender({ payerId, name, taxId, reason }: Sender): IndexedSender {
  const words = toNameWords(name.replace(/\d/g, ' '));
  const digits = taxId?.replace(/\D/g, '');
  return { payerId, name, taxId, reason, words, cpf: digits?.length === CPF_LENGTH ? digits : undefined };
}

/** The first word with the initial of each later one: "ana paula lima" gives "ana p" and "ana l". */
function listInitialKeys([firstWord, ...laterWords]: string[]): string[] {
  return [...new Set(laterWords.map((word) => `${firstWord} ${word[0]}`))];
}

/** Undefined when either side has no CPF to compare. */
function compareCpf({ cpf }: IndexedSender, memo: ParsedMemo): boolean | undefined {
  if (!cpf) return undefined;
  if (memo.maskedCpf) return cpf.slice(3, 9) === memo.maskedCpf;
  return memo.hasWholeTaxId ? memo.taxIdKeys.some((key) => key === toTaxIdKey(cpf)) : undefined;
}

function listNameReasons({ reason }: Sender, fit: NameFit): MatchReason[] {
  if (fit === 'similar') return ['similar_name'];
  return fit === 'full' ? [reason] : [reason, 'shortened_name'];
}

function createNameEvidence(sender: IndexedSender, fit: NameFit, memo: ParsedMemo): PayerEvidence {
  const { payerId, reason } = sender;
  const reasons = listNameReasons(sender, fit);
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
  private readonly sendersByFirstWordAndInitial: Map<string, { sender: IndexedSender }[]>;
  private readonly sendersByLastAndFirstWord: Map<string, Map<string, IndexedSender[]>>;

  constructor(senders: Sender[]) {
    const recordedSenders = senders.filter(({ reason }) => reason !== 'remembered_name').map(toIndexedSender);
    this.sendersByTaxId = groupBy(senders, ({ taxId }) => toTaxIdKey(taxId ?? ''));
    this.sendersByRememberedName = groupBy(senders, ({ name, reason }) =>
      reason === 'remembered_name' ? name : undefined,
    );
    this.sendersByPrefix = groupBy(recordedSenders, ({ words }) => words[0]?.slice(0, PREFIX_LENGTH));
    this.sendersByFirstWordAndInitial = groupBy(
      recordedSenders.flatMap((sender) => listInitialKeys(sender.words).map((key) => ({ key, sender }))),
      ({ key }) => key,
    );
    const sendersByLastWord = groupBy(recordedSenders, ({ words }) => words.at(-1));
    this.sendersByLastAndFirstWord = new Map(
      [...sendersByLastWord].map(([lastWord, group]) => [lastWord, groupBy(group, ({ words }) => words[0])]),
    );
  }

  /** The payers with the strongest kind of evidence that the memo has for anyone, remembered ones first. */
  findPayers(memo: ParsedMemo, trustsRememberedName: boolean): PayerEvidence[] {
    const taxIdEvidence = this.findTaxIdEvidence(memo);
    // Only a name with its masked CPF is as strong as a whole tax id.
    const names = taxIdEvidence.length > 0 && !memo.maskedCpf ? [] : memo.names;
    const rememberedEvidence = this.findRememberedEvidence(memo, trustsRememberedName);
    const evidence = taxIdEvidence.concat(
      ...names.map((name, index) => this.findNameEvidence(name, index, memo)),
      rememberedEvidence,
    );
    const highestStrength = evidence.reduce((highest, { strength }) => Math.max(highest, strength), 0);
    const evidenceByPayer = new Map<string, PayerEvidence>();
    for (const item of evidence) {
      if (item.strength === highestStrength && !evidenceByPayer.has(item.payerId))
        evidenceByPayer.set(item.payerId, item);
    }
    const rememberedIds = new Set(rememberedEvidence.map(({ payerId }) => payerId));
    const getRank = ({ payerId }: PayerEvidence): number => (rememberedIds.has(payerId) ? 0 : 1);
    return [...evidenceByPayer.values()].sort((first, second) => getRank(first) - getRank(second));
  }

  private findTaxIdEvidence({ taxIdKeys }: ParsedMemo): PayerEvidence[] {
    return taxIdKeys
      .flatMap((key) => this.sendersByTaxId.get(key) ?? [])
      .map(({ payerId }) => ({ payerId, strength: evidenceStrengths.taxId, reasons: ['tax_id'] }));
  }

  private findNameEvidence(name: MemoName, nameIndex: number, memo: ParsedMemo): PayerEvidence[] {
    // A single word after the sender's name is their bank or a purpose.
    if (nameIndex > 0 && name.words.length === 1) return [];
    const evidence: PayerEvidence[] = [];
    for (const senders of this.findPossibleSenders(name.words)) {
      for (const sender of senders) {
        const fit = findNameFit(name, sender.words);
        if (fit) evidence.push(createNameEvidence(sender, fit, memo));
      }
    }
    return evidence;
  }

  /** Narrows the senders for `findNameFit`, because hundreds can share a first name or a surname. */
  private findPossibleSenders(memoWords: string[]): IndexedSender[][] {
    const [firstWord = ''] = memoWords;
    const [initialKey] = listInitialKeys(memoWords);
    const sendersWithFirstName = initialKey
      ? this.sendersByFirstWordAndInitial.get(initialKey)?.map(({ sender }) => sender)
      : this.sendersByPrefix.get(firstWord.slice(0, PREFIX_LENGTH));
    const groups = [sendersWithFirstName ?? []];
    for (const word of memoWords) {
      this.sendersByLastAndFirstWord.get(word)?.forEach((senders, firstName) => {
        if (firstName.startsWith(firstWord) || memoWords.includes(firstName)) groups.push(senders);
      });
    }
    return groups;
  }

  private findRememberedEvidence(memo: ParsedMemo, isTrusted: boolean): PayerEvidence[] {
    const strength = isTrusted ? evidenceStrengths.name : evidenceStrengths.weak;
    const senders = this.sendersByRememberedName.get(findSenderName(memo) ?? '') ?? [];
    return senders.map(({ payerId, reason }) => ({ payerId, strength, reasons: [reason] }));
  }
}
