import { expect, test } from 'vitest';
import { createClassInput, createTestEnrolment } from '../factories/classes.js';
import {
  createPriceChange,
  createTestCourse,
  createTestCourseClass,
  setTestCoursePrice,
} from '../factories/courses.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** A course at 1,200 since January. `raisePrice` makes it 1,500 from today, 10 March. */
async function createPriceFixture() {
  const { unit, admin } = await createTestSchool(server);
  const { id: courseId } = await createTestCourse(admin, { hours: 60 });
  await setTestCoursePrice(admin, courseId, '2027-01-01', '1200');
  const rise = createPriceChange('2027-03-10', '1500');
  return {
    unit,
    admin,
    courseId,
    previewRise: () => readBody(admin.post(`/courses/${courseId}/price-preview`, rise)),
    raisePrice: (overrides = {}) =>
      readBody(admin.post(`/courses/${courseId}/prices`, { ...rise, ...overrides })),
    getClassPrice: async (id: string) => (await readBody(admin.get(`/classes/${id}`))).tuitionAmount,
  };
}

test('a class takes the price of its first day', async () => {
  const { admin, courseId } = await createPriceFixture();
  await setTestCoursePrice(admin, courseId, '2027-08-01', '1500');
  const earlier = await createTestCourseClass(admin, courseId, { startDate: '2027-07-31' });
  const later = await createTestCourseClass(admin, courseId, { startDate: '2027-08-01' });
  expect([earlier.tuitionAmount, later.tuitionAmount]).toEqual(['1200.00', '1500.00']);
});

test('a rise reprices the classes that start from its day', async () => {
  const { admin, courseId, raisePrice, getClassPrice } = await createPriceFixture();
  const { id } = await createTestCourseClass(admin, courseId);
  await raisePrice();
  expect(await getClassPrice(id)).toBe('1500.00');
});

test('the preview preselects neither a running class nor one with its own price', async () => {
  const { admin, courseId, previewRise } = await createPriceFixture();
  await createTestCourseClass(admin, courseId, { name: 'Running', startDate: '2027-03-01' });
  await createTestCourseClass(admin, courseId, { name: 'Promotion', tuitionAmount: '999' });
  await createTestCourseClass(admin, courseId, { name: 'Standard' });
  expect(await previewRise()).toMatchObject({
    previousPrice: { tuitionAmount: '1200.00' },
    newPrice: { tuitionAmount: '1500.00' },
    classes: [
      { name: 'Running', isPreselected: false },
      { name: 'Promotion', isPreselected: false },
      { name: 'Standard', isPreselected: true },
    ],
  });
});

test('a rise reaches a running class that classIds names', async () => {
  const { admin, courseId, raisePrice, getClassPrice } = await createPriceFixture();
  const { id } = await createTestCourseClass(admin, courseId, { startDate: '2027-03-01' });
  await raisePrice({ classIds: [id] });
  expect(await getClassPrice(id)).toBe('1500.00');
});

test('a rise leaves a class under a later price', async () => {
  const { admin, courseId, raisePrice, getClassPrice } = await createPriceFixture();
  await setTestCoursePrice(admin, courseId, '2027-04-01', '1200');
  const { id } = await createTestCourseClass(admin, courseId);
  await raisePrice();
  expect(await getClassPrice(id)).toBe('1200.00');
});

test('a rise changes no existing enrolment', async () => {
  const { admin, courseId, raisePrice } = await createPriceFixture();
  const { id: classId } = await createTestCourseClass(admin, courseId);
  const { id } = await createTestEnrolment(admin, { classId });
  const expected = await readBody(admin.get(`/enrolments/${id}`));
  await raisePrice();
  expect(await readBody(admin.get(`/enrolments/${id}`))).toEqual(expected);
});

test('a renewal offer that is accepted after a rise is invoiced at its offered price', async () => {
  const { unit, admin, courseId, raisePrice, getClassPrice } = await createPriceFixture();
  const { classId, studentId } = await createTestEnrolment(admin);
  const nextTerm = { courseId, startDate: '2027-08-02', endDate: '2027-12-15', tuitionAmount: '1200' };
  const offer = {
    ...(await createClassInput(admin, nextTerm)),
    studentIds: [studentId],
    offerEndDate: '2027-04-01',
  };
  const renewal = await readBody(admin.post(`/classes/${classId}/renew`, offer));
  await raisePrice();
  await updateTestSettings(server, unit.id, { autoCollect: true });
  const [hold] = (await readBody(admin.get('/seat-holds').query({ classId: renewal.class.id }))).items;
  await readBody(admin.post(`/seat-holds/${hold.id}/accept`, {}));
  expect(await getClassPrice(renewal.class.id)).toBe('1500.00');
  expect((await readBody(admin.get('/invoices'))).items).toMatchObject([{ total: '1200.00' }]);
});

test('a rise skips a class that has students and no price', async () => {
  const { admin, courseId, previewRise } = await createPriceFixture();
  const { id: classId } = await createTestCourseClass(admin, courseId, { tuitionAmount: null });
  await createTestEnrolment(admin, { classId });
  expect((await previewRise()).classes).toEqual([]);
});

test('removing a price returns its classes to the earlier one', async () => {
  const { admin, courseId, raisePrice, getClassPrice } = await createPriceFixture();
  const { id } = await createTestCourseClass(admin, courseId);
  await raisePrice();
  await raisePrice({ price: null });
  expect(await getClassPrice(id)).toBe('1200.00');
});

test('a price locks the unit’s currency', async () => {
  const { unit, admin } = await createPriceFixture();
  expect((await admin.patch(`/units/${unit.id}`, { currency: 'JPY' })).body.code).toBe('currency_locked');
});
