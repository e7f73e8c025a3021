import { getActive } from '../../browser/support/steps';
import { fillField, tapButton } from '../stateSteps';

function enterResult(team1Name, team1Score, team2Score, team2Name) {
  return [
    fillField('result.team1Name', team1Name),
    fillField('result.team2Name', team2Name),
    fillField('result.score.1', team1Score),
    fillField('result.score.2', team2Score),
  ];
}

function enterCompetition(rowTestID, name) {
  return [rowTestID, fillField('dialog.name', name), 'dialog.confirm'];
}

const ADD_RESULT = ['season&games=8&plays=40', 'history.addResult'];
const NEW_GAME = ['season&games=8&plays=40', 'history.newGame'];
const SHOOTOUT_RESULT = [
  ...ADD_RESULT,
  ...enterCompetition('result.competition', 'U12 Spring'),
  ...enterResult('Hawks', '2', '2', 'Owls'),
  'result.decision.shootout',
  fillField('result.shootout.1', '4'),
  fillField('result.shootout.2', '3'),
];
const LONGEST_RESULT = [
  'sport&finished&longNames',
  'history.addResult',
  'result.sport',
  'sport.Australian rules',
  ...enterCompetition('result.competition', 'Northern Districts Winter 2027'),
  ...enterResult('Wolverhampton Wanderers U12 A', '18', '10', 'Wolverhampton Wanderers U12 B'),
  fillField('result.goals.1', '22'),
  fillField('result.goals.2', '13'),
];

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
  'history-sports': ['sports'],
  'history-score-formats': [
    'sports',
    (page) =>
      page.getByTestId('history.list').evaluate((list) => {
        list.scrollTop = 760;
      }),
  ],
  'history-one-result': [...LONGEST_RESULT, 'result.save'],
  'history-outcomes': [
    ...SHOOTOUT_RESULT,
    'result.save',
    'history.newGame',
    'newGame.start',
    'live.back',
    'history.newGame',
    'newGame.start',
    'dialog.confirm',
    'live.back',
  ],
  'history-live-sets': ['sport&system=volleyball'],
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
  'new-game-rugby': [...NEW_GAME, fillField('newGame.sport', 'Rugby')],
  'new-game-volleyball': [...NEW_GAME, 'sport.Volleyball'],
  'new-game-longest': ['sport&finished&longNames&counters=4&layout=myTeam', 'history.newGame'],
  'new-game-competition': ['league', 'history.newGame'],
  'new-game-scoring': [...NEW_GAME, 'newGame.scoring'],
  'new-game-periods': [...NEW_GAME, 'newGame.periods'],
  'new-game-counters': [...NEW_GAME, 'newGame.counters', 'counters.corner'],
  'new-game-counters-full': [
    'sport&finished&longNames&counters=4',
    'history.newGame',
    'newGame.counters',
    fillField('dialog.name', 'Throw-ins'),
  ],
  'result-first': ['empty', 'history.addResult'],
  'result-shootout': SHOOTOUT_RESULT,
  'result-next': [...SHOOTOUT_RESULT, 'result.saveAndAddAnother'],
  'result-errors': [
    ...SHOOTOUT_RESULT,
    ...enterResult('Hawks', '2.5', '2', 'hawks'),
    fillField('result.shootout.2', '4'),
    'result.save',
  ],
  'result-longest': LONGEST_RESULT,
  'result-sets': [
    ...ADD_RESULT,
    'result.sport',
    'sport.Volleyball',
    ...enterResult('Storm', '3', '1', 'Northgate'),
  ],
  'result-competition': ['league', 'tab.teams', 'teams.competitionRow', tapButton('Add a result')],
  'result-edit': [...SHOOTOUT_RESULT, 'result.save', 'history.gameRow', 'summary.edit'],
  'result-right-to-left': [
    'empty',
    'history.addResult',
    ...enterResult('הפועל חיפה', '3', '1', 'الأهلي'),
    'result.saveAndAddAnother',
  ],
  'result-sport': [...ADD_RESULT, 'result.sport'],
  'result-date': [...ADD_RESULT, 'result.date'],
  'how-to-track-volleyball': ['empty', 'history.howToTrack', 'howToTrack.sport.Volleyball'],
  'how-to-track-live': ['sport&system=rugbyUnion&counters=2', 'live.menu', 'menu.howToTrack'],
  'how-to-track': ['empty', 'history.howToTrack'],
};
