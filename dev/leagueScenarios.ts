import { addHours } from 'date-fns/addHours';
import { previousSaturday } from 'date-fns/previousSaturday';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { linkCompetition } from '../src/database/queries/competitionQueries';
import type { GameSetup } from '../src/domain/game/game';
import { createCounters } from '../src/domain/setup/gameCounters';
import { setScoringSystem } from '../src/domain/setup/gameSetup';
import { normalizeSetup } from '../src/domain/setup/setupOptions';
import { findSport } from '../src/domain/sports/sportLabels';
import type { TeamIdentity } from '../src/domain/teams/team';
import { getSampleTeams, SAMPLE_SETUP } from './sampleGames';
import { insertLeagueGame, insertLeagueTeam, listPairings, type LeagueTeam } from './sampleLeague';
import type { Scenario, ScenarioContext } from './Scenario';

const SAMPLE_TEAM_COUNT = 8;
const FIRST_KICK_OFF_HOUR = 9;
const DAYS_SINCE_LAST_SEASON = 371;
const LAST_SEASON_GAME_COUNT = 5;

interface League {
  context: ScenarioContext;
  setup: GameSetup;
  teams: LeagueTeam[];
  eventCount?: number;
}

/** Pads `name` to the longest that a name can be, when the URL has `longNames`. */
function formatName({ parameters }: ScenarioContext, name: string): string {
  return parameters.has('longNames')
    ? `${name} Academy Juniors Under 12 West`.slice(0, 30).trim()
    : name;
}

function createIdentity(context: ScenarioContext, index: number): TeamIdentity {
  const sampleIndex = index % SAMPLE_TEAM_COUNT;
  const { name, color } =
    sampleIndex === 0 ? SAMPLE_SETUP.teams[1] : getSampleTeams(sampleIndex - 1)[2];
  const squadNumber = Math.floor(index / SAMPLE_TEAM_COUNT) + 1;
  return { name: formatName(context, squadNumber === 1 ? name : `${name} ${squadNumber}`), color };
}

function createLeagueSetup({ parameters }: ScenarioContext): GameSetup {
  const sport = findSport(parameters.get('sport') ?? SAMPLE_SETUP.sport);
  if (!sport) {
    throw new Error(`The parameter sport (${parameters.get('sport')}) names no single sport`);
  }
  const setup = normalizeSetup({
    ...setScoringSystem({ ...SAMPLE_SETUP, sport: sport.name }, sport.scoringSystemId),
    regulationPeriodCount: sport.regulationPeriodCount,
  });
  const counterTypes = sport.suggestedCounters.slice(2, 3).map(({ type }) => type);
  return { ...setup, counters: createCounters(counterTypes, setup) };
}

/** Returns the start of the game at `gameIndex` of the day `daysAgo` before last Saturday. */
function getKickOff({ context }: League, daysAgo: number, gameIndex: number): number {
  const day = subDays(previousSaturday(startOfDay(context.clock.getWallClockMs())), daysAgo);
  return addHours(day, FIRST_KICK_OFF_HOUR + (gameIndex % 12)).getTime();
}

/** A round each Saturday. Every fourth game of a round is an entered result. */
function insertSeason(league: League, gameCount: number): void {
  const { context, teams, eventCount } = league;
  const setup = { ...league.setup, competition: formatName(context, 'U12 Spring') };
  const gamesPerRound = Math.floor(teams.length / 2);
  const roundCount = Math.ceil(gameCount / gamesPerRound);
  linkCompetition(context.database, setup);
  for (let round = 0; round < roundCount; round += 1) {
    const pairings = listPairings(teams, round).slice(0, gameCount - round * gamesPerRound);
    pairings.forEach((pairing, index) => {
      const createdAt = getKickOff(league, 7 * (roundCount - 1 - round), index);
      insertLeagueGame(context, {
        setup,
        teams: pairing,
        createdAt,
        isEntered: index % 4 === 3,
        // The first team wins at home, so that it has a good season.
        preferredWinner: pairing[1] === teams[0] ? 1 : undefined,
        eventCount,
      });
    });
  }
}

/** A knockout on Wednesdays, in which only the first team's games are tracked. */
function insertCup(league: League, teams: LeagueTeam[]): void {
  const { context, eventCount } = league;
  const winners = listPairings(teams, 0).map((pairing, index) =>
    insertLeagueGame(context, {
      setup: { ...league.setup, competition: formatName(context, 'County Cup') },
      teams: pairing,
      createdAt: getKickOff(league, 3 + 7 * (teams.length - 2), index),
      isEntered: pairing[1] !== league.teams[0],
      shootout: { 1: 4, 2: 3 },
      preferredWinner: index === 0 && teams.length > 2 ? null : undefined,
      eventCount,
    }),
  );
  if (winners.length > 1) {
    insertCup(league, winners);
  }
}

/** The first team's friendlies of a year ago. The oldest is in another sport. */
function insertLastSeason(league: League): void {
  const { context, setup, teams, eventCount } = league;
  for (let round = 0; round < LAST_SEASON_GAME_COUNT; round += 1) {
    const [pairing] = listPairings(teams, round);
    if (pairing) {
      insertLeagueGame(context, {
        setup: round === LAST_SEASON_GAME_COUNT - 1 ? { ...SAMPLE_SETUP, sport: 'Futsal' } : setup,
        teams: pairing,
        createdAt: getKickOff(league, DAYS_SINCE_LAST_SEASON + 7 * round, 0),
        isEntered: false,
        eventCount,
      });
    }
  }
}

/**
 * Reads the parameters `teams`, `games` (of the season), `plays` (the size of each game), `players`
 * (of each team), `sport` and `longNames`.
 */
function fillLeague(context: ScenarioContext): void {
  const { parameters, getNumberParameter } = context;
  const teamCount = Math.max(2, getNumberParameter('teams', SAMPLE_TEAM_COUNT));
  const league = {
    context,
    setup: createLeagueSetup(context),
    teams: Array.from({ length: teamCount }, (_, index) =>
      insertLeagueTeam(
        context,
        createIdentity(context, index),
        index,
        getNumberParameter('players', 11),
      ),
    ),
    eventCount: parameters.has('plays') ? getNumberParameter('plays', 0) : undefined,
  };
  insertLastSeason(league);
  insertCup(league, league.teams.slice(0, SAMPLE_TEAM_COUNT));
  insertSeason(league, getNumberParameter('games', (teamCount * (teamCount - 1)) / 2));
}

export const LEAGUE_SCENARIOS: Record<string, Scenario> = { league: { fill: fillLeague } };
