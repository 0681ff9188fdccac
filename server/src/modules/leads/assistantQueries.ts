import type { UnitContext } from '../../context.js';
import { selectFreeSeatCount } from '../classes/index.js';
import type { FaqEntryInput } from './schemas.js';

const MAX_PROFILE_CLASS_COUNT = 60;
const faqColumns = ['id', 'question', 'answer'] as const;

export function findUnitContact({ database, unit }: UnitContext) {
  return database
    .selectFrom('units')
    .select(['address', 'phone'])
    .where('id', '=', unit.id)
    .executeTakeFirstOrThrow();
}

export function findClassesWithSeats(context: UnitContext) {
  const { database, unit, today } = context;
  const availableSeatCount = selectFreeSeatCount(context);
  return database
    .selectFrom('classes')
    .select(['name', 'level', 'slots', 'startDate', 'endDate', 'tuitionAmount', 'installmentCount'])
    .select(availableSeatCount.as('availableSeatCount'))
    .where('unitId', '=', unit.id)
    .where('closedAt', 'is', null)
    .where('endDate', '>=', today)
    .where(availableSeatCount, '>', 0)
    .orderBy('startDate', 'desc')
    .orderBy('searchName')
    .limit(MAX_PROFILE_CLASS_COUNT)
    .execute();
}

export function findFaqEntries({ database, unit }: UnitContext) {
  return database
    .selectFrom('faqEntries')
    .select(faqColumns)
    .where('unitId', '=', unit.id)
    .orderBy('sequence')
    .execute();
}

export function insertFaqEntry({ database, unit }: UnitContext, values: FaqEntryInput) {
  return database
    .insertInto('faqEntries')
    .values({ ...values, unitId: unit.id })
    .returning(faqColumns)
    .executeTakeFirstOrThrow();
}

export function updateFaqEntryRow(
  { database, unit }: UnitContext,
  id: string,
  values: Partial<FaqEntryInput>,
) {
  return database
    .updateTable('faqEntries')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .returning(faqColumns)
    .executeTakeFirst();
}

export function deleteFaqEntryRow({ database, unit }: UnitContext, id: string) {
  return database
    .deleteFrom('faqEntries')
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
}
