import { fillField, scrollTo, tapButton } from '../stateSteps';

const PAGE = ['tab.teams', 'teams.competitionRow'];
const LEAGUE = ['league', ...PAGE];
const LONG_NAMES = ['league&longNames&sport=Gaelic football', ...PAGE];
const MANY_TEAMS = ['league&teams=24&games=48&sport=Basketball', ...PAGE];
const EMPTY = ['league&games=0', 'tab.teams', tapButton(/^U12 Spring/)];
const EDIT = [...LEAGUE, 'competition.edit'];
const DEDUCT = ['competition.adjustments', 'adjustment.decrement', 'adjustment.decrement'];

export const COMPETITION_STATES = {
  competition: LEAGUE,
  'competition-empty': EMPTY,
  'competition-1-game': ['league&games=1&players=0', ...PAGE],
  'competition-long-names': LONG_NAMES,
  'competition-many-teams': MANY_TEAMS,
  'competition-ratio': ['league&sport=Australian rules', ...PAGE],
  'competition-overtime': ['league&sport=Ice hockey', 'tab.teams', tapButton(/^County Cup/)],
  'competition-deduction': [...EDIT, ...DEDUCT, 'dialog.confirm', scrollTo('standings.notes')],
  'competition-results': [...LEAGUE, 'competition.pane.results'],
  'competition-results-cup': [
    'league',
    'tab.teams',
    tapButton(/^County Cup/),
    'competition.pane.results',
  ],
  'competition-results-long-names': [...LONG_NAMES, 'competition.pane.results'],
  'competition-scorers': [...LEAGUE, 'competition.pane.scorers'],
  'competition-scorers-long-names': [...LONG_NAMES, 'competition.pane.scorers'],
  'competition-picker': [...LONG_NAMES, 'competition.addResult', 'result.competition'],
  'competition-edit': EDIT,
  'competition-rename': [...EDIT, 'competition.rename', fillField('dialog.name', 'county cup')],
  'competition-rules': [...EDIT, 'competition.rules'],
  'competition-rules-error': [...EDIT, 'competition.rules', fillField('rules.draw', '')],
  'competition-adjustments': [...EDIT, ...DEDUCT],
  'competition-adjustments-long-names': [...LONG_NAMES, 'competition.edit', ...DEDUCT],
  'competition-delete': [...EDIT, 'competition.delete'],
  'competition-games': [...EDIT, 'competition.games', 'competitionGames.row'],
  'competition-games-long-names': [...LONG_NAMES, 'competition.edit', 'competition.games'],
  'competition-games-none': [
    ...EMPTY,
    'competition.addGames',
    fillField('competitionGames.search', 'zebras'),
  ],
  'competition-share-table': [...LEAGUE, 'competition.share'],
  'competition-share-results': [...LEAGUE, 'competition.share', 'share.pane.results'],
  'competition-share-scorers': [...LEAGUE, 'competition.share', 'share.pane.scorers'],
  'competition-share-many-teams': [...MANY_TEAMS, 'competition.share'],
  'competition-share-long-names': [...LONG_NAMES, 'competition.share', 'share.pane.results'],
};
