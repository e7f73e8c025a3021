import { buildTeams } from '../../../test/support/builders';
import {
  createBlankTeams,
  listRecentTeams,
  moveEnteredTeamsLast,
  pickRecentTeam,
} from './recentTeams';

const FOXES = { name: 'Foxes', color: 'orange' };

test('each named team is recent once, with its last color', () => {
  const games = [{ teams: buildTeams('Team 1', 'HAWKS') }, { teams: buildTeams() }];

  expect(listRecentTeams(games)).toEqual([
    { name: 'HAWKS', color: 'orange' },
    { name: 'Owls', color: 'orange' },
  ]);
});

test('a recent team takes another color when the other team has its own', () => {
  expect(pickRecentTeam(buildTeams(), 1, FOXES)).toEqual(buildTeams('Foxes', 'Owls'));
});

test('a recent team keeps its color while the other name is blank', () => {
  expect(pickRecentTeam(buildTeams('', ''), 1, FOXES)).toEqual({
    1: FOXES,
    2: { name: '', color: 'blue' },
  });
});

test('the prefilled teams are offered last', () => {
  const teams = buildTeams();

  expect(moveEnteredTeamsLast([teams[1], teams[2], FOXES], teams)).toEqual([
    FOXES,
    teams[1],
    teams[2],
  ]);
});

test('the prefilled teams alone are not offered', () => {
  const teams = buildTeams();

  expect(moveEnteredTeamsLast([teams[1], teams[2]], teams)).toEqual([]);
});

test('new teams get the colors that the fewest teams have', () => {
  expect(createBlankTeams([FOXES])).toMatchObject({ 1: { color: 'blue' }, 2: { color: 'red' } });
});
