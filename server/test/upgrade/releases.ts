import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { RecordedResponses } from '../../dev/recordResponses.js';

const releasesDirectory = new URL('releases/', import.meta.url);

/** What `npm run record-release` stored for each released version. These files never change. */
export const releases = readdirSync(releasesDirectory).map((version) => {
  const readReleaseFile = (fileName: string) =>
    readFileSync(new URL(`${version}/${fileName}`, releasesDirectory));
  return {
    version,
    sha256ByMigration: JSON.parse(readReleaseFile('migrations.json').toString()) as Record<string, string>,
    readDump: () => gunzipSync(readReleaseFile('database.sql.gz')).toString(),
    readResponses: () =>
      JSON.parse(gunzipSync(readReleaseFile('responses.json.gz')).toString()) as RecordedResponses,
  };
});
