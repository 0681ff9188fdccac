import { sql } from 'kysely';
import type { RequestContext } from '../../../src/context.js';
import { addCalendarDays } from '../../../src/values/dates.js';
import { readStatement } from '../../../src/workflows/bankStatements/reading/readStatement.js';
import { createStatement } from '../../../src/workflows/bankStatements/uploadService.js';
import { createOfxContent, toBankSpelling, type Transaction } from '../../statementFiles.js';
import type { DemoNetwork } from '../demoNetwork.js';

const PERIOD_DAY_COUNT = 10;

/** The period's transfers except the first, which never reached the bank, eight new ones, and its expenses. */
async function findTransactions({ database, unit, today }: RequestContext): Promise<Transaction[]> {
  const startDate = addCalendarDays(today, -PERIOD_DAY_COUNT);
  const { rows } = await sql<Transaction>`
    (select received_on as date, amount, 'PIX RECEBIDO ' || name as memo
      from receipts join payer_profiles as payer on payer.id = payer_id
      where receipts.unit_id = ${unit.id} and method in ('pix', 'transfer') and received_on >= ${startDate}
      order by number offset 1)
    union all
    (select due_date, amount - paid_amount,
        case when row_number() over (order by due_date, name) % 3 = 1
          then 'TED ' || regexp_replace(name, '^(.).* ', '\\1 ') else 'PIX RECEBIDO ' || name end
      from installments join payer_profiles as payer on payer.id = payer_id
      where installments.unit_id = ${unit.id} and outstanding and due_date between ${startDate} and ${today}
      order by due_date, name limit 8)
    union all
    select date, -amount, 'PAGAMENTO ' || note from expenses where unit_id = ${unit.id} and date >= ${startDate}
  `.execute(database);
  return [
    ...rows.map((row) => ({ ...row, memo: toBankSpelling(row.memo) })),
    { date: startDate, amount: '12.47', memo: 'RENDIMENTO APLICACAO AUTOMATICA' },
    { date: addCalendarDays(today, -3), amount: '415.00', memo: 'PIX RECEBIDO OLGA TAKEDA' },
    { date: addCalendarDays(today, -2), amount: '-49.90', memo: 'TARIFA PACOTE DE SERVICOS' },
  ];
}

/** Gives the first school a statement that is ready to check. */
export async function seedBankStatements({ schools }: DemoNetwork): Promise<void> {
  for (const { context } of schools.slice(0, 1)) {
    const file = { name: 'extrato.ofx', content: createOfxContent(await findTransactions(context)) };
    await createStatement(context, file, await readStatement(file, context.unit));
  }
}
