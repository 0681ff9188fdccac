import { readFile } from 'node:fs/promises';
import type { Context } from '../../src/context.js';
import { readLogoFile } from '../../src/modules/branding/logoFile.js';
import { setLogo } from '../../src/modules/branding/service.js';
import { DEV_BUSINESS_ACCOUNT_ID, DEV_PHONE_NUMBER_ID } from '../whatsAppWebhook.js';
import type { DemoNetwork, DemoSchool } from './demoNetwork.js';
import { demoEmails } from './logins.js';
import { random } from './random.js';
import { seedUnit, seedUser } from './seedAccounts.js';
import { seedDuplicateStudent, seedPeople, seedPeopleWithLogins } from './seedPeople.js';

const schoolProfiles = [
  { name: 'Pinheiros', adminName: 'Sofia Martins', email: demoEmails.admin, studentCount: 140 },
  { name: 'Campinas', adminName: 'Rafael Teixeira', email: 'campinas@example.com', studentCount: 90 },
  { name: 'Santos', adminName: 'Luana Freitas', email: 'santos@example.com', studentCount: 50 },
];

const secretary = { role: 'secretary', email: demoEmails.secretary, displayName: 'Clara Nogueira' } as const;

export async function seedNetwork(context: Context): Promise<DemoNetwork> {
  const franchisorContext = await seedUnit(
    context,
    { name: 'Horizonte Idiomas', legalName: 'Horizonte Idiomas Franquias Ltda.' },
    { role: 'franchisor', email: demoEmails.franchisor, displayName: 'Helena Duarte' },
  );
  const logo = await readFile(new URL('assets/logo.png', import.meta.url));
  await setLogo(franchisorContext, readLogoFile(logo));
  const schools: DemoSchool[] = [];
  for (const { name, adminName, email, studentCount } of schoolProfiles) {
    const unit = {
      name,
      parentUnitId: franchisorContext.unit.id,
      legalName: `Horizonte Idiomas ${name} Ltda.`,
      taxId: random.helpers.replaceSymbols('##.###.###/0001-##'),
      address: `${random.location.street()}, ${random.number.int({ min: 100, max: 900 })}, ${name}`,
      whatsappBusinessAccountId: DEV_BUSINESS_ACCOUNT_ID,
      whatsappPhoneNumberId: String(Number(DEV_PHONE_NUMBER_ID) + schools.length),
      phone: random.helpers.replaceSymbols('+551197#######'),
    };
    const adminContext = await seedUnit(context, unit, { role: 'admin', email, displayName: adminName });
    const school: DemoSchool = { context: adminContext, teachers: [], students: [] };
    if (schools.length === 0) {
      await seedUser(context, { ...secretary, unitId: adminContext.unit.id });
      await seedPeopleWithLogins(school);
    }
    await seedPeople(school, studentCount);
    await seedDuplicateStudent(school);
    schools.push(school);
  }
  return { context, franchisorContext, schools };
}
