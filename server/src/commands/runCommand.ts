import dotenv from 'dotenv';
import { StartupError } from '../config.js';

/** Loads `.env`, runs an entry point, and reports a StartupError as one line with exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  dotenv.config({ quiet: true });
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
