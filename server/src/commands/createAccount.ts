import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseConfig, StartupError } from '../config.js';
import { createContext, runInTransaction, systemActor, type Context } from '../context.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { createTextSchema, emailSchema } from '../http/schemas.js';
import { createAdapters } from '../integrations/createAdapters.js';
import { createUnitSchema } from '../modules/units/schemas.js';
import { recoverAccount, setUpAccount } from '../modules/users/setupService.js';
import { createRuntime } from '../runtime.js';
import { runCommand } from './runCommand.js';

const USAGE =
  'Usage: npm run create-account -- --email E --role franchisor|admin --unit-name N --currency BRL ' +
  '--time-zone America/Sao_Paulo --country BR [--name N] [--language en|pt-BR|es]';

const optionsSchema = z.object({
  email: emailSchema,
  role: z.enum(['franchisor', 'admin']),
  name: createTextSchema(200).optional(),
  'unit-name': createUnitSchema.shape.name,
  currency: createUnitSchema.shape.currency,
  'time-zone': createUnitSchema.shape.timeZone,
  country: createUnitSchema.shape.countryCode,
  language: createUnitSchema.shape.language,
});

function readArguments(): unknown {
  const options = Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }] as const);
  try {
    return parseArgs({ options: Object.fromEntries(options) }).values;
  } catch (error) {
    throw new StartupError(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  }
}

function parseOptions<TOptions>(schema: z.ZodType<TOptions>, values: unknown): TOptions {
  const result = schema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `--${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError([...problems, USAGE].join('\n'));
}

/** Returns the text to print. An existing account needs no option but --email. */
async function createOrRecoverAccount(context: Context, email: string, values: unknown): Promise<string> {
  const instruction = 'Open this link within 7 days to set the password:';
  const recoveryUrl = await recoverAccount(context, email);
  if (recoveryUrl)
    return `${email} already has an account, and keeps its role and unit.\n${instruction}\n${recoveryUrl}`;

  const options = parseOptions(optionsSchema, values);
  const { unitName, invitationUrl } = await setUpAccount(context, {
    email,
    role: options.role,
    displayName: options.name,
    unit: {
      name: options['unit-name'],
      currency: options.currency,
      timeZone: options['time-zone'],
      countryCode: options.country,
      language: options.language,
    },
  });
  return `Created the ${options.role} account ${email} in ${unitName}.\n${instruction}\n${invitationUrl}`;
}

await runCommand(async () => {
  const values = readArguments();
  const { email } = parseOptions(optionsSchema.pick({ email: true }), values);
  const config = parseConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const { runtime, pool } = createRuntime(config, createAdapters(config));
  try {
    console.log(
      await runInTransaction(createContext(runtime, systemActor), (context) =>
        createOrRecoverAccount(context, email, values),
      ),
    );
  } finally {
    await pool.end();
  }
});
