// Stores a release's populated database and its API responses in test/upgrade/releases/<version>/.
// Run it from the released commit, while the development server is running.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';
import { runCommand } from '../src/commands/runCommand.js';
import { createSiblingDatabase } from './databases.js';
import { recordResponses } from './recordResponses.js';

const MAX_DUMP_BYTES = 100 * 1024 * 1024;

const { values: options } = parseArgs({
  options: {
    database: { type: 'string', default: 'dev' },
    url: { type: 'string', default: 'http://localhost:3000' },
  },
});

/** Plain SQL without psql's meta-commands, so that the `pg` driver can restore it. */
function dumpDatabase(databaseUrl: string): string {
  const dumpOptions = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=500'];
  return execFileSync('pg_dump', [...dumpOptions, databaseUrl], { maxBuffer: MAX_DUMP_BYTES })
    .toString()
    .replace(/^\\(un)?restrict .*$/gm, '');
}

function hashMigrations(): Record<string, string> {
  return Object.fromEntries(
    readdirSync('migrations').map((fileName) => [
      fileName,
      createHash('sha256')
        .update(readFileSync(`migrations/${fileName}`))
        .digest('hex'),
    ]),
  );
}

await runCommand(async () => {
  const responses = await recordResponses(options.url);
  const dump = dumpDatabase(await createSiblingDatabase(options.database));
  const outputDirectory = `test/upgrade/releases/${process.env.npm_package_version}`;
  mkdirSync(outputDirectory, { recursive: true });
  // The flag refuses to overwrite a recorded release.
  const writeOutput = (fileName: string, content: string | Buffer): void =>
    writeFileSync(`${outputDirectory}/${fileName}`, content, { flag: 'wx' });
  writeOutput('migrations.json', `${JSON.stringify(hashMigrations(), null, 2)}\n`);
  writeOutput('responses.json.gz', gzipSync(JSON.stringify(responses)));
  writeOutput('database.sql.gz', gzipSync(dump));
});
