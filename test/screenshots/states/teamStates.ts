import { pressBack } from '../../browser/support/steps';
import { fillField, scrollTo, tapButton } from '../stateSteps';

const TEAM_PAGE = ['tab.teams', 'teams.teamRow'];

export const TEAM_STATES = {
  teams: ['season', 'tab.teams'],
  'teams-empty': ['empty', 'tab.teams'],
  'teams-extremes': ['extremes', 'live.back', 'tab.teams'],
  'teams-league': ['league', 'tab.teams'],
  'teams-long-names': ['league&longNames', 'tab.teams'],
  team: ['season', ...TEAM_PAGE],
  'team-1-game': ['season&games=1', ...TEAM_PAGE, scrollTo('team.trend')],
  'team-2-games': [
    'season&games=2',
    ...TEAM_PAGE,
    'team.trend.averageShotAttempts',
    scrollTo('team.trendChart'),
  ],
  'team-500-games': ['season&games=500&plays=150', ...TEAM_PAGE],
  'team-extremes': ['extremes', 'live.back', 'tab.teams', tapButton(/^Saint/)],
  'team-league': ['league', ...TEAM_PAGE, 'filter.competition'],
  'team-league-games': ['league', ...TEAM_PAGE, scrollTo('team.trend')],
  'team-basketball': ['league&longNames&sport=Basketball', ...TEAM_PAGE],
  'team-volleyball': ['league&sport=Volleyball&players=0', ...TEAM_PAGE],
  'team-results-only': ['league&games=0&players=0', 'tab.teams', tapButton(/^Harbour City/)],
  'team-idle-clock': ['manyIdleSpells', ...TEAM_PAGE, scrollTo('team.idleGame')],
  'team-rename': ['season', ...TEAM_PAGE, 'team.rename', fillField('dialog.name', 'owls')],
  'team-rename-discard': [
    'season&games=1',
    ...TEAM_PAGE,
    'team.rename',
    fillField('dialog.name', 'Eagles'),
    pressBack,
  ],
};
