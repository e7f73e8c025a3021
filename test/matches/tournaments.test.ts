import { selectPlayerCountsByGame } from '../../src/database/queries/totalsQueries';
import { getEventCounts, sumEventCounts } from '../../src/domain/game/eventCounts';
import { getShootout, getWinner, isDecidedAfterRegulation } from '../../src/domain/game/score';
import { listScorers } from '../../src/domain/players/playerTotals';
import { getSharedPlayerDirectory } from '../../src/state/queries/usePlayers';
import { readListings, readStandings } from '../support/leagueSteps';
import { loadJsonFiles } from './loadJsonFiles';
import { enterResult, replayTournament, trackGame } from './replayTournament';

const RECORD_FIELDS = ['played', 'won', 'drawn', 'lost', 'scored', 'conceded', 'points'];

/** True for two teams that only a rule which the app lacks can separate, such as fewer cards. */
function areInseparable(games, first, second) {
  const names = [first.team, second.team];
  const mutualGames = games.filter(
    (game) =>
      game.competition === first.competition &&
      names.includes(game.team1Name) &&
      names.includes(game.team2Name),
  );
  return (
    RECORD_FIELDS.every((field) => first[field] === second[field]) &&
    mutualGames.every(({ score }) => score[0] === score[1])
  );
}

/** Returns the source's table, in which inseparable teams get the better of their positions. */
function listExpectedRows({ games, standings }, name) {
  const rows = standings.filter(({ competition }) => competition === name);
  return rows.map((row) => ({
    ...Object.fromEntries(RECORD_FIELDS.map((field) => [field, row[field]])),
    identity: { name: row.team },
    position: rows.find((other) => areInseparable(games, other, row)).position,
  }));
}

/** Reads everything at once, because each test closes the databases that are open. */
function readReplay(stores, tableNames) {
  const listings = readListings(stores);
  const countsByGame = selectPlayerCountsByGame(stores.database);
  return {
    listings,
    tables: Object.fromEntries(tableNames.map((name) => [name, readStandings(stores, name)])),
    scorers: listScorers(listings, countsByGame, getSharedPlayerDirectory(stores)),
  };
}

describe.each(loadJsonFiles('competitions'))('%s', (_fileName, tournament) => {
  const { games, standings, scorers } = tournament;
  const tableNames = Array.from(new Set(standings.map(({ competition }) => competition)));
  const shootouts = games.filter(({ shootout }) => shootout);
  const ownGoals = games.flatMap(({ events }) => events).filter(({ type }) => type === 'ownGoal');
  const replays = {};

  beforeAll(() => {
    replays['live games'] = readReplay(replayTournament(tournament, trackGame), tableNames);
    replays['entered results'] = readReplay(replayTournament(tournament, enterResult), tableNames);
  });

  describe.each(['live games', 'entered results'])('as %s', (mode) => {
    test.each(tableNames)('the table of %s is the source’s', (name) => {
      expect(replays[mode].tables[name]).toMatchObject(listExpectedRows(tournament, name));
    });

    test(`the ${shootouts.length} shootouts have the source’s winners`, () => {
      const winners = replays[mode].listings
        .filter(getShootout)
        .map((listing) => listing.teams[getWinner(listing)].name);

      expect(winners.reverse()).toEqual(
        shootouts.map(({ shootout, team1Name, team2Name }) =>
          shootout[0] > shootout[1] ? team1Name : team2Name,
        ),
      );
    });

    test('exactly the games with extra time were decided after regulation', () => {
      const listings = replays[mode].listings.toReversed();

      expect(listings.map(isDecidedAfterRegulation)).toEqual(
        games.map(({ periodCount }) => periodCount > 2),
      );
    });
  });

  test(`the live games give the source’s ${scorers.length} scorers`, () => {
    const lines = replays['live games'].scorers.map(
      ({ identity, player, score }) => `${identity.name} #${player.shirtNumber}: ${score}`,
    );

    expect(lines.sort()).toEqual(
      scorers.map(({ team, number, goals }) => `${team} #${number}: ${goals}`).sort(),
    );
  });

  test(`the live games give the source’s ${ownGoals.length} own goals`, () => {
    const counts = replays['live games'].listings.flatMap((listing) =>
      Object.values(getEventCounts(listing)),
    );

    expect(sumEventCounts(counts).ownGoal).toBe(ownGoals.length);
  });
});
