import { buildSetup } from '../../../../test/support/builders';
import {
  recordWin,
  readCompetition,
  readListings,
  readTable,
} from '../../../../test/support/leagueSteps';
import {
  getLiveGame,
  launchTestStores,
  readRecord,
  recordEvents,
} from '../../../../test/support/storeSteps';
import { startGame } from '../gameActions';
import {
  changeCompetitionGames,
  changeTableRules,
  removeCompetition,
  renameCompetition,
} from './competitionActions';

let stores;
let league;

beforeEach(() => {
  stores = launchTestStores();
  recordWin(stores, 'Hawks', 'Owls', { competition: 'League' });
  league = readCompetition(stores);
});

/** Returns each game's competition, newest first. */
function listGameCompetitions() {
  return readListings(stores).map((listing) => listing.competition);
}

describe('renaming a competition', () => {
  test('keeps its games', () => {
    renameCompetition(stores, league, ' Spring ');

    expect(readTable(stores, 'Spring')).toEqual(['Hawks 3', 'Owls 0']);
  });

  test('lets its live game be tracked on', () => {
    startGame(stores, buildSetup({ competition: 'League' }));

    renameCompetition(stores, league, 'Spring');
    recordEvents(stores, 1, 'goal');

    expect(readRecord(stores)).toMatchObject({
      game: { competition: 'Spring' },
      events: [{ type: 'goal' }],
    });
  });

  test.each([' ', 'CUP', 'x'.repeat(31)])('to "%s" is refused', (text) => {
    recordWin(stores, 'Hawks', 'Owls', { competition: 'Cup' });

    expect(renameCompetition(stores, league, text)).toBe(false);
    expect(listGameCompetitions()).toEqual(['Cup', 'League']);
  });
});

describe('deleting a competition', () => {
  test('keeps its games', () => {
    removeCompetition(stores, league);

    expect(readCompetition(stores)).toBeUndefined();
    expect(listGameCompetitions()).toEqual([null]);
  });

  test('takes the live game out of it', () => {
    startGame(stores, buildSetup({ competition: 'League' }));

    removeCompetition(stores, league);

    expect(getLiveGame(stores).competition).toBeNull();
  });
});

test('changed points apply to the games already played', () => {
  changeTableRules(stores, league, { points: { ...league.rules.points, win: 5, loss: 1 } });

  expect(readTable(stores)).toEqual(['Hawks 5', 'Owls 1']);
});

describe('choosing games', () => {
  test('adds several at once', () => {
    recordWin(stores, 'Hawks', 'Owls');
    recordWin(stores, 'Hawks', 'Owls', { competition: 'Cup' });

    changeCompetitionGames(stores, league, {
      added: readListings(stores).slice(0, 2),
      removed: [],
    });

    expect(readTable(stores)).toEqual(['Hawks 9', 'Owls 0']);
  });

  test('keeps a removed game', () => {
    changeCompetitionGames(stores, league, { added: [], removed: readListings(stores) });

    expect(listGameCompetitions()).toEqual([null]);
  });

  test.each([
    ['another scoring system', 'Owls', { scoringSystemId: 'netball' }],
    ['a team against itself', 'hawks', {}],
  ])('refuses a game of %s', (_description, team2Name, setup) => {
    recordWin(stores, 'Hawks', team2Name, setup);

    changeCompetitionGames(stores, league, {
      added: readListings(stores).slice(0, 1),
      removed: [],
    });

    expect(listGameCompetitions()).toEqual([null, 'League']);
  });
});
