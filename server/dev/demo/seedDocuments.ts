import { Document, HeadingLevel, Packer, Paragraph } from 'docx';
import type { RequestContext } from '../../src/context.js';
import { contentTypes } from '../../src/fileFormats/fileTypes.js';
import { recordAcceptance } from '../../src/modules/documents/acceptance/acceptanceService.js';
import {
  findBlockers,
  storeContract,
  toContract,
} from '../../src/modules/documents/contracts/contractService.js';
import {
  createEnrolmentDrafts,
  queueDefaultContracts,
} from '../../src/modules/documents/contracts/defaultContractService.js';
import { createStarterFile } from '../../src/modules/documents/templates/starterTemplate.js';
import {
  fillTemplate,
  readTemplateFile,
  type TemplateFile,
} from '../../src/modules/documents/templates/templateFile.js';
import { findDefaultTemplate } from '../../src/modules/documents/templates/templateQueries.js';
import { createTemplate, updateTemplate } from '../../src/modules/documents/templates/templateService.js';
import { createAttachment } from '../../src/modules/documents/uploadService.js';
import { addCalendarDays } from '../../src/values/dates.js';
import { backdateContext, type DemoNetwork, type DemoSchool } from './demoNetwork.js';

const TEMPLATE_AGE_DAYS = 190;
const ATTACHMENT_AGE_DAYS = 40;
const CONTRACT_STUDENT_COUNT = 12;
const UNACCEPTED_STUDENT_INDEXES = [1, 2, 5, 8];

const proofOfEnrolment = `<h1>Proof of enrolment</h1>
<p>{{unit.legalName}}, tax ID {{unit.taxId}}, confirms that <b>{{student.fullName}}</b>, ID {{student.docId}},
attends {{class.name}} from {{enrolment.startDate}} to {{enrolment.endDate}}, on {{class.schedule}}.</p>
<p>{{unit.address}}<br>{{today}}</p>`;

const attachments = [
  {
    name: 'Placement test',
    isShared: true,
    text: 'Listening 17 of 20, reading 15 of 20, speaking 16 of 20.',
  },
  { name: 'Medical note', isShared: false, text: 'Should sit near the board until the new glasses arrive.' },
];

function backdateToSetup(context: RequestContext): RequestContext {
  return backdateContext(context, addCalendarDays(context.today, -TEMPLATE_AGE_DAYS));
}

/** The students with logins come first, so each of them has a contract. */
async function seedContracts(
  { context, students }: DemoSchool,
  { format, file }: TemplateFile,
): Promise<void> {
  const template = await findDefaultTemplate(context);
  if (!template) return;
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
    const enrolmentContext = backdateContext(context, startDate);
    const [draft] = await createEnrolmentDrafts(enrolmentContext, template, [id]);
    // A job would date the contract today, so it is filled here. A blocked one only raises its task.
    if (!draft || findBlockers(draft)) {
      await queueDefaultContracts(enrolmentContext, [id]);
      continue;
    }
    const content = fillTemplate(format, file.content, draft.data);
    const contract = await storeContract(enrolmentContext, toContract(draft, content));
    const studentIndex = students.findIndex((student) => student.id === draft.student.id);
    if (UNACCEPTED_STUDENT_INDEXES.includes(studentIndex)) continue;
    const fullName = draft.payer?.name ?? null;
    await recordAcceptance(enrolmentContext, contract, { method: 'desk', fullName, ipAddress: '192.0.2.10' });
  }
}

/** For the students with logins. */
async function seedAttachments({ context, students }: DemoSchool): Promise<void> {
  const attachmentContext = backdateContext(context, addCalendarDays(context.today, -ATTACHMENT_AGE_DAYS));
  for (const { name, isShared, text } of attachments) {
    const children = [new Paragraph({ text: name, heading: HeadingLevel.HEADING_1 }), new Paragraph(text)];
    const content = await Packer.toBuffer(new Document({ sections: [{ children }] }));
    const file = { name: `${name}.docx`, contentType: contentTypes.docx, content };
    for (const { id: studentId } of students.slice(0, 2)) {
      await createAttachment(attachmentContext, { kind: 'attachment', studentId, name, isShared, file });
    }
  }
}

export async function seedDocuments({ franchisorContext, schools }: DemoNetwork): Promise<void> {
  const networkContext = backdateToSetup(franchisorContext);
  const file = await readTemplateFile({
    name: 'Proof of enrolment.html',
    content: Buffer.from(proofOfEnrolment),
  });
  await updateTemplate(networkContext, (await createTemplate(networkContext, file)).id, { published: true });

  const starterFile = await readTemplateFile(await createStarterFile('en'));
  for (const school of schools) {
    const context = backdateToSetup(school.context);
    await updateTemplate(context, (await createTemplate(context, starterFile)).id, { isDefault: true });
  }
  const [school] = schools;
  if (!school) return;
  await createTemplate(
    backdateToSetup(school.context),
    await readTemplateFile(await createStarterFile('pt-BR')),
  );
  await seedContracts(school, starterFile);
  await seedAttachments(school);
}
