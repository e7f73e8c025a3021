import { buildSetup, buildTeams } from '../../../test/support/builders';
import { buildCompetition, buildResult } from '../../../test/support/leagueBuilders';
import { findCompetitionError, suggestCompetition } from './gameCompetition';

const BASKETBALL = { sport: 'Basketball', scoringSystemId: 'basketball' };

describe('findCompetitionError', () => {
  function findError(overrides, competition = buildCompetition()) {
    return findCompetitionError(buildSetup({ competition: 'league', ...overrides }), [competition]);
  }

  test('refuses a team playing itself', () => {
    expect(findError({ teams: buildTeams('Hawks', ' hawks') })).toMatch(/can’t play itself/);
  });

  test('refuses another scoring system and names both', () => {
    expect(findError(BASKETBALL)).toMatch(
      /^League uses Goals scoring, and this game uses Basketball/,
    );
  });

  test.each([
    ['identical names in a friendly', { competition: null, teams: buildTeams('Hawks', 'Hawks') }],
    ['two blank names', { teams: buildTeams('', '') }],
    ['any scoring system in a new competition', { ...BASKETBALL, competition: 'Cup' }],
  ])('accepts %s', (_description, overrides) => {
    expect(findError(overrides)).toBeNull();
  });

  test('accepts a game labelled "Basketball" that kept Goals in a basketball competition', () => {
    expect(findError({ sport: 'Basketball' }, buildCompetition(BASKETBALL))).toBeNull();
  });
});

describe('suggestCompetition', () => {
  const listings = [
    buildResult('Hawks', 1, 0, 'Lions', { sport: 'Soccer', competition: 'Cup' }),
    buildResult('Owls', 1, 0, 'Bears', { sport: 'Soccer', competition: 'Spring' }),
    buildResult('Bears', 1, 0, 'HAWKS', { sport: 'Soccer', competition: 'Spring' }),
    buildResult('Hawks', 1, 0, 'Owls', { sport: 'Soccer', competition: 'Autumn' }),
  ];

  test('returns the latest competition in which both teams play', () => {
    expect(suggestCompetition(buildSetup(), listings)).toBe('Spring');
  });

  test.each([
    ['only one team plays in it', { teams: buildTeams('Hawks', 'Foxes') }],
    ['the teams play in different ones', { teams: buildTeams('Lions', 'Owls') }],
    ['the game is of another sport', { sport: 'Futsal' }],
    ['a team plays itself', { teams: buildTeams('Hawks', 'Hawks') }],
  ])('returns null when %s', (_description, overrides) => {
    expect(suggestCompetition(buildSetup(overrides), listings)).toBeNull();
  });
});
