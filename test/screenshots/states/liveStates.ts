import { getActive, pressBack, startGame } from '../../browser/support/steps';
import { fillField } from '../stateSteps';

const BOTH_TEAMS = ['live.menu', 'layout.bothTeams', pressBack];

const SHOTS_ONLY = ['live.menu', 'layout.shotsOnly', pressBack];

const SWAP_SIDES = ['live.menu', 'menu.swapSides', pressBack];

const SHOOTOUT = ['empty', startGame, 'live.endGame', 'dialog.shootout'];

/** The app launches into Live Game only while the clock runs, which it never does in volleyball. */
export async function openLiveGame(page) {
  if ((await getActive(page, 'live').count()) === 0) {
    await page.getByRole('button', { name: /In progress/ }).tap();
  }
}

function openSport(parameters) {
  return [`sport&system=${parameters}`, openLiveGame];
}

function startSport(sport) {
  return ['empty', 'history.newGame', fillField('newGame.sport', sport), 'newGame.start'];
}

export const LIVE_STATES = {
  'live-running': ['live'],
  'live-team-2': ['live', 'live.possession.2', 'live.selectTeam.2'],
  'live-not-started': ['empty', startGame],
  'live-paused': ['live', 'live.pauseResume'],
  'live-half-time': [
    'empty',
    startGame,
    'live.stat.1.goal',
    'live.endPeriod',
    'dialog.confirm',
    'summary.backToGame',
  ],
  'live-both-teams': ['live', ...BOTH_TEAMS],
  'live-shots-only-undo': ['live', ...SHOTS_ONLY, 'live.stat.2.shotOnNet', 'live.undo'],
  'live-my-team-undo': [...openSport('goals&layout=myTeam'), 'live.stat.2.goal', 'live.undo'],
  'live-counters-goal': [...openSport('goals&counters=4'), 'live.possession.1', 'live.stat.1.goal'],
  'live-fullest-pad': openSport('goals&layout=bothTeams&counters=4'),
  'live-swapped-sides': [...openSport('goals&layout=bothTeams'), ...SWAP_SIDES],
  'live-similar-names': [
    'empty',
    'history.newGame',
    fillField('newGame.team1Name', 'Riverside United U12 Red'),
    fillField('newGame.team2Name', 'Riverside United U12 Blue'),
    'newGame.start',
  ],
  'live-basketball': openSport('basketball&layout=bothTeams&counters=2'),
  'live-basketball-not-started': startSport('Basketball'),
  'live-rugby': openSport('rugbyUnion'),
  'live-gaelic-football': openSport('gaelicFootball&counters=1'),
  'live-australian-rules-extremes': openSport(
    'australianRules&layout=bothTeams&counters=3&longNames',
  ),
  'live-american-football-my-team': openSport(
    'americanFootball&layout=myTeam&counters=4&longNames',
  ),
  'live-volleyball': openSport('volleyball'),
  'live-volleyball-set-won': [...startSport('Volleyball'), ...Array(25).fill('live.stat.1.point')],
  'live-missed-set-end': [
    ...startSport('Volleyball'),
    ...Array(27).fill('live.stat.1.point'),
    'live.endPeriod',
  ],
  'live-end-set': [...openSport('volleyball'), 'live.endPeriod'],
  'live-failed-write': ['failedWrite', 'live.pauseResume'],
  'live-menu': ['live', 'live.menu', 'layout.bothTeams', 'layout.automaticPossession'],
  'live-extremes': ['extremes', 'live.undo'],
  'live-extremes-both-teams': ['extremes', ...BOTH_TEAMS],
  'live-extremes-shots-only': ['extremes', ...SHOTS_ONLY],
  'live-end-half': ['empty', startGame, 'live.stat.1.goal', 'live.endPeriod'],
  'live-overtime': ['live', 'live.endPeriod'],
  'live-end-game': ['live', 'live.endGame'],
  'live-end-level-game': ['empty', startGame, 'live.endGame'],
  'live-shootout': SHOOTOUT,
  'live-shootout-level': [
    ...SHOOTOUT,
    fillField('shootout.score.1', '4'),
    fillField('shootout.score.2', '4'),
    'dialog.confirm',
  ],
  'live-idle-clock': ['idleClock'],
};
