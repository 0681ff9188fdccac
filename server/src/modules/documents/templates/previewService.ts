import type { UnitContext } from '../../../context.js';
import type { TemplateFormat } from '../../../database/schema.generated.js';
import { isLargeFile } from '../../../fileFormats/fileSize.js';
import type { UploadedFile } from '../../../http/defineRoute.js';
import { runTask } from '../../../subprocess/runTask.js';
import { addCalendarMonths } from '../../../values/dates.js';
import { createMergeData } from '../contracts/mergeData.js';
import { getUnitProfile } from '../contracts/mergeDataQueries.js';
import type { MergeTag } from '../schemas.js';
import { renderTemplateViewTask, validateTemplateTask } from '../subprocessTasks.js';
import { getTagValue, rowTags, valueTags, type MergeData } from './mergeTags.js';
import type { TemplateFile } from './templateFile.js';

const SAMPLE_MONTH_COUNT = 3;

/** A fictitious student and enrolment, with the unit's real profile where it is filled. */
async function createSampleData(context: UnitContext): Promise<MergeData> {
  const { today } = context;
  const profile = await getUnitProfile(context);
  return createMergeData(context, {
    unitProfile: {
      name: profile.name,
      legalName: profile.legalName ?? profile.name,
      taxId: profile.taxId ?? '12.345.678/0001-90',
      address: profile.address ?? 'Av. Central, 100',
      phone: profile.phone ?? '+551130000000',
    },
    student: {
      fullName: 'Laura Silva',
      docId: '123.456.789-00',
      birthDate: '2012-05-14',
      phone: '+5511988880001',
      email: 'laura@example.com',
      address: 'Av. Aurora, 250',
      guardianName: 'Daniel Silva',
      payer: {
        id: 'sample',
        kind: 'guardian',
        name: 'Daniel Silva',
        taxId: '987.654.321-00',
        phone: '+5511988880002',
        email: 'daniel@example.com',
      },
    },
    enrolment: {
      className: 'English B1',
      level: 'B1',
      room: '2',
      teacherName: 'Emma Costa',
      slots: [1, 3].map((weekday) => ({ weekday, start: '18:00' })),
      classStartDate: today,
      classEndDate: addCalendarMonths(today, SAMPLE_MONTH_COUNT),
      startDate: today,
      endDate: null,
      billingMode: 'course',
      price: '1000',
      firstMonthPrice: null,
      priceDifference: '0',
      discountPct: 10,
      discountAmount: '100',
      discountName: null,
      installmentCount: SAMPLE_MONTH_COUNT,
      firstDueDate: today,
      defaultDueDay: 10,
      enrolmentFee: null,
      nextBillingMonth: null,
      payerId: null,
      payer: null,
    },
  });
}

export async function renderPreview(
  context: UnitContext,
  format: TemplateFormat,
  content: Buffer,
): Promise<string> {
  const data = await createSampleData(context);
  const isLarge = await isLargeFile(content);
  return String(await runTask(context, renderTemplateViewTask, [format, content, data], { isLarge }));
}

/** Validates an upload, lists its tags, and renders it once with sample data. */
export async function readTemplateUpload(context: UnitContext, upload: UploadedFile): Promise<TemplateFile> {
  const isLarge = await isLargeFile(upload.content);
  return runTask(context, validateTemplateTask, [upload, await createSampleData(context)], { isLarge });
}

export async function listMergeTags(context: UnitContext): Promise<MergeTag[]> {
  const data = await createSampleData(context);
  return [...valueTags, ...rowTags].map((tag) => ({
    tag,
    example: getTagValue(tag, data, data.installments[0]),
  }));
}
