import { buildSetup, buildTeams } from '../../../test/support/builders';
import { createDefaultSetup, parseSetup } from './gameSetup';

test('the default is blue against orange, two halves and the One team layout', () => {
  expect(createDefaultSetup({ 1: '', 2: '' })).toMatchObject({
    teams: { 1: { color: 'blue' }, 2: { color: 'orange' } },
    regulationPeriodCount: 2,
    buttonLayout: 'oneTeam',
    isAutomaticPossession: false,
  });
});

test('a blank form gives the fallback names and no sport', () => {
  const setup = parseSetup(buildSetup({ teams: buildTeams('', ' '), sport: ' ' }));

  expect(setup).toMatchObject({ teams: buildTeams('Team 1', 'Team 2'), sport: null });
});

test.each([
  ['team 1', { teams: buildTeams('a'.repeat(31), 'Owls') }],
  ['team 2', { teams: buildTeams('Hawks', 'a'.repeat(31)) }],
  ['the sport', { sport: 'a'.repeat(31) }],
])('a form with 31 characters for %s is rejected', (_field, overrides) => {
  expect(parseSetup(buildSetup(overrides))).toBeNull();
});
