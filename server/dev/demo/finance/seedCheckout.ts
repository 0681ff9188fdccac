import { savePaymentDetails } from '../../../src/modules/checkout/details/detailsService.js';
import { reportPayment } from '../../../src/modules/checkout/notices/noticeService.js';
import { updateSettingsRow } from '../../../src/modules/units/queries.js';
import type { DemoNetwork } from '../demoNetwork.js';

/**
 * Gives each school its transfer details, and one overdue installment that its payer has reported as paid.
 * The last school charges interest.
 */
export async function seedCheckout({ schools }: DemoNetwork): Promise<void> {
  const lastSchool = schools.at(-1);
  if (lastSchool) await updateSettingsRow(lastSchool.context, { monthlyInterestPct: 1 });
  for (const { context, students } of schools) {
    await savePaymentDetails(context, {
      transferInstructions: `Banco Exemplo (000)\nBranch 0001, account 12345-6\nHorizonte Idiomas ${context.unit.name} Ltda.`,
      pixKey: `${context.unit.name.toLowerCase()}@example.com`,
      pixCity: 'São Paulo',
    });
    const studentIdsWithLogin = students.slice(0, 3).map(({ id }) => id);
    const installment = await context.database
      .selectFrom('installments')
      .select('id')
      .where('unitId', '=', context.unit.id)
      .where('outstanding', '=', true)
      .where('dueDate', '<', context.today)
      .where('studentId', 'not in', studentIdsWithLogin)
      .orderBy('dueDate', 'desc')
      .executeTakeFirst();
    if (installment) await reportPayment(context, { installmentIds: [installment.id] });
  }
}
