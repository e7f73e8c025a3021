import { startGame } from '../../browser/support/steps';
import { fillField, tapButton } from '../stateSteps';

const END_PERIOD = ['live.endPeriod', 'dialog.confirm', 'summary.backToGame'];
const HALF_TIME = ['empty', startGame, 'live.possession.1', ...END_PERIOD];

export const CLOCK_STATES = {
  'clock-before-start': ['empty', startGame],
  'clock-half-time': HALF_TIME,
  'clock-quarter-break': [
    'sport&system=basketball',
    'live.status',
    'clock.previousPeriod',
    'dialog.confirm',
    ...END_PERIOD,
  ],
  'clock-not-yet': [...HALF_TIME, 'live.possession.2'],
  'clock-set': ['sport&system=volleyball', tapButton(/In progress/)],
  'clock-sheet': ['live', 'live.status'],
  'clock-sheet-break': [...HALF_TIME, 'live.clockOptions'],
  'clock-sheet-early-start': [...HALF_TIME, 'live.status', 'live.status'],
  'clock-sheet-limit': ['live', 'live.status', fillField('clock.minutes', '1'), 'dialog.confirm'],
  'clock-previous-period': ['live', 'live.status', 'clock.previousPeriod'],
  'clock-idle-toast': ['runningIdleSpell', 'live.possession.1'],
  'clock-not-played': ['empty', startGame, 'live.back', 'history.newGame', 'newGame.start'],
  'check-half-time': ['forgottenBreak', 'history.gameRow'],
  'check-running': ['runningIdleSpell', 'live.summary'],
  'check-many-spells': ['manyIdleSpells&longNames', 'history.gameRow'],
  'check-shots': ['missingShots&longNames', 'history.gameRow'],
  'check-score': ['missingScore', 'history.gameRow'],
};
