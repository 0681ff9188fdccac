import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { formatDate, formatSchedule } from '../../../values/dates.js';
import { getLocale } from '../../../values/language.js';
import { capAmount, formatAmount, formatCurrency, sumAmounts } from '../../../values/money.js';
import { formatPhone } from '../../../values/phone.js';
import { buildAgreedPlan } from '../../finance/index.js';
import type { ContractTerms } from '../acceptance/schemas.js';
import type { MergeData } from '../templates/mergeTags.js';
import type { MergeEnrolment, MergeStudent, UnitProfile } from './mergeDataQueries.js';

type ContactField = 'fullName' | 'docId' | 'birthDate' | 'phone' | 'email' | 'address';

export interface MergeRecords {
  unitProfile: UnitProfile;
  student: Pick<MergeStudent, ContactField | 'guardianName' | 'payer'>;
  enrolment?: Omit<MergeEnrolment, 'id' | 'studentId' | 'classId'>;
}

type Enrolment = NonNullable<MergeRecords['enrolment']>;

interface Installment {
  dueDate: string;
  amount: Big | string;
}

/** The agreed installments. A dearer class adds one, and a cheaper class lowers them from the last one back. */
function listAgreedInstallments(enrolment: Enrolment, currency: string): Installment[] {
  const plan = buildAgreedPlan(enrolment, enrolment.defaultDueDay, currency);
  if (!plan) return [];
  const { priceDifference, startDate } = enrolment;
  if (new Big(priceDifference).gt(0)) {
    return [...plan.installments, { dueDate: startDate, amount: priceDifference }];
  }
  let remainder = new Big(plan.total).plus(priceDifference);
  return plan.installments.map(({ dueDate, amount: agreedAmount }) => {
    const amount = capAmount(remainder, agreedAmount);
    remainder = remainder.minus(amount);
    return { dueDate, amount };
  });
}

/** The same figures as the tags get. */
export function summarizeTerms(enrolment: Enrolment, currency: string): ContractTerms {
  const { className, startDate, slots } = enrolment;
  const amounts = listAgreedInstallments(enrolment, currency).map(({ amount }) =>
    formatAmount(amount, currency),
  );
  const [firstAmount = null] = amounts;
  return {
    className,
    startDate,
    endDate: enrolment.endDate ?? enrolment.classEndDate,
    slots,
    total: firstAmount && formatAmount(sumAmounts(amounts), currency),
    installmentCount: amounts.length,
    installmentAmount: amounts.every((amount) => amount === firstAmount) ? firstAmount : null,
  };
}

function getEnrolmentValues(
  { unit }: UnitContext,
  enrolment: Enrolment,
  installments: Installment[],
): MergeData['values'] {
  const { language, currency } = unit;
  const total = installments.length > 0 ? sumAmounts(installments.map(({ amount }) => amount)) : null;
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
    'enrolment.installmentCount': total && String(installments.length),
  };
}

/** Every tag's value, written in the unit's language. */
export function createMergeData(context: UnitContext, records: MergeRecords): MergeData {
  const { language, currency } = context.unit;
  const { unitProfile, student, enrolment } = records;
  const payer = enrolment?.payer ?? student.payer;
  const installments = enrolment ? listAgreedInstallments(enrolment, currency) : [];
  return {
    values: {
      'student.fullName': student.fullName,
      'student.docId': student.docId,
      'student.birthDate': student.birthDate && formatDate(student.birthDate, language),
      'student.phone': formatPhone(student.phone),
      'student.email': student.email,
      'student.address': student.address,
      'student.guardianName': student.guardianName,
      'payer.fullName': payer?.name,
      'payer.docId': payer?.taxId,
      'payer.phone': formatPhone(payer?.phone ?? null),
      'payer.email': payer?.email,
      'unit.name': unitProfile.name,
      'unit.legalName': unitProfile.legalName,
      'unit.taxId': unitProfile.taxId,
      'unit.address': unitProfile.address,
      'unit.phone': formatPhone(unitProfile.phone),
      ...(enrolment && getEnrolmentValues(context, enrolment, installments)),
      today: formatDate(context.today, language),
    },
    installments: installments.map(({ dueDate, amount }, index) => ({
      number: String(index + 1),
      dueDate: formatDate(dueDate, language),
      amount: formatCurrency(amount, currency, language),
    })),
  };
}
