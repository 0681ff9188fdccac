import { createTestClass } from '../factories/classes.js';
import { createTestMaterials } from '../factories/inventory.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';

export const rita = { fullName: 'Rita Alves', phone: '11 95555-4444', email: 'rita@example.com' };

/** Tomás owes 5 × 330 and a book of 80. Inês owes 5 × 270, after 10% off, and a book of 60. */
export async function createFamilyFixture(server, settings = {}) {
  const { unit, admin } = await createTestSchool(server);
  await readBody(admin.patch('/settings', { autoCollect: true, ...settings }));
  const teens = await createTestClass(admin, {
    name: 'Teens A2',
    tuitionAmount: '1650',
    installmentCount: 5,
  });
  const kids = await createTestClass(admin, { name: 'Kids A1', tuitionAmount: '1500', installmentCount: 5 });
  const [teensBook] = await createTestMaterials(admin, { title: 'Pathways A2', price: '80', quantity: 2 });
  const [kidsBook] = await createTestMaterials(admin, { title: 'Little Steps', price: '60' });
  const tomas = { fullName: 'Tomás Alves', classId: teens.id, materialIds: [teensBook.id] };
  const ines = { fullName: 'Inês Alves', classId: kids.id, materialIds: [kidsBook.id], discountPct: 10 };
  const family = { adults: [rita], learners: [tomas, ines] };
  return {
    unit,
    admin,
    tomas,
    ines,
    postFamily: (overrides = {}) => admin.post('/family-enrolments', { ...family, ...overrides }),
    previewFamily: (overrides = {}) =>
      readBody(admin.post('/family-enrolments/preview', { ...family, ...overrides })),
    listItems: async (path: string) => (await readBody(admin.get(path))).items,
  };
}
