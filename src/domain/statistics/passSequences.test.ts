import { listPassSequences } from './passSequences';

function buildPass(occurredAt, overrides = {}) {
  const pass = { side: 1, type: 'passComplete', period: 1, isVoided: false, isCorrection: false };
  return { ...pass, occurredAt, ...overrides };
}

function listPassCounts(events, segments = []) {
  return listPassSequences(events, segments).map(({ passCount }) => passCount);
}

test.each([
  ['a completed pass', {}, [4]],
  ['an incomplete pass', { type: 'passAttempt' }, [2, 1]],
  ["the opponent's shot", { side: 2, type: 'shotMiss' }, [2, 1]],
  ["the opponent's pass", { side: 2 }, [2, 1, 1]],
  ['an undone shot', { type: 'goal', isVoided: true }, [3]],
  ['a shot added later', { type: 'goal', isCorrection: true }, [3]],
  ['a pass added later', { isCorrection: true }, [3]],
])('two passes, %s and a pass', (_description, overrides, expected) => {
  const events = [buildPass(10), buildPass(20), buildPass(30, overrides), buildPass(40)];

  expect(listPassCounts(events)).toEqual(expected);
});

test('a new period ends a sequence', () => {
  expect(listPassCounts([buildPass(10), buildPass(20, { period: 2 })])).toEqual([1, 1]);
});

test.each([
  [10, [3]],
  [20, [1, 2]],
  [21, [2, 1]],
])('a segment that starts at %i divides passes at 10, 20 and 30 into %j', (startedAt, expected) => {
  const events = [buildPass(10), buildPass(20), buildPass(30)];

  expect(listPassCounts(events, [{ startedAt }])).toEqual(expected);
});

test.each([
  [19, [1, 2]],
  [20, [2, 1]],
])('a segment that ends at %i divides passes at 10, 20 and 30 into %j', (endedAt, expected) => {
  const events = [buildPass(10), buildPass(20), buildPass(30)];

  expect(listPassCounts(events, [{ startedAt: 0, endedAt }])).toEqual(expected);
});

test('a pass that changes possession is the first of its sequence', () => {
  const segments = [
    { startedAt: 0, endedAt: 10 },
    { startedAt: 10, endedAt: null },
  ];

  expect(listPassCounts([buildPass(10), buildPass(20)], segments)).toEqual([2]);
});

test('a removed segment divides no sequence', () => {
  const segments = [{ startedAt: 12, endedAt: 15, isVoided: true }];

  expect(listPassCounts([buildPass(10), buildPass(20)], segments)).toEqual([2]);
});
