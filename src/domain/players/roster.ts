import type { GameSetup } from '../game/game';
import type { BySide, Side } from '../game/sides';
import type { Settings } from '../settings';
import { isFallbackName, isSameName } from '../teams/names';
import { getRecordSport, isSameSport, type SportSetup } from '../teams/recordSport';
import type { TeamIdentity } from '../teams/team';
import type { Player, PlayerDetails, Rosters } from './player';

/** Sorts after every shirt number. */
const NO_NUMBER = 1000;

/** A roster belongs to a name, so "Team 1" and two teams with one name cannot have one. */
export function canHaveRoster(teams: BySide<TeamIdentity>, side: Side): boolean {
  return !isFallbackName(teams[side].name) && !isSameName(teams[1].name, teams[2].name);
}

/** Orders by shirt number, with 0 before 00, then by name. */
export function comparePlayers(first: PlayerDetails, second: PlayerDetails): number {
  return (
    Number(first.shirtNumber ?? NO_NUMBER) - Number(second.shirtNumber ?? NO_NUMBER) ||
    (first.shirtNumber ?? '').length - (second.shirtNumber ?? '').length ||
    (first.name ?? '').localeCompare(second.name ?? '')
  );
}

/** Returns a team's players, retired ones included, in the order in which they were added. */
export function listTeamPlayers(players: Player[], teamName: string): Player[] {
  // Comparing names is slow, and a league has far fewer teams than players.
  const spellings = Array.from(new Set(players.map((player) => player.teamName))).filter((name) =>
    isSameName(name, teamName),
  );
  return players.filter((player) => spellings.includes(player.teamName));
}

/** Pairs each of `players` with a different one of `candidates` who has the same number and name. */
export function matchPlayers(players: Player[], candidates: Player[]): Map<Player, Player | null> {
  const matches = new Map<Player, Player | null>();
  let unmatched = candidates;
  for (const player of players) {
    const match = unmatched.find(
      ({ shirtNumber, name }) =>
        shirtNumber === player.shirtNumber && isSameName(name ?? '', player.name ?? ''),
    );
    matches.set(player, match ?? null);
    unmatched = unmatched.filter((candidate) => candidate !== match);
  }
  return matches;
}

export function listActivePlayers(players: Player[], teamName: string): Player[] {
  return listTeamPlayers(players, teamName).filter((player) => !player.isRetired);
}

export function isAutoAskTeam({ autoAskTeamNames }: Settings, teamName: string): boolean {
  return autoAskTeamNames.some((name) => isSameName(name, teamName));
}

interface PlayerOptions {
  /** The players who have played this sport, or none yet. */
  mainPlayers: Player[];
  /** The players who have played only other sports. */
  otherPlayers: Player[];
}

/** Returns the players that the player sheet offers, in shirt number order. */
export function listPlayerOptions(
  { players, playerSports }: Rosters,
  game: GameSetup,
  side: Side,
): PlayerOptions {
  function isMainPlayer({ id }: Player): boolean {
    const sports = playerSports.filter(({ playerId }) => playerId === id);
    return sports.length === 0 || sports.some((sport) => isSameSport(sport, game));
  }

  const activePlayers = listActivePlayers(players, game.teams[side].name).sort(comparePlayers);
  const mainPlayers = activePlayers.filter(isMainPlayer);
  return {
    mainPlayers,
    otherPlayers: activePlayers.filter((player) => !mainPlayers.includes(player)),
  };
}

/** Returns `rosters` itself if it already has the player in the game's sport. */
export function addPlayerSport(rosters: Rosters, playerId: string, game: SportSetup): Rosters {
  const { sport, scoringSystemId, hasScoringOverride } = game;
  const isListed = rosters.playerSports.some(
    (entry) =>
      entry.playerId === playerId && getRecordSport(entry).key === getRecordSport(game).key,
  );
  const entry = { playerId, sport, scoringSystemId, hasScoringOverride };
  return isListed ? rosters : { ...rosters, playerSports: [...rosters.playerSports, entry] };
}
