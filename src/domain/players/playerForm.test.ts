import { buildTeams } from '../../../test/support/builders';
import { findPlayerFormError, findRosterNameError, parsePlayerForm } from './playerForm';

test.each([
  [
    { shirtNumber: '00', name: '' },
    { shirtNumber: '00', name: null },
  ],
  [
    { shirtNumber: '', name: ' Maya ' },
    { shirtNumber: null, name: 'Maya' },
  ],
  [{ shirtNumber: ' ', name: '\u200B' }, null],
  [{ shirtNumber: '7a', name: 'Maya' }, null],
])('%j is parsed as %j', (form, expectedDetails) => {
  expect(parsePlayerForm(form)).toEqual(expectedDetails);
});

test.each(['1000', '-1', '1.5', 'GK'])('the shirt number %s is refused', (shirtNumber) => {
  expect(findPlayerFormError({ shirtNumber, name: '' }).field).toBe('shirtNumber');
});

test('a name of 31 characters is refused', () => {
  expect(findPlayerFormError({ shirtNumber: '', name: 'a'.repeat(31) }).field).toBe('name');
});

test.each([
  ['', 'Enter the team’s name.'],
  ['team 2', 'Enter the team’s name.'],
  ['OWLS', 'The other team has that name.'],
  ['Hawks', null],
])('naming a team %j for its roster gives the error %j', (text, expectedError) => {
  expect(findRosterNameError(buildTeams('Team 1', 'Owls'), 1, text)).toBe(expectedError);
});
