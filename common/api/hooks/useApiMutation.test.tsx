import { act } from '@testing-library/react-native';
import { createErrorResponse, failNetwork, installFakeApi } from '@/test/fakeApi';
import { renderAppHook } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { useApiMutation } from './useApiMutation';

const person = { kind: 'student', fullName: 'Ana' };

/** A route that honours Idempotency-Key, and loses its first `lostResponseCount` responses. */
function createLossyRoute(lostResponseCount) {
  const commitByKey = new Map();
  let requestCount = 0;
  function handleRequest({ headers: { 'idempotency-key': key }, body }) {
    if (!commitByKey.has(key)) {
      const guardian = body.guardian && { ...body.guardian, id: 'guardian-1' };
      commitByKey.set(key, { body, record: { ...body, guardian, id: `record-${commitByKey.size + 1}` } });
    }
    if (++requestCount <= lostResponseCount) failNetwork();
    const commit = commitByKey.get(key);
    const isRepeat = JSON.stringify(commit.body) === JSON.stringify(body);
    return isRepeat ? commit.record : createErrorResponse(409, 'idempotency_key_reused');
  }
  return { handleRequest, getCommittedBodies: () => [...commitByKey.values()].map(({ body }) => body) };
}

/** Submits each input in turn, and returns the output or the error of the last. */
async function submitInputs(path, inputs, deviceOverrides = {}) {
  const { result } = renderAppHook(() => useApiMutation('post', path), deviceOverrides);
  let outcome;
  for (const input of inputs) {
    outcome = await act(() => result.current.mutateAsync(input).catch((error) => error));
    await settleRequests();
  }
  return outcome;
}

const getKeys = (requests) => new Set(requests.map(({ headers }) => headers['idempotency-key']));

test('a retry after a failure reuses the idempotency key', async () => {
  const requests = installFakeApi({ 'POST /people': failNetwork });
  await submitInputs('/people', [{ body: person }, { body: person }]);
  expect([...getKeys(requests)]).toEqual([expect.any(String)]);
});

test('a submission after a success gets a new idempotency key', async () => {
  const requests = installFakeApi({ 'POST /people': { id: '1' } });
  await submitInputs('/people', [{ body: person }, { body: person }]);
  expect(getKeys(requests).size).toBe(2);
});

test('a submission for another path parameter gets its own idempotency key', async () => {
  const requests = installFakeApi({ 'POST /orders/1/submit': failNetwork, 'POST /orders/2/submit': {} });
  await submitInputs('/orders/{id}/submit', [{ path: { id: '1' } }, { path: { id: '2' } }]);
  expect(getKeys(requests).size).toBe(2);
});

test('one lost response resolves with the saved record', async () => {
  installFakeApi({ 'POST /people': createLossyRoute(1).handleRequest });
  expect(await submitInputs('/people', [{ body: person }])).toMatchObject({ id: 'record-1' });
});

test('two lost responses reject with unconfirmed', async () => {
  installFakeApi({ 'POST /people': createLossyRoute(2).handleRequest });
  expect((await submitInputs('/people', [{ body: person }])).code).toBe('unconfirmed');
});

test('an edited retry is the only write when the first attempt never arrived', async () => {
  const route = createLossyRoute(0);
  installFakeApi({
    'POST /people': jest
      .fn(route.handleRequest)
      .mockImplementationOnce(failNetwork)
      .mockImplementationOnce(failNetwork),
  });
  await submitInputs('/people', [{ body: person }, { body: { ...person, fullName: 'Ana Lima' } }]);
  expect(route.getCommittedBodies()).toEqual([{ ...person, fullName: 'Ana Lima' }]);
});

test('an update that repeats an unconfirmed one is saved again after a different update', async () => {
  const route = createLossyRoute(2);
  installFakeApi({ 'PATCH /leads/1': route.handleRequest });
  const { result } = renderAppHook(() => useApiMutation('patch', '/leads/{id}'));
  const bodies = [{ stage: 'contacted' }, { stage: 'new' }, { stage: 'contacted' }];
  for (const body of bodies) {
    await act(() => result.current.mutateAsync({ path: { id: '1' }, body }).catch(() => undefined));
    await settleRequests();
  }
  expect(route.getCommittedBodies()).toEqual(bodies);
});

describe('an edited retry of a saved attempt', () => {
  test.each([
    ['a changed field', { fullName: 'Ana Lima' }, { fullName: 'Ana Lima' }],
    ['a removed field', { notes: undefined }, { notes: null }],
    [
      'a changed guardian',
      { guardian: { fullName: 'Rita' } },
      { guardian: { id: 'guardian-1', fullName: 'Rita' } },
    ],
  ])('updates the saved record with %s', async (_description, edit, expectedBody) => {
    const body = { ...person, notes: 'Mornings', guardian: { fullName: 'Rosa' } };
    const requests = installFakeApi({
      'POST /people': createLossyRoute(2).handleRequest,
      'PATCH /people/record-1': {},
    });
    await submitInputs('/people', [{ body }, { body: { ...body, ...edit } }]);
    const lastRequest = requests.at(-1);
    expect([lastRequest.route, lastRequest.body]).toEqual(['PATCH /people/record-1', expectedBody]);
  });

  test.each([
    [false, [{ name: 'Easter' }]],
    [true, [{ name: 'Easter' }, { name: 'Carnival' }]],
  ])('without an update route, the answer %s to "Save both" commits %j', async (response, expectedBodies) => {
    const route = createLossyRoute(2);
    installFakeApi({ 'POST /holidays': route.handleRequest });
    const inputs = [{ body: { name: 'Easter' } }, { body: { name: 'Carnival' } }];
    const output = await submitInputs('/holidays', inputs, { confirm: async () => response });
    expect([route.getCommittedBodies(), output]).toMatchObject([expectedBodies, expectedBodies.at(-1)]);
  });
});
