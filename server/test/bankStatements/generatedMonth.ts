import { randomUUID } from 'node:crypto';
import { fakerPT_BR as faker } from '@faker-js/faker';
import type { TestServer } from '../support/testServer.js';

// Real names repeat far more than a uniform sample does.
const COMMON_FIRST_NAMES = ['Maria', 'Ana', 'José', 'João', 'Antônio', 'Francisco', 'Ana Paula', 'Carlos'];
const COMMON_SURNAMES = ['da Silva', 'dos Santos', 'Oliveira', 'de Souza', 'Pereira'];
const TUITIONS = [270, 330, 330, 390];

function generatePerson() {
  const { arrayElement, maybe } = faker.helpers;
  const pickSurname = () =>
    maybe(() => arrayElement(COMMON_SURNAMES), { probability: 0.4 }) ?? faker.person.lastName();
  const firstName =
    maybe(() => arrayElement(COMMON_FIRST_NAMES), { probability: 0.15 }) ?? faker.person.firstName();
  return {
    id: randomUUID(),
    name: `${firstName} ${pickSurname()} ${pickSurname()}`,
    cpf: faker.string.numeric(11),
  };
}

function generateCredit({ payer, otherGuardian, children, dueDay }, month: string) {
  const day =
    dueDay + (faker.datatype.boolean(0.2) ? faker.number.int({ min: 1, max: 12 }) : -faker.number.int(4));
  const principal = children.reduce((total, { tuition }) => total + tuition, 0);
  const lateFee = day > dueDay && faker.datatype.boolean() ? principal * 0.02 : 0;
  const sender = faker.helpers.weightedArrayElement([
    { weight: 88, value: payer },
    { weight: 10, value: otherGuardian },
    { weight: 2, value: generatePerson() },
  ]);
  const amount = (faker.datatype.boolean(0.01) ? principal / 2 : principal + lateFee).toFixed(2);
  return { name: sender.name, cpf: sender.cpf, amount, date: `${month}-${String(day).padStart(2, '0')}` };
}

function generateFamily() {
  const { arrayElement, multiple } = faker.helpers;
  const [payer, otherGuardian] = [generatePerson(), generatePerson()];
  const childCount = faker.datatype.boolean(0.25) ? 2 : 1;
  const children = multiple(() => ({ ...generatePerson(), tuition: arrayElement(TUITIONS) }), {
    count: childCount,
  });
  const family = { payer, otherGuardian, children, dueDay: arrayElement([5, 10, 15]) };
  return { ...family, credit: generateCredit(family, '2027-02') };
}

/**
 * Families that each send one Pix in February 2027, and `nextCredit` in March. A fifth pay late, half of those with
 * the fee of 2%. 10% of the credits come from the other guardian, 2% from someone whom the school does not know, and
 * 1% pay half.
 */
export function generateFamilies(familyCount: number, seed = 1) {
  faker.seed(seed);
  const families = faker.helpers.multiple(generateFamily, { count: familyCount });
  return families.map((family) => ({ ...family, nextCredit: generateCredit(family, '2027-03') }));
}

/** Each child owes three installments from February on. The school knows the CPF of payers only. */
export async function insertFamilies({ pool }: TestServer, unitId: string, families) {
  const guardians = families.flatMap(({ payer, otherGuardian }) => [payer, { ...otherGuardian, cpf: null }]);
  const children = families.flatMap(({ payer, otherGuardian, children, dueDay }) =>
    children.map((child) => ({ ...child, payer_id: payer.id, other_id: otherGuardian.id, due_day: dueDay })),
  );
  await pool.query(
    `insert into guardians (unit_id, id, full_name, doc_id)
     select $1, * from json_to_recordset($2) as guardian (id uuid, name text, cpf text)`,
    [unitId, JSON.stringify(guardians)],
  );
  const source = `json_to_recordset($2)
    as child (id uuid, name text, tuition numeric(8, 2), payer_id uuid, other_id uuid, due_day int)`;
  for (const statement of [
    `insert into people (unit_id, id, kind, full_name, guardian_id) select $1, id, 'student', name, payer_id from ${source}`,
    `insert into student_guardians (unit_id, student_id, guardian_id) select $1, id, other_id from ${source}`,
    `insert into invoices (unit_id, id, number, student_id, payer_id, kind, total, created_at)
     select $1, id, row_number() over (), id, payer_id, 'tuition', 3 * tuition, now() from ${source}`,
    `insert into installments (unit_id, invoice_id, student_id, payer_id, number, due_date, amount)
     select $1, id, id, payer_id, number, make_date(2027, 1 + number, due_day), tuition
     from ${source}, generate_series(1, 3) as number`,
  ]) {
    await pool.query(statement, [unitId, JSON.stringify(children)]);
  }
}
