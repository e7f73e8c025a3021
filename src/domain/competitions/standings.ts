import type { GameListing } from '../game/game';
import { isDecidedAfterRegulation, isResult } from '../game/score';
import type { TablePoints } from '../sports/scoringSystem';
import { getScoringSystem } from '../sports/scoringSystems';
import {
  countResults,
  groupResultsByTeam,
  type ResultCounts,
  type TeamHistory,
  type TeamResult,
} from '../teams/teamHistory';
import { getAdjustment, type Competition } from './competition';
import { hasSameScoring } from './gameCompetition';
import { memoize } from '../memoize';
import { getNameKey } from '../teams/names';
import { assignPositions, splitByRank, type Ranked } from './ranking';

interface TableRecord extends ResultCounts {
  played: number;
  /** The part of `won` decided after regulation. It is 0 unless such games have their own points. */
  overtimeWon: number;
  /** The same part of `lost`. */
  overtimeLost: number;
  points: number;
}

interface TableEntry extends TableRecord, TeamHistory<TeamResult> {
  /** Bonus points or a deduction, which `points` includes. */
  adjustment: number;
}

export type Standing = Ranked<TableEntry>;

function calculateRecord(games: TeamResult[], tablePoints: TablePoints): TableRecord {
  const { win, draw, loss } = tablePoints;
  const counts = countResults(games);
  const winBonus = (tablePoints.overtimeWin ?? win) - win;
  const lossBonus = (tablePoints.overtimeLoss ?? loss) - loss;
  const hasOvertimePoints = winBonus !== 0 || lossBonus !== 0;
  const overtime = countResults(
    hasOvertimePoints ? games.filter(({ listing }) => isDecidedAfterRegulation(listing)) : [],
  );
  return {
    ...counts,
    played: games.length,
    overtimeWon: overtime.won,
    overtimeLost: overtime.lost,
    points:
      counts.won * win +
      counts.drawn * draw +
      counts.lost * loss +
      overtime.won * winBonus +
      overtime.lost * lossBonus,
  };
}

/** Conceding nothing beats every ratio, unless nothing was scored either. */
function calculateScoreRatio({ scored, conceded }: ResultCounts): number {
  return scored === conceded ? 1 : scored / conceded;
}

/** Returns the results that can count in `competition`, whether or not they are in it. */
export function listEligibleResults(
  competition: Competition,
  listings: GameListing[],
): GameListing[] {
  const getKey = memoize(getNameKey);
  return listings.filter(
    (listing) =>
      isResult(listing) &&
      hasSameScoring(competition, listing) &&
      getKey(listing.teams[1].name) !== getKey(listing.teams[2].name),
  );
}

/** Returns the games that count in `competition`, in the order of `listings`. */
export function listCompetitionResults(
  competition: Competition,
  listings: GameListing[],
): GameListing[] {
  return listEligibleResults(
    competition,
    listings.filter((listing) => listing.competition === competition.name),
  );
}

/** `results` come from `listCompetitionResults`. Teams that share a position are in name order. */
export function calculateStandings(competition: Competition, results: GameListing[]): Standing[] {
  const { rules } = competition;
  const { ranksByScoreRatio } = getScoringSystem(competition);

  function listRankValues(record: TableRecord): number[] {
    const margin = ranksByScoreRatio
      ? calculateScoreRatio(record)
      : record.scored - record.conceded;
    return [record.points, margin, record.scored];
  }

  const splitByPoints = (entries: TableEntry[]): TableEntry[][] =>
    splitByRank(entries, ({ points }) => [points]);
  const splitByAllGames = (entries: TableEntry[]): TableEntry[][] =>
    splitByRank(entries, listRankValues);

  function splitByHeadToHead(levelEntries: TableEntry[]): TableEntry[][] {
    const levelKeys = new Set(levelEntries.map(({ nameKey }) => nameKey));
    return splitByRank(levelEntries, ({ games }) => {
      const mutualGames = games.filter(({ opponentKey }) => levelKeys.has(opponentKey));
      return listRankValues(calculateRecord(mutualGames, rules.points));
    });
  }

  const entries = groupResultsByTeam(results)
    .sort((first, second) => (first.nameKey < second.nameKey ? -1 : 1))
    .map((history) => {
      const record = calculateRecord(history.games, rules.points);
      const adjustment = getAdjustment(rules, history.identity.name);
      return { ...history, ...record, adjustment, points: record.points + adjustment };
    });
  return assignPositions(
    rules.isHeadToHeadFirst
      ? splitByPoints(entries).flatMap(splitByHeadToHead).flatMap(splitByAllGames)
      : splitByAllGames(entries).flatMap(splitByHeadToHead),
  );
}
