import { describe, expect, test } from 'vitest';
import { createTestClass, createUnsettledEnrolment, getTestLesson } from '../../factories/classes.js';
import { readBody } from '../../support/testClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createTermsFixture } from './termsFixture.js';

const server = await startTestServer();

describe('joining for the last 12 of 36 lessons of 1,980', () => {
  const course = {
    startDate: '2026-12-16',
    endDate: '2027-04-19',
    tuitionAmount: '1980',
    installmentCount: 6,
  };

  test('the preview offers 660', async () => {
    const { preview } = await createTermsFixture(server, course);
    expect((await preview()).proration).toEqual({
      lessonCount: 36,
      remainingLessonCount: 12,
      fullPrice: '1980.00',
      price: '660.00',
    });
  });

  test('prorate invoices 660 in installments that end with the class', async () => {
    const { enrol, listInvoices } = await createTermsFixture(server, course);
    await enrol({ prorate: true });
    const expectedInstallments = [
      { dueDate: '2027-03-10', amount: '330.00' },
      { dueDate: '2027-04-10', amount: '330.00' },
    ];
    expect(await listInvoices()).toMatchObject([{ total: '660.00', installments: expectedInstallments }]);
  });

  test('the full price is the default', async () => {
    const { enrol, listInvoices } = await createTermsFixture(server, course);
    await enrol();
    expect(await listInvoices()).toMatchObject([{ total: '1980.00' }]);
  });

  test('the discount applies to the prorated price', async () => {
    const { enrol, fillContract } = await createTermsFixture(server, course);
    await enrol({ prorate: true, discountPct: 10 });
    expect(await fillContract()).toBe('R$594.00');
  });

  test('a cancelled lesson is not counted', async () => {
    const { admin, classId, preview } = await createTermsFixture(server, course);
    await readBody(
      admin.post(`/lessons/${(await getTestLesson(admin, classId, '2027-03-15')).id}/cancel`, {}),
    );
    expect((await preview()).proration).toMatchObject({ lessonCount: 35, remainingLessonCount: 11 });
  });

  test('the price is due on the first day when no due day is left', async () => {
    const { preview } = await createTermsFixture(server, course);
    const { tuition } = await preview({ prorate: true, startDate: '2027-04-14' });
    expect(tuition.plan.installments).toMatchObject([{ dueDate: '2027-04-14', amount: '110.00' }]);
  });
});

test('joining on the first day offers no proration', async () => {
  const { preview } = await createTermsFixture(server, { tuitionAmount: '600' });
  expect((await preview({ startDate: '2027-02-01' })).proration).toBeNull();
});

describe('warnings', () => {
  test.each([
    ['19:00', [{ className: 'French A1', firstDate: '2027-03-15' }]],
    ['19:30', []],
  ])("the student's class on Mondays at %s gives the clashes %j", async (start, expectedClashes) => {
    const { admin, enrol, preview } = await createTermsFixture(server);
    const otherClass = await createTestClass(admin, {
      name: 'French A1',
      slots: [{ weekday: 1, start, minutes: 60 }],
    });
    await enrol({ classId: otherClass.id });
    expect((await preview()).clashes).toMatchObject(expectedClashes);
  });

  test('an open invoice for the class is listed', async () => {
    const { admin, studentId, preview } = await createTermsFixture(server);
    const { classId } = await createUnsettledEnrolment(admin, studentId);
    expect((await preview({ classId })).openInvoices).toMatchObject([{ unpaidAmount: '600.00' }]);
  });

  test('an open invoice for another class is not listed', async () => {
    const { admin, studentId, preview } = await createTermsFixture(server);
    await createUnsettledEnrolment(admin, studentId);
    expect((await preview()).openInvoices).toEqual([]);
  });
});
