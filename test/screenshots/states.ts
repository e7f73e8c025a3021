import {
  downloadFile,
  getActive,
  pickBackup,
  pressBack,
  startGame,
  tapControls,
} from '../browser/support/steps';

function fillField(testID, text) {
  return (page) => page.getByTestId(testID).fill(text);
}

function tapButton(name) {
  return (page) => page.getByRole('button', { name }).first().tap();
}

function openGameRow(index) {
  return (page) => getActive(page, 'history.gameRow').nth(index).tap();
}

function scrollTo(testID) {
  return async (page) => {
    await getActive(page, testID).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
  };
}

async function pickOwnBackupAfterDeleteAll(page) {
  const backupPath = await downloadFile(page, 'settings.saveBackup');
  await tapControls(page, 'settings.deleteAll', 'dialog.confirm');
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  await pickBackup(page, backupPath);
  await page.getByRole('button', { name: 'Restore', exact: true }).waitFor();
}

const TRUNCATED_FILE = {
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from('{"format":'),
};
const BOTH_TEAMS = ['live.menu', 'layout.bothTeams', pressBack];
const SHOTS_ONLY = ['live.menu', 'layout.shotsOnly', pressBack];
const TIMELINE = ['history.gameRow', 'summary.pane.timeline'];
const TEAM_PAGE = ['tab.teams', 'teams.teamRow'];

/** Each state is a scenario followed by steps: a testID to tap, or a function of the page. */
export const STATES = {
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
  share: ['season', 'history.gameRow', 'summary.share'],
  'share-extremes': ['extremes', 'live.summary', 'summary.share'],
  'share-score-only': ['empty', startGame, 'live.summary', 'summary.share'],
  'share-spreadsheet': ['season', 'history.gameRow', 'summary.share', 'share.spreadsheet'],
  teams: ['season', 'tab.teams'],
  'teams-empty': ['empty', 'tab.teams'],
  'teams-extremes': ['extremes', 'live.back', 'tab.teams'],
  team: ['season', ...TEAM_PAGE],
  'team-1-game': ['season&games=1', ...TEAM_PAGE, scrollTo('team.trendChart')],
  'team-2-games': [
    'season&games=2',
    ...TEAM_PAGE,
    'team.trend.averageShotAttempts',
    scrollTo('team.trendChart'),
  ],
  'team-500-games': ['season&games=500&plays=150', ...TEAM_PAGE],
  'team-extremes': ['extremes', 'live.back', 'tab.teams', tapButton(/^Saint/)],
  'team-rename': ['season', ...TEAM_PAGE, 'team.rename', fillField('dialog.name', 'owls')],
  settings: ['season', 'tab.settings'],
  'settings-no-games': ['empty', 'tab.settings', 'settings.haptics'],
  'settings-backup-saved': [
    'season',
    'tab.settings',
    (page) => downloadFile(page, 'settings.saveBackup'),
  ],
  'settings-progress': [
    'season',
    'tab.settings',
    (page) =>
      page.evaluate(() => {
        window.setTimeout = () => 0;
      }),
    'settings.saveBackup',
  ],
  'settings-delete-all': ['season', 'tab.settings', 'settings.deleteAll'],
  'settings-restore': ['season&games=12', 'tab.settings', pickOwnBackupAfterDeleteAll],
  'settings-restore-rejected': [
    'empty',
    'tab.settings',
    (page) => pickBackup(page, TRUNCATED_FILE),
  ],
  'error-storage-full': ['fullDatabase'],
  'error-damaged': ['damagedDatabase'],
  'error-newer-version': ['newerDatabase'],
  'error-render': ['failedQuery'],
};
