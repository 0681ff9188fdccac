import type { UnitContext } from '../../context.js';
import { InvalidFieldError } from '../../errors/httpErrors.js';
import { getTranslator } from '../../i18n/translator.js';
import { formatAmount, parseAmount } from '../../values/money.js';
import {
  changeClassTeacher,
  createPrivateClass,
  getClassRow,
  queueRenewalCheck,
  updatePrivateClass,
} from '../classes/index.js';
import { enrolPrivateStudent, planTerms } from '../enrolments/index.js';
import { createInvoice, getEligiblePayer } from '../finance/index.js';
import { assertNotArchived, getPerson } from '../people/index.js';
import { getUnitSettings } from '../units/index.js';
import { formatHours, recordPackageActivity } from './events.js';
import { insertPackage, updatePackageRows } from './queries.js';
import { getPackage, getUnvoidedPackage, type PackageRecord } from './readService.js';
import { isDueForRenewal, resolveRenewalTask } from './renewalService.js';
import type { CreatePackageInput, HourPackage, UpdatePackageInput } from './schemas.js';

function assertExpiryNotPast({ today }: UnitContext, expiresOn?: string | null): void {
  if (expiresOn && expiresOn < today) {
    throw new InvalidFieldError('expiresOn', 'expiry_in_past', `expiresOn ${expiresOn} is before ${today}`);
  }
}

async function takeSeat(context: UnitContext, classId: string, input: CreatePackageInput): Promise<string> {
  const { studentId, payerId } = input;
  if (payerId) await getEligiblePayer(context, studentId, payerId);
  const { defaultDueDay } = await getUnitSettings(context);
  const request = { startDate: context.today, defaultDueDay, payerId };
  const terms = planTerms(context, await getClassRow(context, classId), request);
  return enrolPrivateStudent(context, { classId, studentId, terms });
}

async function invoicePackage(
  context: UnitContext,
  enrolmentId: string,
  input: CreatePackageInput,
): Promise<void> {
  const { studentId, minutes, price, installmentCount, firstDueDate } = input;
  const t = getTranslator(context.unit.language, 'hourPackages');
  const description = t('invoiceItem', { duration: formatHours(context, minutes) });
  await createInvoice(context, {
    studentId,
    enrolmentId,
    kind: 'tuition',
    items: [{ description, quantity: 1, unitPrice: price }],
    installmentCount,
    firstDueDate,
  });
}

/** Creates the package with its class and seat, and issues its invoice. */
export async function sellPackage(context: UnitContext, input: CreatePackageInput): Promise<HourPackage> {
  const { studentId, teacherId, minutes, expiresOn } = input;
  const { currency } = context.unit;
  const student = await getPerson(context, studentId, 'student');
  assertNotArchived(student);
  assertExpiryNotPast(context, expiresOn);
  const price = parseAmount(input.price, currency, 'price');

  const id = await createPrivateClass(context, { name: student.fullName, teacherId });
  const enrolmentId = await takeSeat(context, id, input);
  await insertPackage(context, {
    id,
    studentId,
    enrolmentId,
    minutes,
    expiresOn,
    price: formatAmount(price, currency),
  });
  if (price.gt(0)) await invoicePackage(context, enrolmentId, input);
  await resolveRenewalTask(context, studentId);
  if (expiresOn) await queueRenewalCheck(context);

  const hourPackage = await getPackage(context, id);
  await recordPackageActivity(context, 'package_sold', hourPackage);
  return hourPackage;
}

async function changeExpiry(
  context: UnitContext,
  record: PackageRecord,
  expiresOn: string | null,
): Promise<void> {
  const { id, lastLessonDate } = record;
  assertExpiryNotPast(context, expiresOn);
  if (expiresOn && lastLessonDate && expiresOn < lastLessonDate) {
    const message = `expiresOn ${expiresOn} is before the lesson on ${lastLessonDate}`;
    throw new InvalidFieldError('expiresOn', 'expiry_before_lesson', message);
  }
  const isRenewalPostponed = record.isRenewalRaised && !isDueForRenewal(context, { ...record, expiresOn });
  await updatePackageRows(context, [id], {
    expiresOn,
    isRenewalRaised: isRenewalPostponed ? false : undefined,
  });
  if (isRenewalPostponed) await resolveRenewalTask(context, record.studentId);
  await queueRenewalCheck(context);
}

/** Extends the package, or gives it and its remaining lessons to another teacher. */
export async function updatePackage(
  context: UnitContext,
  id: string,
  { teacherId, expiresOn, meetingUrl }: UpdatePackageInput,
): Promise<HourPackage> {
  const record = await getUnvoidedPackage(context, id);
  if (expiresOn !== undefined && expiresOn !== record.expiresOn)
    await changeExpiry(context, record, expiresOn);
  if (teacherId && teacherId !== record.teacherId) await changeClassTeacher(context, id, teacherId);
  if (meetingUrl !== undefined) await updatePrivateClass(context, id, { meetingUrl });
  await recordPackageActivity(context, 'package_updated', record);
  return getPackage(context, id);
}
