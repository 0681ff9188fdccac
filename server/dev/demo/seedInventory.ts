import type { RequestContext } from '../../src/context.js';
import { issueMaterials } from '../../src/modules/inventory/issueService.js';
import { receiveMaterials } from '../../src/modules/inventory/service.js';
import { createMaterialTransaction } from '../../src/modules/inventory/transactionService.js';
import { setClassBooks } from '../../src/modules/orders/catalogue/classBookService.js';
import { getUnitSettings } from '../../src/modules/units/queries.js';
import { backdateByDays, type DemoNetwork, type DemoSchool } from './demoNetwork.js';
import { seedCatalogue, type DemoBook } from './seedCatalogue.js';
import { seedOrders } from './seedOrders.js';

const TERM_START_DAYS_AGO = 77;

async function setAutoCollect({ database, unit }: RequestContext, autoCollect: boolean): Promise<void> {
  await database.updateTable('settings').set({ autoCollect }).where('unitId', '=', unit.id).execute();
}

/** Names each class's books and hands them out at the start of term, while the stock lasts. */
async function seedClassBooks(
  { context, students }: DemoSchool,
  books: DemoBook[],
  classLimit: number,
): Promise<void> {
  const { database, unit } = context;
  const copies = await database
    .selectFrom('materials')
    .innerJoin('titles', 'titles.id', 'materials.titleId')
    .select(['materials.id', 'catalogueItemId'])
    .where('materials.unitId', '=', unit.id)
    .orderBy('number')
    .execute();
  const stockByBookId = new Map(
    books.map(({ id }) => [id, copies.filter((copy) => copy.catalogueItemId === id)]),
  );
  const classes = await database
    .selectFrom('classes')
    .select(['id', 'name'])
    .where('unitId', '=', unit.id)
    .where('closedAt', 'is', null)
    .orderBy('name')
    .execute();
  const termStartContext = backdateByDays(context, TERM_START_DAYS_AGO, '17:30');

  for (const { id: classId, name } of classes.slice(0, classLimit)) {
    const bookIds = books.filter((book) => book.classNames.includes(name)).map((book) => book.id);
    await setClassBooks(context, classId, bookIds);
    const enrolments = await database
      .selectFrom('enrolments')
      .select('studentId')
      .where('classId', '=', classId)
      .where('startDate', '<=', termStartContext.today)
      .execute();
    // The school's own order puts the students with logins first. The last two wait for their books.
    const members = students.filter(({ id }) => enrolments.some(({ studentId }) => studentId === id));
    for (const { id: studentId } of members.slice(0, -2)) {
      const materialIds = bookIds.flatMap((bookId) => stockByBookId.get(bookId)?.shift()?.id ?? []);
      await issueMaterials(termStartContext, { studentId, materialIds });
    }
  }
}

/** A title from outside the catalogue, with a copy in every status. */
async function seedCounterSales({ context, students }: DemoSchool): Promise<void> {
  const { items: copies } = await receiveMaterials(backdateByDays(context, 30), {
    title: 'Pocket Dictionary',
    format: 'physical',
    price: '59.90',
    quantity: 8,
  });
  const steps = [
    { copyIndex: 0, daysAgo: 20, input: { type: 'withdraw', studentId: students[9]?.id } },
    { copyIndex: 0, daysAgo: 18, input: { type: 'return', cancelInvoice: true, note: 'Already had one' } },
    { copyIndex: 1, daysAgo: 12, input: { type: 'adjust', note: 'Water damage' } },
    { copyIndex: 2, daysAgo: 2, input: { type: 'reserve', studentId: students[0]?.id } },
    { copyIndex: 3, daysAgo: 1, input: { type: 'reserve', studentId: students[14]?.id } },
    { copyIndex: 0, daysAgo: 0, input: { type: 'withdraw', studentId: students[30]?.id } },
  ] as const;
  for (const { copyIndex, daysAgo, input } of steps) {
    const copy = copies[copyIndex];
    if (copy) await createMaterialTransaction(backdateByDays(context, daysAgo, '11:15'), copy.id, input);
  }
}

export async function seedInventory(network: DemoNetwork): Promise<void> {
  const books = await seedCatalogue(network);
  await seedOrders(network, books);
  for (const [index, school] of network.schools.entries()) {
    // The term's first books were part of the tuition, so they have no invoices.
    const { autoCollect } = await getUnitSettings(school.context);
    await setAutoCollect(school.context, false);
    await seedClassBooks(school, books, index === 0 ? Infinity : 3);
    await setAutoCollect(school.context, autoCollect);
    await seedCounterSales(school);
  }
}
