import { startGame } from '../../browser/support/steps';
import { fillField, tapButton } from '../stateSteps';

const TIMELINE = ['history.gameRow', 'summary.pane.timeline'];

export const CORRECTION_STATES = {
  timeline: ['season', ...TIMELINE],
  'timeline-possession': [
    'live',
    'live.summary',
    'summary.pane.timeline',
    'timeline.filter.possession',
  ],
  'timeline-empty': ['empty', startGame, 'live.summary', 'summary.pane.timeline'],
  'timeline-extremes': [
    'extremes',
    'live.summary',
    'summary.edit',
    'edit.goals.1.increment',
    'edit.done',
    'summary.pane.timeline',
  ],
  'timeline-correct-event': ['season', ...TIMELINE, tapButton(/^Goal,/)],
  'timeline-correct-possession': [
    'season',
    ...TIMELINE,
    'timeline.filter.possession',
    'timeline.row',
  ],
  'timeline-invalid-length': [
    'season',
    ...TIMELINE,
    'timeline.filter.possession',
    'timeline.row',
    fillField('timeline.minutes', '9'),
  ],
  edit: ['season', 'history.gameRow', 'summary.edit'],
  'edit-rejected': [
    'empty',
    startGame,
    'live.stat.1.passComplete',
    'live.menu',
    'menu.editGame',
    'edit.passAttempts.1.decrement',
  ],
  'edit-extremes': ['extremes', 'live.menu', 'menu.editGame'],
  'edit-team': ['season', 'history.gameRow', 'summary.edit', 'edit.team.2'],
  'edit-sport': ['season', 'history.gameRow', 'summary.edit', 'edit.sport'],
};
