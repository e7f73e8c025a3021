import { insertPlayer } from '../src/database/queries/playerQueries';
import { getEventCounts } from '../src/domain/game/eventCounts';
import type { Game, GameRecord, GameSetup } from '../src/domain/game/game';
import { createGame } from '../src/domain/game/lifecycle';
import { getScore, getWinner } from '../src/domain/game/score';
import { mapSides, type BySide, type Side } from '../src/domain/game/sides';
import { getScoringSystem } from '../src/domain/sports/scoringSystems';
import { replaceTeam, type TeamIdentity } from '../src/domain/teams/team';
import { createRandomUuid } from './random';
import { insertSampleRecord, type SampleContext } from './sampleGames';
import { simulateGame } from './simulateGame';

const FIRST_NAMES =
  'Maya Ade Luca Jo Sam Noor Finn Zara Kai Ivy Theo Amara Leo Suki Omar Elin Ravi Tess Mateo Yara Ben Nia Hugo Isla Arlo Mei Dara Eli Sofia'.split(
    ' ',
  );
const MAX_ATTEMPT_COUNT = 20;
const SHIRT_NUMBERS = ['7', '9', '10', '5', '11', '8', '4', '6', '3', '2', '1'];

export interface LeagueTeam {
  identity: TeamIdentity;
  playerIds: string[];
}

interface LeagueGame {
  setup: GameSetup;
  teams: BySide<LeagueTeam>;
  createdAt: number;
  /** True when only its score is stored, as "Add a result" does. */
  isEntered: boolean;
  /** Applies if the game ends level. */
  shootout?: BySide<number>;
  eventCount?: number;
  /** The game is simulated again, up to a limit, until this side wins. Null asks for a draw. */
  preferredWinner?: Side | null;
}

/** Adds `playerCount` players, at most 11, to the roster of the team at `teamIndex`. */
export function insertLeagueTeam(
  { database, getRandom }: SampleContext,
  identity: TeamIdentity,
  teamIndex: number,
  playerCount: number,
): LeagueTeam {
  const players = SHIRT_NUMBERS.slice(0, playerCount).map((shirtNumber, index) => ({
    id: createRandomUuid(getRandom),
    teamName: identity.name,
    shirtNumber,
    name: FIRST_NAMES[(teamIndex * SHIRT_NUMBERS.length + index) % FIRST_NAMES.length] ?? null,
    isRetired: false,
  }));
  players.forEach((player) => insertPlayer(database, player));
  return { identity, playerIds: players.map(({ id }) => id) };
}

/** Returns the pairings of one round of a round robin, by the circle method. */
export function listPairings(teams: LeagueTeam[], round: number): BySide<LeagueTeam>[] {
  const [fixedTeam, ...otherTeams] = teams.length % 2 === 0 ? teams : [undefined, ...teams];
  const offset = round % otherTeams.length;
  const circle = [fixedTeam, ...otherTeams.slice(offset), ...otherTeams.slice(0, offset)];
  return circle.slice(0, circle.length / 2).flatMap((first, index) => {
    const second = circle.at(-1 - index);
    if (!first || !second) {
      return [];
    }
    return round % 2 === 0 ? { 1: first, 2: second } : { 1: second, 2: first };
  });
}

function convertToEnteredResult(setup: GameSetup, { game }: GameRecord): Game {
  const { scoreFormat } = getScoringSystem(game);
  const counts = getEventCounts(game);
  const reading = { wallClockMs: game.createdAt, uptimeMs: 0, bootCount: null };
  return {
    ...createGame(game.id, setup, reading),
    state: 'finished',
    finishedAt: game.createdAt,
    clockReference: null,
    enteredResult: {
      score: getScore(game),
      goalCounts:
        scoreFormat.kind === 'goalsAndPoints'
          ? mapSides((side) => counts[side][scoreFormat.goalType] ?? 0)
          : null,
      isAfterOvertime: false,
    },
  };
}

/** Returns the winner, or team 1 after a draw. */
export function insertLeagueGame(
  { database, getRandom }: SampleContext,
  { setup, teams, createdAt, isEntered, shootout, eventCount, preferredWinner }: LeagueGame,
): LeagueTeam {
  const identities = replaceTeam(
    replaceTeam(setup.teams, 2, teams[2].identity),
    1,
    teams[1].identity,
  );
  const options = {
    setup: { ...setup, teams: identities },
    createdAt,
    isFinished: true,
    eventCount,
    playerIds: mapSides((side) => teams[side].playerIds),
  };
  let simulatedRecord = simulateGame(getRandom, options);
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    if (preferredWinner === undefined || preferredWinner === getWinner(simulatedRecord.game)) {
      break;
    }
    simulatedRecord = simulateGame(getRandom, options);
  }
  const record = isEntered
    ? { game: convertToEnteredResult(options.setup, simulatedRecord), events: [], segments: [] }
    : simulatedRecord;
  const isLevel = getWinner(record.game) === null;
  const game = { ...record.game, shootout: isLevel ? (shootout ?? null) : null };
  insertSampleRecord(database, { ...record, game });
  return teams[getWinner(game) ?? 1];
}
