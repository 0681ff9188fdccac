import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { formatDate } from '../../../values/dates.js';
import { getLocale, type Language } from '../../../values/language.js';
import { formatCurrency, sumAmounts } from '../../../values/money.js';
import { formatPhone } from '../../../values/phone.js';
import { calculateDiscount } from '../../finance/index.js';
import type { MergeData } from '../templates/mergeTags.js';
import type { MergeEnrolment, MergeStudent, UnitProfile } from './mergeDataQueries.js';

type ContactField = 'fullName' | 'docId' | 'birthDate' | 'phone' | 'email' | 'address';
type GuardianField = 'guardianName' | 'guardianDocId' | 'guardianPhone' | 'guardianEmail';

export interface MergeRecords {
  unitProfile: UnitProfile;
  student: Pick<MergeStudent, ContactField | GuardianField>;
  enrolment?: Omit<MergeEnrolment, 'id' | 'studentId' | 'classId'>;
}

type Enrolment = NonNullable<MergeRecords['enrolment']>;

/** Such as "Monday 18:00 and Wednesday 18:00". */
function formatSchedule(slots: Enrolment['slots'], language: Language): string {
  const locale = getLocale(language);
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'long', timeZone: 'UTC' });
  // 1 January 2024 was a Monday, ISO weekday 1.
  const labels = slots.map(
    ({ weekday, start }) => `${weekdayFormat.format(Date.UTC(2024, 0, weekday))} ${start}`,
  );
  return new Intl.ListFormat(locale).format(labels);
}

/** What is invoiced or, before there is an invoice, the class's price less the discount. */
function getTuitionTotal(
  { installments, tuitionAmount, discountPct }: Enrolment,
  currency: string,
): Big | null {
  if (installments.length > 0) return sumAmounts(installments.map((installment) => installment.amount));
  if (tuitionAmount === null) return null;
  const price = new Big(tuitionAmount);
  return price.minus(calculateDiscount(price, { discountPct: Number(discountPct ?? 0) }, currency));
}

function getEnrolmentValues({ unit }: UnitContext, enrolment: Enrolment): MergeData['values'] {
  const { language, currency } = unit;
  const total = getTuitionTotal(enrolment, currency);
  const installmentCount = enrolment.installments.length || enrolment.installmentCount;
  return {
    'class.name': enrolment.className,
    'class.level': enrolment.level,
    'class.teacherName': enrolment.teacherName,
    'class.room': enrolment.room,
    'class.schedule': formatSchedule(enrolment.slots, language),
    'class.startDate': formatDate(enrolment.classStartDate, language),
    'class.endDate': formatDate(enrolment.classEndDate, language),
    'enrolment.startDate': formatDate(enrolment.startDate, language),
    'enrolment.endDate': formatDate(enrolment.endDate ?? enrolment.classEndDate, language),
    'enrolment.discountPct': `${Number(enrolment.discountPct ?? 0).toLocaleString(getLocale(language))}%`,
    'enrolment.total': total && formatCurrency(total, currency, language),
    'enrolment.installmentCount': installmentCount?.toString(),
  };
}

/** Every tag's value, written in the unit's language. */
export function createMergeData(context: UnitContext, records: MergeRecords): MergeData {
  const { language, currency } = context.unit;
  const { unitProfile, student, enrolment } = records;
  const hasGuardian = student.guardianName !== null;
  return {
    values: {
      'student.fullName': student.fullName,
      'student.docId': student.docId,
      'student.birthDate': student.birthDate && formatDate(student.birthDate, language),
      'student.phone': formatPhone(student.phone),
      'student.email': student.email,
      'student.address': student.address,
      'student.guardianName': student.guardianName,
      'payer.fullName': student.guardianName ?? student.fullName,
      'payer.docId': hasGuardian ? student.guardianDocId : student.docId,
      'payer.phone': formatPhone(hasGuardian ? student.guardianPhone : student.phone),
      'payer.email': hasGuardian ? student.guardianEmail : student.email,
      'unit.name': unitProfile.name,
      'unit.legalName': unitProfile.legalName,
      'unit.taxId': unitProfile.taxId,
      'unit.address': unitProfile.address,
      'unit.phone': formatPhone(unitProfile.phone),
      ...(enrolment && getEnrolmentValues(context, enrolment)),
      today: formatDate(context.today, language),
    },
    installments: (enrolment?.installments ?? []).map(({ dueDate, amount }, index) => ({
      number: String(index + 1),
      dueDate: formatDate(dueDate, language),
      amount: formatCurrency(amount, currency, language),
    })),
  };
}
