import type { GameSetup } from '../game/game';
import { memoize } from '../memoize';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { findSport, listMatchingSports, type KnownSport } from '../sports/sportLabels';
import { getNameKey } from './names';

export type SportSetup = Pick<GameSetup, 'sport' | 'scoringSystemId' | 'hasScoringOverride'>;

/** The sport in whose records a game counts. Figures never add up two of them. */
export interface RecordSport {
  key: string;
  label: string;
  scoringSystemId: string;
  knownSport: KnownSport | null;
}

// Matching a label runs every sport's pattern, and a history has few distinct labels.
const analyzeLabel = memoize((label: string) => ({
  nameKey: getNameKey(label),
  namedSport: findSport(label),
  matchingSports: listMatchingSports(label),
}));

/**
 * Returns the system of the records and tables in which a game counts. A game that kept Goals under
 * the label "Basketball" counts in basketball's by its score. Goals cannot stand for sets.
 */
export function getRecordSystemId(game: SportSetup): string {
  const namedSport = game.sport === null ? null : analyzeLabel(game.sport).namedSport;
  return namedSport &&
    !game.hasScoringOverride &&
    !isPlayedInSets(namedSport) &&
    !isPlayedInSets(game)
    ? namedSport.scoringSystemId
    : game.scoringSystemId;
}

/** "Soccer", "U10 soccer" and "Football" scored in goals are one sport. */
export function getRecordSport(game: SportSetup): RecordSport {
  const scoringSystemId = getRecordSystemId(game);
  const systemName = getScoringSystem({ scoringSystemId }).name;
  if (game.sport === null) {
    const label = `No sport (${systemName})`;
    return { key: scoringSystemId, label, scoringSystemId, knownSport: null };
  }
  const { nameKey, namedSport, matchingSports } = analyzeLabel(game.sport);
  const [systemSport = null, otherSystemSport] = matchingSports.filter(
    (sport) => sport.scoringSystemId === scoringSystemId,
  );
  const knownSport = namedSport ?? (otherSystemSport ? null : systemSport);
  const label = namedSport?.name ?? game.sport;
  return {
    key: `${scoringSystemId}:${knownSport?.name ?? nameKey}`,
    label: namedSport && !systemSport ? `${label} (${systemName})` : label,
    scoringSystemId,
    knownSport,
  };
}

/** A game with no sport label matches any sport of its scoring system. */
export function isSameSport(first: SportSetup, second: SportSetup): boolean {
  return first.sport && second.sport
    ? getRecordSport(first).key === getRecordSport(second).key
    : getRecordSystemId(first) === getRecordSystemId(second);
}

/**
 * Returns those of a team's `games`, which are newest first, that share the sport of `game`. With no
 * label, that is the latest sport of its scoring system.
 */
export function listSameSportGames<Game extends SportSetup>(
  games: Game[],
  game: SportSetup,
): Game[] {
  const labelledGame = [game, ...games].find((other) => other.sport && isSameSport(other, game));
  return games.filter((other) => isSameSport(other, labelledGame ?? game));
}
