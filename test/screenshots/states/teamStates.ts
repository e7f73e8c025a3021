import { fillField, scrollTo, tapButton } from '../stateSteps';

const TEAM_PAGE = ['tab.teams', 'teams.teamRow'];

export const TEAM_STATES = {
  teams: ['season', 'tab.teams'],
  'teams-empty': ['empty', 'tab.teams'],
  'teams-extremes': ['extremes', 'live.back', 'tab.teams'],
  team: ['season', ...TEAM_PAGE],
  'team-1-game': ['season&games=1', ...TEAM_PAGE, scrollTo('team.trendChart')],
  'team-2-games': [
    'season&games=2',
    ...TEAM_PAGE,
    'team.trend.averageShotAttempts',
    scrollTo('team.trendChart'),
  ],
  'team-500-games': ['season&games=500&plays=150', ...TEAM_PAGE],
  'team-extremes': ['extremes', 'live.back', 'tab.teams', tapButton(/^Saint/)],
  'team-rename': ['season', ...TEAM_PAGE, 'team.rename', fillField('dialog.name', 'owls')],
};
