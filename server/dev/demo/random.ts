import { faker } from '@faker-js/faker/locale/pt_BR';

faker.seed(2027);

/** Seeded, so the demo network has the same people on every machine. */
export const random = faker;
