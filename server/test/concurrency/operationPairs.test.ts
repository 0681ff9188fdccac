import { faker } from '@faker-js/faker/locale/en';
import { describe, expect, test } from 'vitest';
import { installCommitBarrier, runInterleaved } from '../support/interleave.js';
import { startTestServer } from '../support/testServer.js';
import { findViolations } from './invariants.js';
import { operations, type OperationName } from './operations.js';
import { fixtureFactories, type FixtureName } from './raceFixture.js';

const server = await startTestServer();
await installCommitBarrier(server);

const SEED = Number(process.env.RACE_SEED ?? 2027);
const SAMPLED_PAIR_COUNT = Number(process.env.RACE_PAIR_COUNT ?? 40);

type Pair = [FixtureName, OperationName, OperationName];

/** Starts the second operation when the first has done everything but commit. */
async function expectConsistentRace(...[fixtureName, ...operationNames]: Pair) {
  const fixture = await fixtureFactories[fixtureName](server);
  const senders = [];
  for (const { prepare, send } of operationNames.map((name) => operations[name])) {
    const prepared = await prepare?.(fixture);
    senders.push(() => send(fixture, prepared));
  }

  // A job has no response, and rejects when it fails.
  const [firstResponse, secondResponse] = await runInterleaved(server, senders);
  await server.runJobs();

  if (firstResponse) expect(firstResponse.status, firstResponse.text).toBeLessThan(300);
  if (secondResponse) expect(secondResponse.status, secondResponse.text).toBeLessThan(500);
  expect(await findViolations(fixture)).toEqual([]);
}

function listAllPairs() {
  return Object.keys(fixtureFactories).flatMap((fixtureName) => {
    const names = Object.keys(operations).filter((name) => operations[name].fixtures.includes(fixtureName));
    return names.flatMap((first) =>
      names.filter((second) => second !== first).map((second) => [fixtureName, first, second]),
    );
  });
}

describe('a pair in which one operation invalidates a check of the other', () => {
  const pairs: Pair[] = [
    ['archived', 'anonymizePerson', 'editPerson'],
    ['archived', 'anonymizePerson', 'generateContract'],
    ['archived', 'anonymizePerson', 'sendReminder'],
    ['archived', 'anonymizePerson', 'queueReminders'],
    ['archived', 'anonymizePerson', 'restorePerson'],
    ['archived', 'anonymizePerson', 'anonymizeSibling'],
    ['archived', 'anonymizePerson', 'inviteStudent'],
    ['enrolled', 'removePerson', 'enrolStudent'],
    ['enrolled', 'removePerson', 'renewClass'],
    ['enrolled', 'acceptMove', 'removePerson'],
    ['enrolled', 'acceptMove', 'recordPayment'],
    ['enrolled', 'changeNetworkPrice', 'enrolStudent'],
    ['enrolled', 'issueRoyaltyStatement', 'changeRoyaltyTerms'],
    ['enrolled', 'issueRoyaltyStatement', 'recordReceipt'],
    ['enrolled', 'removePerson', 'reopenClass'],
    ['enrolled', 'recordPayment', 'settleInstallment'],
    ['enrolled', 'recordPayment', 'recordReceipt'],
    ['enrolled', 'recordReceipt', 'adjustInstallment'],
    ['enrolled', 'recordReceipt', 'changePayer'],
    ['enrolled', 'refundReceipt', 'voidReceipt'],
    ['enrolled', 'deleteHomework', 'reviewHomework'],
    ['enrolled', 'deleteHomework', 'setHomework'],
    ['enrolled', 'archiveRoom', 'assignRoom'],
    ['enrolled', 'mergeRoom', 'assignRoom'],
    ['new', 'changeCurrency', 'createInvoice'],
    ['new', 'changeCurrency', 'recordReceipt'],
    ['new', 'removePerson', 'recordReceipt'],
    ['new', 'createHoliday', 'createClass'],
    ['new', 'removePerson', 'enrolStudent'],
  ];
  const reversedPairs = pairs.map(([fixtureName, first, second]) => [fixtureName, second, first]);

  test.each([...pairs, ...reversedPairs])(
    'keeps the invariants: %s student, %s, then %s',
    expectConsistentRace,
  );
});

describe(`a pair sampled with seed ${SEED}`, () => {
  faker.seed(SEED);
  const pairs = faker.helpers.arrayElements(listAllPairs(), SAMPLED_PAIR_COUNT);

  test.each(pairs)('keeps the invariants: %s student, %s, then %s', expectConsistentRace);
});
