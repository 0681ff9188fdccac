import type { UnitContext } from '../../context.js';
import type { DateRange } from './schedule.js';

export function selectVisibleHolidays({ database, unit }: UnitContext) {
  return database.selectFrom('holidays').where('unitId', '=', unit.id);
}

export function findHolidaysInRange(context: UnitContext, { startDate, endDate }: DateRange) {
  return selectVisibleHolidays(context)
    .select(['startDate', 'endDate'])
    .where('endDate', '>=', startDate)
    .where('startDate', '<=', endDate)
    .execute();
}
