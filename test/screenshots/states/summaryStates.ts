import { SCORING_SYSTEMS } from '../../../src/domain/sports/scoringSystems';
import { startGame } from '../../browser/support/steps';
import { fillField, openGameRow, scrollTo, tapButton } from '../stateSteps';

const SYSTEM_STATES = Object.fromEntries(
  SCORING_SYSTEMS.map(({ id }, index) => [`summary-${id}`, ['sports', openGameRow(index)]]),
);

export const LONG_WORD_GAME = [
  'empty',
  'history.newGame',
  fillField('newGame.team1Name', 'Wolverhampton'),
  fillField('newGame.team2Name', 'Manchester United'),
  'newGame.start',
];

export const SUMMARY_STATES = {
  summary: ['season', 'history.gameRow'],
  ...SYSTEM_STATES,
  'summary-shootout': ['sports', openGameRow(SCORING_SYSTEMS.length)],
  'summary-own-goal': ['sports', 'history.gameRow', scrollTo('summary.card.shooting')],
  'summary-lead': ['sports', openGameRow(1), scrollTo('summary.longestRun.1')],
  'summary-passing': ['season', 'history.gameRow', scrollTo('summary.card.passing')],
  'summary-game-flow': ['season', 'history.gameRow', scrollTo('summary.card.gameFlow')],
  'summary-actions': ['season', 'history.gameRow', scrollTo('summary.delete')],
  'summary-period': ['live', 'live.summary', 'summary.period.1'],
  'summary-empty': ['empty', startGame, 'live.summary'],
  'summary-goals-only': ['empty', startGame, 'live.stat.1.goal', 'live.summary'],
  'summary-one-clock': [
    ...LONG_WORD_GAME,
    'live.possession.1',
    'live.summary',
    scrollTo('summary.card.possession'),
  ],
  'summary-break': ['sport&system=hurling&counters=2', 'live.endPeriod', 'dialog.confirm'],
  'summary-scorers': ['players&live=none', openGameRow(2)],
  'summary-top-scorers': ['players&live=none', openGameRow(0)],
  'summary-scorers-extremes': ['players&live=none', openGameRow(1)],
  'summary-entered-result': [
    'empty',
    'history.addResult',
    fillField('result.team1Name', 'Hawks'),
    fillField('result.team2Name', 'Owls'),
    fillField('result.score.1', '3'),
    fillField('result.score.2', '1'),
    'result.save',
    'history.gameRow',
  ],
  'summary-not-played': [
    'empty',
    startGame,
    'live.back',
    'history.newGame',
    'newGame.start',
    'dialog.confirm',
    'live.back',
    openGameRow(1),
  ],
  'summary-shots-only': ['season', openGameRow(4)],
  'summary-definitions': ['season', 'history.gameRow', tapButton('About Shooting')],
  'summary-extremes': ['extremes', 'live.summary'],
  'summary-extremes-periods': ['extremes', 'live.summary', scrollTo('summary.card.periods')],
  'summary-longest-score': [
    'sport&system=australianRules&counters=4&longNames&finished',
    'history.gameRow',
  ],
  'summary-flow-overtime': ['extremes', 'live.summary', scrollTo('summary.card.gameFlow')],
  'summary-flow-80-goals': [
    'extremes',
    'live.back',
    openGameRow(2),
    scrollTo('summary.card.gameFlow'),
  ],
  'summary-flow-5-minutes': [
    'extremes',
    'live.back',
    openGameRow(1),
    scrollTo('summary.card.gameFlow'),
  ],
  'summary-damaged-game': ['damagedGame', 'history.damagedGame'],
};
