import { parseConfig, StartupError } from '../config.js';
import { createContext, runInTransaction, systemActor, type Context } from '../context.js';
import { emailSchema } from '../http/schemas.js';
import { createAdapters } from '../integrations/createAdapters.js';
import { findLoginByEmail, resetSecondFactor } from '../modules/auth/index.js';
import { createRuntime } from '../runtime.js';
import { runCommand } from './runCommand.js';

async function resetByEmail(context: Context, email: string): Promise<void> {
  const login = await findLoginByEmail(context, email);
  if (!login || !(await resetSecondFactor(context, login.id))) {
    throw new StartupError(`${email} has no login with two-factor sign-in.`);
  }
}

await runCommand(async () => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) throw new StartupError('Usage: npm run reset-two-factor -- EMAIL');
  const config = parseConfig(process.env);
  const { runtime, pool } = createRuntime(config, createAdapters(config));
  try {
    await runInTransaction(createContext(runtime, systemActor), (context) => resetByEmail(context, email));
    console.log(`${email} is signed out everywhere, and now signs in with the password alone.`);
  } finally {
    await pool.end();
  }
});
