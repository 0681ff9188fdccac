import { sql } from 'kysely';
import { runInTransaction, type Context } from '../../src/context.js';
import { DEV_PHONE_NUMBER_ID } from '../whatsAppWebhook.js';
import { seedBankStatements } from './finance/seedBankStatements.js';
import { seedBilling } from './finance/seedBilling.js';
import { seedCheckout } from './finance/seedCheckout.js';
import { seedFinance } from './finance/seedFinance.js';
import { seedReminders } from './finance/seedReminders.js';
import { seedTeacherPay } from './finance/seedTeacherPay.js';
import { demoEmails } from './logins.js';
import { seedUnit } from './seedAccounts.js';
import { seedDocuments } from './seedDocuments.js';
import { seedInventory } from './seedInventory.js';
import { seedInbox } from './seedInbox.js';
import { seedLeads } from './seedLeads.js';
import { seedStudentMoves } from './seedStudentMoves.js';
import { seedNetwork } from './seedNetwork.js';
import { seedNotifications } from './seedNotifications.js';
import { seedRoyalties } from './seedRoyalties.js';
import { seedTasks } from './seedTasks.js';
import { seedTrials } from './seedTrials.js';
import { seedUsers } from './seedUsers.js';
import { seedAbsenceReports } from './teaching/seedAbsenceReports.js';
import { seedAttendance } from './teaching/seedAttendance.js';
import { seedClasses } from './teaching/seedClasses.js';
import { seedClosings } from './teaching/seedClosings.js';
import { seedCourses } from './teaching/seedCourses.js';
import { seedCoursework } from './teaching/seedCoursework.js';
import { seedEnrolmentChanges } from './teaching/seedEnrolmentChanges.js';
import { seedFormerStudents } from './teaching/seedFormerStudents.js';
import { seedGrades } from './teaching/seedGrades.js';
import { seedHourPackages } from './teaching/seedHourPackages.js';
import { seedMakeUps } from './teaching/seedMakeUps.js';
import { seedPauses } from './teaching/seedPauses.js';
import { seedSeatHolds } from './teaching/seedSeatHolds.js';
import { seedSkills } from './teaching/seedSkills.js';

async function seedEmptySchool(context: Context): Promise<void> {
  await seedUnit(
    context,
    { name: 'My school', whatsappPhoneNumberId: DEV_PHONE_NUMBER_ID },
    { role: 'admin', email: demoEmails.admin, displayName: 'Alex' },
  );
}

/** Each step may read what the steps before it wrote. */
async function seedDemoData(context: Context): Promise<void> {
  const network = await seedNetwork(context);
  await seedClasses(network);
  await seedAttendance(network);
  await seedGrades(network);
  await seedSkills(network);
  await seedClosings(network);
  await seedFinance(network);
  await seedBilling(network);
  await seedCheckout(network);
  await seedBankStatements(network);
  await seedPauses(network);
  await seedInventory(network);
  await seedCourses(network);
  await seedDocuments(network);
  await seedEnrolmentChanges(network);
  await seedSeatHolds(network);
  await seedStudentMoves(network);
  await seedAbsenceReports(network);
  await seedCoursework(network);
  await seedHourPackages(network);
  await seedMakeUps(network);
  await seedLeads(network);
  await seedTrials(network);
  await seedReminders(network);
  await seedInbox(network);
  await seedTeacherPay(network);
  await seedFormerStudents(network);
  await seedRoyalties(network);
  await seedUsers(network);
  await seedTasks(network);
  await seedNotifications(network);
}

/** Seeds a database that has no unit yet, all or nothing. */
export async function seedDatabase(context: Context, dataSet: 'demo' | 'empty'): Promise<void> {
  if (await context.database.selectFrom('units').select('id').executeTakeFirst()) return;
  console.log(`Seeding the ${dataSet} data set...`);
  await runInTransaction(context, dataSet === 'demo' ? seedDemoData : seedEmptySchool);
  await sql`analyze`.execute(context.database);
}
