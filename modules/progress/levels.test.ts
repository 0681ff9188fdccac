import { listSegmentStates } from './levels';

describe('listSegmentStates', () => {
  test.each([
    ['B1', 'A2', ['reached', 'reached', 'gained']],
    ['B1', null, ['reached', 'reached', 'reached']],
    ['A2', 'B1', ['reached', 'reached', 'ahead']],
    [null, 'A2', ['ahead', 'ahead', 'ahead']],
  ] as const)('with level %s after %s starts with %j', (level, previousLevel, expectedStates) => {
    expect(listSegmentStates({ level, previousLevel }).slice(0, 3)).toEqual(expectedStates);
  });
});
