import { startGame } from '../../browser/support/steps';
import { openGameRow } from '../stateSteps';
import { LONG_WORD_GAME } from './summaryStates';

const SHARE_PLAYERS = ['players&live=none', openGameRow(2), 'summary.period.1', 'summary.share'];

export const SHARE_STATES = {
  share: ['season', 'history.gameRow', 'summary.share'],
  'share-extremes': ['extremes', 'live.summary', 'summary.share'],
  'share-score-only': ['empty', startGame, 'live.summary', 'summary.share'],
  'share-long-word': [...LONG_WORD_GAME, 'live.summary', 'summary.share'],
  'share-players': SHARE_PLAYERS,
  'share-period': [...SHARE_PLAYERS, 'share.period.1', 'share.playerNames'],
  'share-players-extremes': ['players&live=none', openGameRow(1), 'summary.share'],
  'share-open-check': ['forgottenBreak', 'history.gameRow', 'summary.share'],
  'share-spreadsheet': [...SHARE_PLAYERS, 'share.spreadsheet'],
};
