import { buildSetup } from '../../../test/support/builders';
import { findCounterNameError, parseCounterName } from './gameCounters';

test.each([
  ['Throw-ins', [], 'custom:Throw-ins'],
  [' corners ', [], 'corner'],
  ['THROW-INS', ['custom:Throw-ins'], 'custom:Throw-ins'],
])('the name "%s" beside %j gives the counter %s', (text, offeredTypes, expected) => {
  expect(parseCounterName(text, offeredTypes)).toBe(expected);
});

test.each([
  ['x'.repeat(16), null],
  ['x'.repeat(17), 'Use 16 characters or fewer. This has 17.'],
  ['goals', 'The game already counts that. Use another name.'],
])('the name "%s" has the error %p', (text, expected) => {
  expect(findCounterNameError(text, buildSetup())).toBe(expected);
});

test('a counter cannot have the label of a scoring button', () => {
  expect(findCounterNameError('Penalties', buildSetup({ scoringSystemId: 'rugbyUnion' }))).toMatch(
    /already counts/,
  );
});
