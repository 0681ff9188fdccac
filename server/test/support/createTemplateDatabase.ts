import dotenv from 'dotenv';
import { createSiblingDatabase, dropSiblingDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

/** Migrates one database for the run. Each test file clones it. */
export default async function createTemplateDatabase(project) {
  dotenv.config({ quiet: true });
  const templateSuffix = `test_${process.pid}`;
  const dropTemplate = () => dropSiblingDatabase(templateSuffix);
  await dropTemplate();
  await migrateDatabase(await createSiblingDatabase(templateSuffix));
  project.provide('templateSuffix', templateSuffix);
  return dropTemplate;
}
