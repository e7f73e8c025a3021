import * as v from 'valibot';
import { buildTeams } from '../../../test/support/builders';
import { nonEmptyNameSchema } from '../fieldSchemas';
import { SIDES } from '../game/sides';
import {
  findNameError,
  getDistinctName,
  isolateName,
  isSameName,
  parseTeamName,
  removeDirectionControls,
} from './names';

test.each([
  ['is trimmed', '  Hawks \u00A0', 'Hawks'],
  ['loses control characters', 'Ha\u0000w\tks\n', 'Hawks'],
  ['loses text direction marks', '\u202EHawks\u200B', 'Hawks'],
  ['loses an unpaired surrogate', 'Hawks\uD83E', 'Hawks'],
  ['loses the replacement character', 'Hawks\uFFFD', 'Hawks'],
  ['keeps the joiner inside an emoji', '🐻\u200D❄️', '🐻\u200D❄️'],
])('a name %s', (_rule, text, expected) => {
  expect(parseTeamName(text, 1)).toBe(expected);
});

test.each([1, 2])('a blank name for team %i falls back to its number', (side) => {
  expect(parseTeamName(' \t', side)).toBe(`Team ${side}`);
});

describe.each([
  ['a joiner', '\u200D'],
  ['a variation selector', '\uFE0F'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille cell', '\u2800'],
  ['a soft hyphen and an accent', '\u00AD\u0301'],
])('a name that is only %s', (_description, name) => {
  test('is blank when typed', () => {
    expect(parseTeamName(name, 1)).toBe('Team 1');
  });

  test('is still read when it was stored earlier', () => {
    expect(v.parse(nonEmptyNameSchema, name)).toBe(name);
  });
});

describe('in a sentence', () => {
  test.each(['הפועל', 'الأهلي U12'])('the right-to-left name %s is isolated', (name) => {
    expect(getDistinctName(buildTeams(name), 1)).toBe(`\u200E\u2068${name}\u2069\u200E`);
  });

  test('a left-to-right name gains no control character', () => {
    expect(isolateName('Łódź')).toBe('Łódź');
  });

  test('the isolation can be removed for a file', () => {
    expect(removeDirectionControls(`${isolateName('הפועל')} 2–1`)).toBe('הפועל 2–1');
  });
});

describe.each(['a', '🦉'])('a name made of "%s"', (character) => {
  test('holds 30 code points after trimming', () => {
    expect(findNameError(` ${character.repeat(30)} `)).toBeNull();
  });

  test('is rejected at 31 code points', () => {
    expect(findNameError(character.repeat(31))).toBe('Use 30 characters or fewer. This has 31.');
  });
});

test.each([
  ['hawks', 'HAWKS ', true],
  ['Red  Hawks', 'Red Hawks', true],
  ['Ünïon'.normalize('NFC'), 'ünïon'.normalize('NFD'), true],
  ['St Mary’s', "St Mary's", true],
  ['Hawks “A”', 'Hawks "A"', true],
  ['Beşiktaş', 'BEŞİKTAŞ', true],
  ['Kasımpaşa', 'KASIMPAŞA', true],
  ['Hawks \u26BD', 'Hawks \u26BD\uFE0F', true],
  ['Ünïon', 'Union', false],
  ['Hawks', 'Hawks 2', false],
])('"%s" and "%s" are one team: %p', (first, second, expected) => {
  expect(isSameName(first, second)).toBe(expected);
});

test.each([
  ['Owls', ['Hawks', 'Owls']],
  ['Hawks', ['Hawks (1)', 'Hawks (2)']],
])('in text without color, Hawks and %s read %j', (team2Name, expected) => {
  const teams = buildTeams('Hawks', team2Name);

  expect(SIDES.map((side) => getDistinctName(teams, side))).toEqual(expected);
});
