import {
  setEventNewPlayer,
  setEventPlayer,
  setScoreKind,
} from '../../src/state/actions/teams/attributionActions';
import {
  addPlayer,
  editPlayer,
  mergePlayers,
  nameGameTeam,
  removePlayer,
  setAutoAsk,
} from '../../src/state/actions/teams/rosterActions';
import { failStatement, recordStatements } from '../support/databaseProbes';
import { createTwoGameFixture, describeFailedWrites } from '../support/failedWrites';
import { addPlayers, parsePlayer } from '../support/playerSteps';

/** Maya scored the finished game's goal, and Luca has no event. */
function createFixture() {
  const { stores, gameId, event } = createTwoGameFixture();
  const key = { gameId, sequence: event.sequence };
  const [maya, luca] = addPlayers(stores, ['Maya #7', 'Luca']);
  setEventPlayer(stores, key, 'playerId', maya.id);
  return { stores, key, maya, luca };
}

const ACTIONS = {
  'adding a player': ({ stores }) => addPlayer(stores, 'Hawks', parsePlayer('Zoe')),
  'editing a player': ({ stores, maya }) => editPlayer(stores, maya, { isRetired: true }),
  'merging players': ({ stores, maya, luca }) => mergePlayers(stores, maya, luca),
  'deleting a player': ({ stores, maya }) => removePlayer(stores, maya),
  'choosing a player': ({ stores, key, luca }) => setEventPlayer(stores, key, 'playerId', luca.id),
  'choosing a new player': ({ stores, key }) =>
    setEventNewPlayer(stores, key, 'assistPlayerId', parsePlayer('Zoe')),
  'choosing a kind of score': ({ stores, key }) => setScoreKind(stores, key, 'ownGoal'),
  'naming a game’s team': ({ stores, key }) => nameGameTeam(stores, key.gameId, 1, 'Eagles'),
  'turning on "Ask after every play"': ({ stores }) => setAutoAsk(stores, 'Hawks', true),
};

describeFailedWrites(ACTIONS, createFixture);

test.each(Object.entries(ACTIONS))(
  '%s leaves the roster store unchanged when COMMIT fails',
  async (_description, runAction) => {
    const reference = createFixture();
    const statements = await recordStatements(reference.stores.database, () =>
      runAction(reference),
    );
    const fixture = createFixture();
    const { database, rosterStore } = fixture.stores;
    const initialRosters = rosterStore.getState();

    await failStatement(database, statements.length - 1, () => runAction(fixture));

    expect(rosterStore.getState()).toBe(initialRosters);
  },
);
