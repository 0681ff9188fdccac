import { expect, test } from 'vitest';
import { createTestEnrolment } from '../factories/classes.js';
import {
  createPriceChange,
  createTestCourseClass,
  publishTestCourse,
  setTestCoursePrice,
} from '../factories/courses.js';
import { createTestNetwork, createTestSchool, type TestUser } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Two schools sell a published course, at 1,200 and at 900. `postRise` makes both 1,500 from today, 10 March. */
async function createNetworkFixture() {
  const { franchisor, admin, unit } = await createTestNetwork(server);
  const { admin: otherAdmin, unit: otherUnit } = await createTestSchool(server, {
    parentUnitId: unit.parentUnitId,
  });
  const { id: courseId } = await publishTestCourse(franchisor);
  await setTestCoursePrice(admin, courseId, '2027-01-01', '1200');
  await setTestCoursePrice(otherAdmin, courseId, '2027-01-01', '900');
  const path = `/courses/${courseId}`;
  const rise = { ...createPriceChange('2027-03-10', '1500'), currency: 'BRL' };
  const getPrice = async (user: TestUser) => (await readBody(user.get(path))).currentPrice.tuitionAmount;
  return {
    franchisor,
    admin,
    unit,
    courseId,
    previewRise: (overrides = {}) =>
      readBody(franchisor.post(`${path}/network-price-preview`, { ...rise, ...overrides })),
    postRise: (overrides = {}) =>
      franchisor.post(`${path}/network-prices`, { ...rise, unitIds: [unit.id, otherUnit.id], ...overrides }),
    getPrices: () => Promise.all([admin, otherAdmin].map(getPrice)),
  };
}

test('one request sets the price in every listed unit', async () => {
  const { postRise, getPrices } = await createNetworkFixture();
  await readBody(postRise());
  expect(await getPrices()).toEqual(['1500.00', '1500.00']);
});

test('a unit outside unitIds keeps its price', async () => {
  const { unit, postRise, getPrices } = await createNetworkFixture();
  await readBody(postRise({ unitIds: [unit.id] }));
  expect(await getPrices()).toEqual(['1500.00', '900.00']);
});

test('the preview groups units by their previous price, and counts the classes that change', async () => {
  const { admin, unit, courseId, previewRise } = await createNetworkFixture();
  await createTestCourseClass(admin, courseId);
  await createTestCourseClass(admin, courseId, { tuitionAmount: '999' });
  const { groups } = await previewRise();
  expect(groups.find((group) => group.previousPrice?.tuitionAmount === '1200.00')).toMatchObject({
    newPrice: { tuitionAmount: '1500.00' },
    units: [{ id: unit.id }],
    classCount: 1,
  });
});

test('a rise reprices an upcoming class and not a running one', async () => {
  const { admin, courseId, postRise } = await createNetworkFixture();
  await createTestCourseClass(admin, courseId, { name: 'Running', startDate: '2027-03-01' });
  await createTestCourseClass(admin, courseId, { name: 'Upcoming' });
  await readBody(postRise());
  expect((await readBody(admin.get('/classes'))).items).toMatchObject([
    { name: 'Running', tuitionAmount: '1200.00' },
    { name: 'Upcoming', tuitionAmount: '1500.00' },
  ]);
});

test('a rise changes no existing enrolment', async () => {
  const { admin, courseId, postRise } = await createNetworkFixture();
  const { id: classId } = await createTestCourseClass(admin, courseId);
  const { id } = await createTestEnrolment(admin, { classId });
  const expected = await readBody(admin.get(`/enrolments/${id}`));
  await readBody(postRise());
  expect(await readBody(admin.get(`/enrolments/${id}`))).toEqual(expected);
});

test('removing the price returns each unit to its own earlier one', async () => {
  const { postRise, getPrices } = await createNetworkFixture();
  await readBody(postRise());
  await readBody(postRise({ price: null }));
  expect(await getPrices()).toEqual(['1200.00', '900.00']);
});

test('the preview of a removal omits units without a price on that day', async () => {
  const { unit, postRise, previewRise } = await createNetworkFixture();
  await readBody(postRise({ unitIds: [unit.id] }));
  expect((await previewRise({ price: null })).groups).toMatchObject([{ units: [{ id: unit.id }] }]);
});

test('a unit with another currency returns 404', async () => {
  const { postRise } = await createNetworkFixture();
  expect((await postRise({ currency: 'EUR' })).status).toBe(404);
});

test('an unpublished course returns 409', async () => {
  const { franchisor, courseId, postRise } = await createNetworkFixture();
  await readBody(franchisor.patch(`/courses/${courseId}`, { published: false }));
  expect((await postRise()).status).toBe(409);
});

test('the list counts the units of each price, without replaced prices', async () => {
  const { postRise } = await createNetworkFixture();
  expect((await readBody(postRise())).prices).toMatchObject([
    { currency: 'BRL', price: { tuitionAmount: '1500.00' }, unitCount: 2 },
  ]);
});
