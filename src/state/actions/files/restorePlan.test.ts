import { buildSetup } from '../../../../test/support/builders';
import { createClubStores } from '../../../../test/support/clubFixture';
import { dumpDatabase } from '../../../../test/support/databaseProbes';
import { getPlayers } from '../../../../test/support/playerSteps';
import {
  deleteEverything,
  exportBackupText,
  getLiveGame,
  launchTestStores,
  planRestoreOfText,
  readRecord,
  restoreBackupText,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { selectCompetitions } from '../../../database/queries/competitionQueries';
import { formatPlayer } from '../../../domain/players/playerNames';
import { startGame } from '../gameActions';
import { renameCompetition } from '../teams/competitionActions';
import { addPlayer, editPlayer, removePlayer, setAutoAsk } from '../teams/rosterActions';

const ROSTER = ['Maya Reyes #00', 'Luca Bell', 'Zoe #9'];

let source;
let gameId;
let text;

function listPlayerNames(stores) {
  return getPlayers(stores).map(formatPlayer);
}

function listCompetitionNames(stores) {
  return selectCompetitions(stores.database).map(({ name }) => name);
}

function readScorerId(stores) {
  return readRecord(stores, gameId).events[0].playerId;
}

function readClub(stores) {
  return {
    record: readRecord(stores, gameId),
    rosters: stores.rosterStore.getState(),
    competitions: selectCompetitions(stores.database),
    autoAskTeamNames: stores.settingsStore.getState().autoAskTeamNames,
  };
}

beforeEach(async () => {
  source = createClubStores();
  gameId = getLiveGame(source).id;
  text = await exportBackupText(source);
});

test('Delete all games and a restore return the rosters, the competitions and their rules', async () => {
  const expectedClub = readClub(source);
  await deleteEverything(source);

  await restoreBackupText(source, text);

  expect(readClub(source)).toEqual(expectedClub);
});

test.each([
  ['player', `UPDATE players SET shirt_number = 'x' WHERE name = 'Maya Reyes'`],
  ['competition', `UPDATE competitions SET rules = ''`],
])('a damaged %s returns with its game', async (_description, sql) => {
  const expectedClub = readClub(source);
  source.database.executeSql(sql);
  source.database.executeSql('DELETE FROM games');

  await restoreBackupText(source, text);

  expect(readClub(source)).toEqual(expectedClub);
});

describe('a player whom the phone already has', () => {
  test.each([
    ['in another letter case', { shirtNumber: '00', name: 'MAYA REYES' }, 'MAYA REYES #00'],
    ['without a number', { shirtNumber: null, name: 'Maya Reyes' }, 'Maya Reyes #00'],
    ['without a name', { shirtNumber: '00', name: null }, 'Maya Reyes #00'],
  ])('%s gets the events, and no duplicate', async (_description, details, expectedName) => {
    const stores = launchTestStores();
    const maya = addPlayer(stores, 'HAWKS', details);

    await restoreBackupText(stores, text);

    expect(listPlayerNames(stores)).toEqual([expectedName, ...ROSTER.slice(1)]);
    expect(readScorerId(stores)).toBe(maya.id);
  });

  test.each([
    ['another team', 'Owls', [{ shirtNumber: '00', name: 'Maya Reyes' }]],
    ['another number', 'Hawks', [{ shirtNumber: '0', name: 'Maya Reyes' }]],
    ['another name', 'Hawks', [{ shirtNumber: '00', name: 'Ana' }]],
    [
      'two possible matches',
      'Hawks',
      [
        { shirtNumber: '4', name: 'Luca Bell' },
        { shirtNumber: '5', name: 'Luca Bell' },
      ],
    ],
  ])('is not one with %s', async (_description, teamName, storedDetails) => {
    const stores = launchTestStores();
    storedDetails.forEach((details) => addPlayer(stores, teamName, details));

    await restoreBackupText(stores, text);

    expect(listPlayerNames(stores)).toEqual([...storedDetails.map(formatPlayer), ...ROSTER]);
  });

  test('keeps a name that was changed after the backup', async () => {
    editPlayer(source, getPlayers(source)[2], { name: 'Zoë', shirtNumber: null });

    await restoreBackupText(source, text);

    expect(listPlayerNames(source)).toEqual(['Maya Reyes #00', 'Luca Bell', 'Zoë']);
  });

  test('keeps the phone’s "Ask after every play"', async () => {
    setAutoAsk(source, 'Hawks', false);

    await restoreBackupText(source, text);

    expect(source.settingsStore.getState().autoAskTeamNames).toEqual([]);
  });
});

describe('a scorer who was deleted after the backup', () => {
  let maya;

  beforeEach(() => {
    [maya] = getPlayers(source);
    removePlayer(source, maya);
  });

  test('stays deleted when the game is kept', async () => {
    await restoreBackupText(source, text);

    expect(listPlayerNames(source)).toEqual(ROSTER.slice(1));
  });

  test('returns when the game is replaced', async () => {
    await restoreBackupText(source, text, [gameId]);

    expect(getPlayers(source)).toContainEqual(maya);
    expect(readScorerId(source)).toBe(maya.id);
  });
});

describe('a competition that the phone already has', () => {
  test('gets the games and keeps its own spelling and rules', async () => {
    const stores = startTestGame({ competition: 'SPRING' });
    const expectedCompetitions = selectCompetitions(stores.database);

    await restoreBackupText(stores, text);

    expect(selectCompetitions(stores.database)).toEqual(expectedCompetitions);
    expect(readRecord(stores, gameId).game.competition).toBe('SPRING');
  });

  test('with other scoring stays apart from the backup’s', async () => {
    const stores = startTestGame({ competition: 'Spring', scoringSystemId: 'netball' });

    await restoreBackupText(stores, text);

    expect(listCompetitionNames(stores)).toEqual(['Spring', 'Spring (Goals)']);
    expect(readRecord(stores, gameId).game.competition).toBe('Spring (Goals)');
  });

  test('under the alternative name too gives the backup’s a number, within 30 characters', async () => {
    const name = 'Northern Counties Youth League';
    renameCompetition(source, selectCompetitions(source.database)[0], name);
    const stores = startTestGame({ competition: name, scoringSystemId: 'netball' });
    startGame(
      stores,
      buildSetup({ competition: 'Northern Counties Yout (Goals)', scoringSystemId: 'netball' }),
    );

    await restoreBackupText(stores, await exportBackupText(source));

    expect(readRecord(stores, gameId).game.competition).toBe('Northern Counties Yo (Goals 2)');
  });

  test('under a new name does not return under the old one', async () => {
    renameCompetition(source, selectCompetitions(source.database)[0], 'U12 Spring');

    await restoreBackupText(source, text);

    expect(listCompetitionNames(source)).toEqual(['U12 Spring']);
  });
});

describe('a second restore onto a phone with matching names', () => {
  let stores;

  beforeEach(async () => {
    stores = startTestGame({ competition: 'Spring', scoringSystemId: 'netball' });
    addPlayer(stores, 'Hawks', { shirtNumber: null, name: 'Maya Reyes' });
    addPlayer(stores, 'Hawks', { shirtNumber: '4', name: 'Luca Bell' });
    await restoreBackupText(stores, text);
  });

  test('finds no game that differs', async () => {
    expect(await planRestoreOfText(stores, text)).toMatchObject({
      conflicts: [],
      identicalCount: 1,
    });
  });

  test('changes nothing', async () => {
    const expectedRows = dumpDatabase(stores.database);

    await restoreBackupText(stores, text);

    expect(dumpDatabase(stores.database)).toEqual(expectedRows);
  });
});
