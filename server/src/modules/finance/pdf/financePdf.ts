import type Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { PdfBlock } from '../../../pdf/definition.js';
import { renderUnitPdf } from '../../../pdf/renderUnitPdf.js';
import { formatCurrency } from '../../../values/money.js';
import type { Payer } from '../payers/payerSchemas.js';

type OptionalField = [label: string, value: string | null | false];

interface FinanceDocument {
  title: string;
  subtitle?: string;
  /** A false entry is skipped. */
  blocks: (PdfBlock | false)[];
}

export function createMoneyFormatter({ unit }: UnitContext): (amount: Big | string) => string {
  return (amount) => formatCurrency(amount, unit.currency, unit.language);
}

/** Omits the fields that have no value. */
export function createFieldsBlock(fields: OptionalField[]): PdfBlock {
  return { type: 'fields', fields: fields.flatMap(([label, value]) => (value ? [{ label, value }] : [])) };
}

export function listPayerFields(
  { unit }: UnitContext,
  payer: Pick<Payer, 'name'> & Partial<Payer>,
): OptionalField[] {
  const t = getTranslator(unit.language, 'finance', 'pdf');
  return [
    [t('payer'), payer.name],
    [t('taxId'), payer.taxId ?? null],
    [t('contactName'), payer.contactName ?? null],
    [t('orderNumber'), payer.orderNumber ?? null],
  ];
}

/** Renders a document in the unit's language. Its title is also its file name. */
export async function renderFinancePdf(
  context: UnitContext,
  { title, subtitle, blocks }: FinanceDocument,
): Promise<FileResponse> {
  const content = await renderUnitPdf(context, {
    language: context.unit.language,
    title,
    subtitle,
    blocks: blocks.filter((block) => block !== false),
  });
  return { content, contentType: 'application/pdf', fileName: `${title}.pdf` };
}
