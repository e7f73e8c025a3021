import { buildTeams } from '../../../test/support/builders';
import { buildResultForm, SHOOTOUT_FIELDS } from '../../../test/support/resultForms';
import { findResultErrors } from './resultErrors';

function findErrors(overrides) {
  return findResultErrors(buildResultForm(overrides));
}

test('a complete form has no error', () => {
  expect(Object.values(findErrors(SHOOTOUT_FIELDS)).filter(Boolean)).toEqual([]);
});

test.each(['', ' ', '-1', '2.5', '2,5', '1000', '1e2', '0x1', 'two'])(
  'the score "%s" is refused in its own field',
  (text) => {
    expect(findErrors({ scoreTexts: { 1: '0', 2: text } }).score).toEqual({
      message: 'Enter each team’s score as a whole number from 0 to 999.',
      sides: [2],
    });
  },
);

test.each(['0', ' 07 ', '999'])('the score "%s" is accepted', (text) => {
  expect(findErrors({ scoreTexts: { 1: '0', 2: text } }).score).toBeNull();
});

test('a score in goals and points needs its goals', () => {
  expect(
    findErrors({ scoringSystemId: 'hurling', goalTexts: { 1: '', 2: '0' } }).goals.sides,
  ).toEqual([1]);
});

test.each([
  ['25', '23', /sets won/],
  ['3', '3', /at most 5 sets/],
])('%s–%s is not a score in sets', (first, second, expected) => {
  expect(
    findErrors({ scoringSystemId: 'volleyball', scoreTexts: { 1: first, 2: second } }).score
      .message,
  ).toMatch(expected);
});

describe('a shootout', () => {
  test('cannot be level', () => {
    expect(
      findErrors({ ...SHOOTOUT_FIELDS, shootoutTexts: { 1: '4', 2: '4' } }).shootout.message,
    ).toMatch(/needs a winner/);
  });

  test('cannot follow a win', () => {
    expect(
      findErrors({ ...SHOOTOUT_FIELDS, scoreTexts: { 1: '3', 2: '2' } }).shootout.message,
    ).toMatch(/level score/);
  });

  test('can follow 1-02 against 0-05', () => {
    const levelScore = { goalTexts: { 1: '1', 2: '0' }, scoreTexts: { 1: '2', 2: '5' } };

    expect(
      findErrors({ ...SHOOTOUT_FIELDS, ...levelScore, scoringSystemId: 'hurling' }).shootout,
    ).toBeNull();
  });
});

describe('the teams', () => {
  test('need names', () => {
    expect(findErrors({ teams: buildTeams('Hawks', ' ') }).teams.sides).toEqual([2]);
  });

  test('have at most 30 characters', () => {
    expect(findErrors({ teams: buildTeams('x'.repeat(31)) }).teams.message).toMatch(
      /30 characters/,
    );
  });

  test('cannot be one team in a competition', () => {
    expect(
      findErrors({ teams: buildTeams('Hawks', 'HAWKS'), competition: 'Cup' }).teams.message,
    ).toMatch(/play itself/);
  });

  test('can share a name outside one', () => {
    expect(findErrors({ teams: buildTeams('Hawks', 'Hawks') }).teams).toBeNull();
  });
});
