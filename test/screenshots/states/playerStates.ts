import { fillField, openGameRow, scrollTo, tapButton } from '../stateSteps';

const HISTORY = 'players&live=none';
const WHO_SCORED = ['players', 'live.selectTeam.1', 'live.stat.1.goal', 'toast.action'];
const HAWKS_PAGE = [HISTORY, 'tab.teams', tapButton(/^Hawks/)];
const STORM_PAGE = [HISTORY, 'tab.teams', tapButton(/^Storm/)];
const LONG_NAME_PAGE = [HISTORY, 'tab.teams', tapButton(/^Saint/)];
const PLAYER_MENU = [...HAWKS_PAGE, 'team.roster', 'roster.playerMenu'];
const EMPTY_ROSTER = ['players', 'live.menu', 'menu.players', 'rosters.team.2'];
const ONE_PLAYER_ROSTER = [...EMPTY_ROSTER, fillField('player.name', 'Zoe'), 'player.save'];

export const PLAYER_STATES = {
  who: WHO_SCORED,
  'who-saved': [...WHO_SCORED, tapButton('7, Maya')],
  'who-assist': [...WHO_SCORED, tapButton('7, Maya'), 'toast.action'],
  'who-add': [...WHO_SCORED, 'player.add', 'player.save'],
  'who-no-players': ['players', 'live.selectTeam.2', 'live.stat.2.goal', 'toast.action'],
  'who-unnamed-team': [
    'empty',
    'history.newGame',
    'newGame.start',
    'live.stat.1.goal',
    'toast.action',
  ],
  'who-basketball': ['players&live=basketball', 'live.stat.1.rebound', 'toast.action'],
  'who-extremes': ['players&live=extremes', 'live.stat.1.threePointerMiss', 'toast.action'],
  'box-score': [HISTORY, openGameRow(0), 'summary.pane.players'],
  'box-score-soccer': [...WHO_SCORED, 'player.ownGoal', 'live.summary', 'summary.pane.players'],
  'box-score-extremes': [HISTORY, openGameRow(1), 'summary.pane.players'],
  'players-card': [...HAWKS_PAGE, scrollTo('team.players')],
  'players-card-basketball': [...STORM_PAGE, scrollTo('team.players')],
  rosters: ['players', 'live.menu', 'menu.players'],
  roster: [...HAWKS_PAGE, 'team.roster'],
  'roster-empty': EMPTY_ROSTER,
  'roster-1-player': ONE_PLAYER_ROSTER,
  'roster-extremes': [
    ...LONG_NAME_PAGE,
    'team.roster',
    'roster.playerMenu',
    'player.retire',
    scrollTo('player.autoAsk'),
  ],
  player: [...HAWKS_PAGE, 'team.playerRow'],
  'player-basketball': [...STORM_PAGE, 'team.playerRow'],
  'player-extremes': [...LONG_NAME_PAGE, 'team.roster', tapButton(/^Maximiliana/)],
  'player-empty': [...ONE_PLAYER_ROSTER, 'roster.playerRow'],
  'player-menu': PLAYER_MENU,
  'player-edit': [...PLAYER_MENU, 'player.edit'],
  'player-merge': [...PLAYER_MENU, 'player.merge'],
  'player-delete': [...PLAYER_MENU, 'player.delete'],
};
