import { startGame } from '../../browser/support/steps';

export const SHARE_STATES = {
  share: ['season', 'history.gameRow', 'summary.share'],
  'share-extremes': ['extremes', 'live.summary', 'summary.share'],
  'share-score-only': ['empty', startGame, 'live.summary', 'summary.share'],
  'share-spreadsheet': ['season', 'history.gameRow', 'summary.share', 'share.spreadsheet'],
};
