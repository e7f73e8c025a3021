import { startGame } from '../../browser/support/steps';
import { fillField, openGameRow, scrollTo, tapButton } from '../stateSteps';

const TIMELINE = ['history.gameRow', 'summary.pane.timeline'];
const LIVE_TIMELINE = ['live.summary', 'summary.pane.timeline'];
const POSSESSION_SHEET = ['timeline.filter.possession', 'timeline.row'];
const EDIT = ['history.gameRow', 'summary.edit'];
const LIVE_EDIT = ['live.menu', 'menu.editGame'];

function getFinishedGame(system, counterCount = 0) {
  return `sport&system=${system}&counters=${counterCount}&finished`;
}

export const CORRECTION_STATES = {
  timeline: ['sports', ...TIMELINE],
  'timeline-players': [
    'players&live=none',
    openGameRow(2),
    'summary.pane.timeline',
    scrollTo('timeline.divider.1'),
  ],
  'timeline-basketball': ['players&live=none', ...TIMELINE],
  'timeline-gaelic': [getFinishedGame('gaelicFootball'), ...TIMELINE],
  'timeline-volleyball': [getFinishedGame('volleyball'), ...TIMELINE],
  'timeline-possession': ['live', ...LIVE_TIMELINE, 'timeline.filter.possession'],
  'timeline-empty': ['empty', startGame, ...LIVE_TIMELINE],
  'timeline-one-play': ['empty', startGame, 'live.stat.1.shotMiss', ...LIVE_TIMELINE],
  'timeline-extremes': [
    'players&live=extremes',
    ...LIVE_EDIT,
    'edit.threePointer.1.increment',
    'edit.done',
    ...LIVE_TIMELINE,
  ],
  'timeline-removed': [
    'season',
    ...TIMELINE,
    tapButton(/^Goal,/),
    'timeline.remove',
    ...POSSESSION_SHEET,
    'timeline.remove',
    'timeline.filter.removed',
  ],
  'timeline-removed-empty': ['empty', startGame, ...LIVE_TIMELINE, 'timeline.filter.removed'],
  'timeline-correct-event': ['players', ...LIVE_TIMELINE, tapButton(/^Goal, Hawks/)],
  'timeline-correct-extremes': ['players&live=extremes', ...LIVE_TIMELINE, 'timeline.row'],
  'timeline-correct-possession': ['season', ...TIMELINE, ...POSSESSION_SHEET],
  'timeline-running-possession': ['live', ...LIVE_TIMELINE, ...POSSESSION_SHEET],
  'timeline-invalid-length': [
    'season',
    ...TIMELINE,
    ...POSSESSION_SHEET,
    fillField('timeline.minutes', '9'),
  ],
  'timeline-ended-period': ['live', ...LIVE_TIMELINE, 'timeline.divider.1'],
  edit: ['season', ...EDIT],
  'edit-rugby': [getFinishedGame('rugbyUnion', 2), ...EDIT],
  'edit-volleyball': [getFinishedGame('volleyball'), ...EDIT, 'edit.period.1'],
  'edit-details': ['sports', openGameRow(12), 'summary.edit', scrollTo('edit.shootout')],
  'edit-rejected': [
    'empty',
    startGame,
    'live.stat.1.passComplete',
    ...LIVE_EDIT,
    'edit.passAttempts.1.decrement',
  ],
  'edit-extremes': ['extremes', ...LIVE_EDIT],
  'edit-details-extremes': ['extremes', ...LIVE_EDIT, scrollTo('edit.competition')],
  'edit-team': ['season', ...EDIT, 'edit.team.2'],
  'edit-team-blank': ['season', ...EDIT, 'edit.team.2', fillField('dialog.name', '')],
  'edit-sport': ['season', ...EDIT, 'edit.sport'],
  'edit-scoring-fixed': ['season', ...EDIT, 'edit.scoring'],
};
