import { startGame } from '../../browser/support/steps';
import { openGameRow, scrollTo, tapButton } from '../stateSteps';

export const SUMMARY_STATES = {
  summary: ['season', 'history.gameRow'],
  'summary-passing': ['season', 'history.gameRow', scrollTo('summary.card.passing')],
  'summary-game-flow': ['season', 'history.gameRow', scrollTo('summary.card.gameFlow')],
  'summary-actions': ['season', 'history.gameRow', scrollTo('summary.delete')],
  'summary-period': ['live', 'live.summary', 'summary.period.1'],
  'summary-empty': ['empty', startGame, 'live.summary'],
  'summary-shots-only': ['season', openGameRow(4)],
  'summary-definitions': ['season', 'history.gameRow', tapButton('About Shooting')],
  'summary-extremes': ['extremes', 'live.summary'],
  'summary-extremes-periods': ['extremes', 'live.summary', scrollTo('summary.card.periods')],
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
