import type { RequestContext } from '../../src/context.js';
import { generateDefaultContracts } from '../../src/modules/documents/contractService.js';
import { createStarterFile } from '../../src/modules/documents/starterTemplate.js';
import { createTemplate, updateTemplate } from '../../src/modules/documents/templateService.js';
import { addCalendarDays } from '../../src/values/dates.js';
import { backdateContext, type DemoNetwork, type DemoSchool } from './demoNetwork.js';

const TEMPLATE_AGE_DAYS = 190;
const CONTRACT_STUDENT_COUNT = 12;

const proofOfEnrolment = `<h1>Proof of enrolment</h1>
<p>{{unit.legalName}}, tax ID {{unit.taxId}}, confirms that <b>{{student.fullName}}</b>, ID {{student.docId}},
attends {{class.name}} from {{enrolment.startDate}} to {{enrolment.endDate}}, on {{class.schedule}}.</p>
<p>{{unit.address}}<br>{{today}}</p>`;

function backdateToSetup(context: RequestContext): RequestContext {
  return backdateContext(context, addCalendarDays(context.today, -TEMPLATE_AGE_DAYS));
}

/** The students with logins come first, so each of them has a contract. */
async function seedContracts({ context, students }: DemoSchool): Promise<void> {
  const enrolments = await context.database
    .selectFrom('enrolments')
    .innerJoin('invoices', 'invoices.enrolmentId', 'enrolments.id')
    .select(['enrolments.id', 'enrolments.startDate'])
    .distinct()
    .where('enrolments.status', '=', 'active')
    .where('invoices.kind', '=', 'tuition')
    .where('invoices.status', '<>', 'cancelled')
    .where(
      'enrolments.studentId',
      'in',
      students.slice(0, CONTRACT_STUDENT_COUNT).map(({ id }) => id),
    )
    .execute();
  for (const { id, startDate } of enrolments) {
    await generateDefaultContracts(backdateContext(context, startDate), [id]);
  }
}

export async function seedDocuments({ franchisorContext, schools }: DemoNetwork): Promise<void> {
  const networkContext = backdateToSetup(franchisorContext);
  const file = { name: 'Proof of enrolment.html', content: Buffer.from(proofOfEnrolment) };
  await updateTemplate(networkContext, (await createTemplate(networkContext, file)).id, { published: true });

  const starterFile = await createStarterFile('en');
  for (const school of schools) {
    const context = backdateToSetup(school.context);
    await updateTemplate(context, (await createTemplate(context, starterFile)).id, { isDefault: true });
  }
  const [school] = schools;
  if (!school) return;
  await createTemplate(backdateToSetup(school.context), await createStarterFile('pt-BR'));
  await seedContracts(school);
}
