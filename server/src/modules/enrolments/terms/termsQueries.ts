import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { Enrolment } from '../schemas.js';
import type { AgreedTerms } from './agreedTerms.js';

/** Selects `AgreedTerms` from a row of `enrolments`. */
export const agreedTermsColumns = [
  'enrolments.billingMode',
  'enrolments.price',
  'enrolments.firstMonthPrice',
  sql<number | null>`enrolments.discount_pct::float8`.as('discountPct'),
  'enrolments.discountAmount',
  'enrolments.discountName',
  'enrolments.installmentCount',
  'enrolments.firstDueDate',
  'enrolments.payerId',
  'enrolments.enrolmentFee',
  'enrolments.nextBillingMonth',
] as const;

/** For a row of `enrolments`: its own payer, unless that is a former guardian. */
export const enrolmentPayerId = sql`(
  select id from payers
  where id = enrolments.payer_id and (kind <> 'guardian'
    or id in (select guardian_id from student_guardians where student_id = enrolments.student_id)))`;

/** For rows of `enrolments` and `students`. */
export const termsSummary = sql<
  Enrolment['terms']
>`case when enrolments.price is not null then json_build_object(
  'billingMode', enrolments.billing_mode,
  'price', enrolments.price::text,
  'discountAmount', enrolments.discount_amount::text,
  'discountName', enrolments.discount_name,
  'priceDifference', nullif(enrolments.price_difference, 0)::text,
  'amount', (enrolments.price - enrolments.discount_amount + enrolments.price_difference)::text,
  'installmentCount', enrolments.installment_count,
  'firstDueDate', enrolments.first_due_date,
  'enrolmentFee', enrolments.enrolment_fee::text,
  'payerName', (select name from payer_profiles where id = coalesce(${enrolmentPayerId}, students.payer_id))) end`;

function selectAgreedTerms({ database, unit }: UnitContext) {
  return database.selectFrom('enrolments').select(agreedTermsColumns).where('unitId', '=', unit.id);
}

export function getAgreedTerms(context: UnitContext, enrolmentId: string) {
  return selectAgreedTerms(context).where('id', '=', enrolmentId).executeTakeFirstOrThrow();
}

export function findUnpricedEnrolments(context: UnitContext, classId: string) {
  return selectAgreedTerms(context)
    .select(['id', 'startDate'])
    .where('classId', '=', classId)
    .where('status', '=', 'active')
    .where('price', 'is', null)
    .execute();
}

export type FirstPrice = Omit<AgreedTerms, 'firstMonthPrice' | 'discountName' | 'payerId' | 'enrolmentFee'>;

/** An enrolment that already has a price keeps its terms. */
export async function priceUnpricedEnrolments(
  { database, unit }: UnitContext,
  prices: (FirstPrice & { id: string })[],
) {
  await sql`
    update enrolments
    set billing_mode = input."billingMode", price = input.price, discount_pct = input."discountPct",
      discount_amount = input."discountAmount", installment_count = input."installmentCount",
      first_due_date = input."firstDueDate", next_billing_month = input."nextBillingMonth"
    from jsonb_to_recordset(${JSON.stringify(prices)}) as input(
      id uuid, "billingMode" billing_mode, price numeric, "discountPct" numeric, "discountAmount" numeric,
      "installmentCount" int, "firstDueDate" date, "nextBillingMonth" date)
    where enrolments.unit_id = ${unit.id} and enrolments.id = input.id and enrolments.price is null
  `.execute(database);
}

/** Records that the enrolments' fees, and their months before `nextMonth`, were invoiced or skipped. */
export async function markEnrolmentsBilled(
  { database, unit }: UnitContext,
  enrolmentIds: string[],
  nextMonth: string,
) {
  await database
    .updateTable('enrolments')
    .set({
      isFeePending: false,
      nextBillingMonth: sql`case when next_billing_month < ${nextMonth} then ${nextMonth} else next_billing_month end`,
    })
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`id = any(${enrolmentIds}::uuid[])`)
    .execute();
}
