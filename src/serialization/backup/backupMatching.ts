import type { Competition } from '../../domain/competitions/competition';
import type { Player } from '../../domain/players/player';
import { matchPlayers } from '../../domain/players/roster';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { findNameError, getNameKey, isSameName } from '../../domain/teams/names';
import { memoize } from '../../domain/memoize';

// Finds what a backup's players and competitions are on this phone, so that none is duplicated.

/** Returns true for one name with and without a number, or one number with and without a name. */
function hasCompatibleDetails(first: Player, second: Player): boolean {
  if (first.name === null || second.name === null) {
    return first.shirtNumber === second.shirtNumber;
  }
  return (
    (first.shirtNumber === null || second.shirtNumber === null) &&
    isSameName(first.name, second.name)
  );
}

/** Pairs equal players first, then compatible ones where neither has another candidate. */
function matchTeamPlayers(players: Player[], candidates: Player[]): [Player, Player | null][] {
  const exactMatches = matchPlayers(players, candidates);
  const matchedCandidates = new Set(exactMatches.values());
  const otherPlayers = players.filter((player) => !exactMatches.get(player));
  const otherCandidates = candidates.filter((candidate) => !matchedCandidates.has(candidate));

  function findOnlyCompatible(player: Player, others: Player[]): Player | null {
    const [first = null, second] = others.filter((other) => hasCompatibleDetails(player, other));
    return second ? null : first;
  }

  function findPartialMatch(player: Player): Player | null {
    const match = findOnlyCompatible(player, otherCandidates);
    return match && findOnlyCompatible(match, otherPlayers) ? match : null;
  }

  return players.map((player) => [player, exactMatches.get(player) ?? findPartialMatch(player)]);
}

/** Returns the stored player for each id of the backup that has one: by id, or else in its team. */
export function matchBackupPlayers(
  players: Player[],
  storedPlayers: Player[],
): Map<string, Player> {
  const backupIds = new Set(players.map(({ id }) => id));
  const matches = new Map(
    storedPlayers.filter(({ id }) => backupIds.has(id)).map((player) => [player.id, player]),
  );
  const otherPlayers = players.filter(({ id }) => !matches.has(id));
  const candidates = storedPlayers.filter(({ id }) => !backupIds.has(id));
  const getTeamKey = memoize(getNameKey);

  for (const teamKey of new Set(candidates.map(({ teamName }) => getTeamKey(teamName)))) {
    const isInTeam = ({ teamName }: Player): boolean => getTeamKey(teamName) === teamKey;
    const pairs = matchTeamPlayers(otherPlayers.filter(isInTeam), candidates.filter(isInTeam));
    for (const [player, match] of pairs) {
      if (match) {
        matches.set(player.id, match);
      }
    }
  }
  return matches;
}

/** Returns "Spring (Basketball)", then "Spring (Basketball 2)", shortened to a valid name. */
function createAlternativeName(competition: Competition, attemptNumber: number): string {
  const systemName = getScoringSystem(competition).name;
  const suffix = attemptNumber === 1 ? ` (${systemName})` : ` (${systemName} ${attemptNumber})`;
  const codePoints = Array.from(competition.name);
  while (findNameError(codePoints.join('') + suffix)) {
    codePoints.pop();
  }
  return codePoints.join('').trimEnd() + suffix;
}

/**
 * Returns the name on this phone for each competition's name in the backup. A stored competition of
 * that name is the same one, unless its scoring differs; the backup's then gets another name.
 */
export function matchBackupCompetitions(
  competitions: Competition[],
  storedCompetitions: Competition[],
): Map<string, string> {
  const storedByKey = new Map(
    storedCompetitions.map((stored) => [getNameKey(stored.name), stored]),
  );
  const usedKeys = new Set(competitions.map(({ name }) => getNameKey(name)));

  function resolveName(competition: Competition): string {
    for (let attemptNumber = 0; ; attemptNumber += 1) {
      const name =
        attemptNumber === 0 ? competition.name : createAlternativeName(competition, attemptNumber);
      const key = getNameKey(name);
      const target = storedByKey.get(key) ?? { ...competition, name };
      const isAvailable = attemptNumber === 0 || !usedKeys.has(key);
      if (isAvailable && target.scoringSystemId === competition.scoringSystemId) {
        usedKeys.add(key);
        return target.name;
      }
    }
  }

  return new Map(competitions.map((competition) => [competition.name, resolveName(competition)]));
}
