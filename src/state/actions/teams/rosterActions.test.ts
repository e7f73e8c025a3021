import { buildSetup, buildTeams } from '../../../../test/support/builders';
import { dumpDatabase } from '../../../../test/support/databaseProbes';
import {
  addPlayers,
  getPlayer,
  listRoster,
  readBoxScore,
  recordPlayerEvent,
} from '../../../../test/support/playerSteps';
import {
  deleteEverything,
  getLiveGame,
  readRecord,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { getScore } from '../../../domain/game/score';
import { getNameKey } from '../../../domain/teams/names';
import { changeGameSetup, startGame } from '../gameActions';
import { endLiveGame } from '../live/liveActions';
import { undoLastEvent } from '../live/undoActions';
import { setEventPlayer } from './attributionActions';
import { editPlayer, mergePlayers, removePlayer, setAutoAsk } from './rosterActions';
import { renameTeam } from './teamActions';

function startGameWithGoal(scorer = 'Maya #7', assist) {
  const stores = startTestGame();
  recordPlayerEvent(stores, 1, 'goal', scorer, assist);
  return stores;
}

function renameInLiveGame(stores, name) {
  changeGameSetup(stores, getLiveGame(stores).id, { teams: buildTeams(name, 'Owls') });
}

test('a retired player keeps their events', () => {
  const stores = startGameWithGoal();

  editPlayer(stores, getPlayer(stores, 'Maya #7'), { isRetired: true });

  expect(readBoxScore(stores)).toContain('Maya 1');
});

describe('deleting a player', () => {
  test('keeps their events for the team', () => {
    const stores = startGameWithGoal();

    removePlayer(stores, getPlayer(stores, 'Maya #7'));

    expect(readBoxScore(stores)).toEqual(['Goals', 'No player 1', 'Total 1']);
  });

  test('leaves their name and id in no table', () => {
    const stores = startGameWithGoal();
    endLiveGame(stores);
    const player = getPlayer(stores, 'Maya #7');

    removePlayer(stores, player);

    expect(JSON.stringify(dumpDatabase(stores.database))).not.toMatch(
      new RegExp(`Maya|${player.id}`),
    );
  });

  test('leaves their latest event undoable', () => {
    const stores = startGameWithGoal();
    removePlayer(stores, getPlayer(stores, 'Maya #7'));

    undoLastEvent(stores);

    expect(getScore(readRecord(stores).game)[1]).toBe(0);
  });
});

describe('merging two players', () => {
  test('gives one the events of both', () => {
    const stores = startGameWithGoal();
    recordPlayerEvent(stores, 1, 'goal', 'Maia');

    mergePlayers(stores, getPlayer(stores, 'Maia'), getPlayer(stores, 'Maya #7'));

    expect(readBoxScore(stores)).toEqual(['Goals', 'Maya 2', 'Total 2']);
  });

  test('fills in a missing name or number', () => {
    const stores = startTestGame();
    const [numbered, named] = addPlayers(stores, ['#7', 'Maya']);

    mergePlayers(stores, numbered, named);

    expect(listRoster(stores)).toEqual(['Maya #7']);
  });

  test('drops an assist that one gave to the other', () => {
    const stores = startGameWithGoal('Maya', 'Maia');

    mergePlayers(stores, getPlayer(stores, 'Maia'), getPlayer(stores, 'Maya'));

    expect(readRecord(stores).events[0].assistPlayerId).toBeNull();
  });
});

describe('renaming a team', () => {
  test('takes its roster and "Ask after every play" along', () => {
    const stores = startGameWithGoal();
    setAutoAsk(stores, 'Hawks', true);

    renameTeam(stores, getNameKey('Hawks'), 'Eagles');

    expect(listRoster(stores, 'Eagles')).toEqual(['Maya #7']);
    expect(stores.settingsStore.getState().autoAskTeamNames).toEqual(['Eagles']);
  });

  test('into another merges only the players whose number and name both match', () => {
    const stores = startGameWithGoal('Maya #7', 'Sam #4');
    startGame(stores, buildSetup({ teams: buildTeams('Eagles', 'Owls') }));
    addPlayers(stores, ['maya #7', 'Sam #9'], 'Eagles');

    renameTeam(stores, getNameKey('Hawks'), 'Eagles');

    expect(listRoster(stores, 'Eagles')).toEqual(['Sam #4', 'maya #7', 'Sam #9']);
  });
});

describe('renaming a team in one game', () => {
  function startSecondGame() {
    const stores = startGameWithGoal('Luca');
    startGame(stores, buildSetup());
    recordPlayerEvent(stores, 1, 'goal', 'Maya #7');
    return stores;
  }

  test('moves the whole roster if that is its only game', () => {
    const stores = startGameWithGoal();
    addPlayers(stores, ['Luca']);

    renameInLiveGame(stores, 'Eagles');

    expect([listRoster(stores, 'Hawks'), listRoster(stores, 'Eagles')]).toEqual([
      [],
      ['Maya #7', 'Luca'],
    ]);
  });

  test('copies that game’s players if the old team has other games', () => {
    const stores = startSecondGame();

    renameInLiveGame(stores, 'Eagles');

    expect(listRoster(stores, 'Hawks')).toEqual(['Luca', 'Maya #7']);
    expect(readRecord(stores).events[0].playerId).toBe(getPlayer(stores, 'Maya #7', 'Eagles').id);
  });

  test('and back again restores the players exactly', () => {
    const stores = startSecondGame();
    const { players, stat_events } = dumpDatabase(stores.database);

    renameInLiveGame(stores, 'Eagles');
    renameInLiveGame(stores, 'Hawks');

    expect(dumpDatabase(stores.database)).toMatchObject({ players, stat_events });
  });
});

test('deleting all games deletes the rosters and "Ask after every play"', async () => {
  const stores = startGameWithGoal();
  setAutoAsk(stores, 'Hawks', true);

  await deleteEverything(stores);

  expect(listRoster(stores)).toEqual([]);
  expect(JSON.stringify(dumpDatabase(stores.database))).not.toMatch(/Maya|Hawks/);
});

test.each([
  ['adding a player', (stores) => addPlayers(stores, ['Zoe'])],
  ['editing a player', (stores, [maya]) => editPlayer(stores, maya, { name: 'Maia' })],
  ['merging players', (stores, [maya, luca]) => mergePlayers(stores, luca, maya)],
  ['deleting a player', (stores, [, luca]) => removePlayer(stores, luca)],
  [
    'changing a scorer',
    (stores, [, luca]) =>
      setEventPlayer(stores, { gameId: getLiveGame(stores).id, sequence: 1 }, 'playerId', luca.id),
  ],
])('%s makes the team’s game newer than the last backup', (_description, runAction) => {
  const stores = startGameWithGoal();
  const players = [getPlayer(stores, 'Maya #7'), ...addPlayers(stores, ['Luca'])];
  endLiveGame(stores);
  stores.database.executeSql('UPDATE games SET is_backed_up = 1');

  runAction(stores, players);

  expect(stores.database.executeSql('SELECT is_backed_up FROM games')).toEqual([
    { is_backed_up: 0 },
  ]);
});
