import { pressBack, startGame } from '../../browser/support/steps';

const BOTH_TEAMS = ['live.menu', 'layout.bothTeams', pressBack];

const SHOTS_ONLY = ['live.menu', 'layout.shotsOnly', pressBack];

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
  'live-failed-write': ['failedWrite', 'live.pauseResume'],
  'live-menu': ['live', 'live.menu', 'layout.bothTeams', 'layout.automaticPossession'],
  'live-extremes': ['extremes', 'live.undo'],
  'live-extremes-both-teams': ['extremes', ...BOTH_TEAMS],
  'live-extremes-shots-only': ['extremes', ...SHOTS_ONLY],
  'live-end-half': ['empty', startGame, 'live.stat.1.goal', 'live.endPeriod'],
  'live-overtime': ['live', 'live.endPeriod'],
  'live-end-game': ['live', 'live.endGame'],
  'live-idle-clock': ['idleClock'],
};
