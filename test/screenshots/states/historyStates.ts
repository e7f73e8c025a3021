import { getActive } from '../../browser/support/steps';
import { fillField } from '../stateSteps';

export const HISTORY_STATES = {
  history: ['live', 'live.back'],
  'history-first-launch': ['empty'],
  'history-search': ['season', 'history.search', fillField('history.searchField', 'river')],
  'history-no-results': ['season', 'history.search', fillField('history.searchField', 'Eagles')],
  'history-delete': [
    'season',
    (page) => getActive(page, 'history.gameRow').first().click({ delay: 900 }),
  ],
  'history-extremes': ['extremes', 'live.back'],
  'history-damaged-game': ['damagedGame'],
  'new-game': ['season', 'history.newGame'],
  'new-game-first': ['empty', 'history.newGame', 'layout.bothTeams'],
  'new-game-long-name': [
    'season',
    'history.newGame',
    fillField('newGame.team1Name', 'Saint-Étienne Juniors Under 14 West'),
  ],
  'new-game-colour': ['season', 'history.newGame', 'newGame.team2Color'],
  'new-game-unfinished': ['live', 'live.back', 'history.newGame', 'newGame.start'],
  'how-to-track': ['empty', 'history.howToTrack'],
};
