import { groupBy } from '../collections';
import type { GameSetup } from '../game/game';
import { getOpponent, SIDES, type BySide, type Side } from '../game/sides';
import { memoize } from '../memoize';
import { getNameKey, isBlankName, isFallbackName, isSameName } from './names';
import { replaceTeam, TEAM_COLORS, type TeamColor, type TeamIdentity } from './team';

/** Returns each named team of `games`, which are newest first, in its latest spelling and color. */
export function listRecentTeams(games: Pick<GameSetup, 'teams'>[]): TeamIdentity[] {
  const getKey = memoize(getNameKey);
  const identities = games.flatMap(({ teams }) => SIDES.map((side) => teams[side]));
  const groups = groupBy(identities, ({ name }) => getKey(name));
  return Array.from(groups.values(), ([latest]) => latest).filter(
    ({ name }) => !isFallbackName(name) && !isBlankName(name),
  );
}

/**
 * Puts a recent team on `side`. If a named opponent has its color, it takes the color that the side
 * had, so that the opponent's never changes.
 */
export function pickRecentTeam(
  teams: BySide<TeamIdentity>,
  side: Side,
  identity: TeamIdentity,
): BySide<TeamIdentity> {
  const opponent = teams[getOpponent(side)];
  const isColorTaken = opponent.color === identity.color && !isBlankName(opponent.name);
  return replaceTeam(
    teams,
    side,
    isColorTaken ? { ...identity, color: teams[side].color } : identity,
  );
}

/** The chips of prefilled teams are needed only after another chip has replaced one. */
export function moveEnteredTeamsLast(
  recentTeams: TeamIdentity[],
  teams: BySide<TeamIdentity>,
): TeamIdentity[] {
  const isEntered = ({ name }: TeamIdentity): boolean =>
    SIDES.some((side) => isSameName(name, teams[side].name));
  const otherTeams = recentTeams.filter((team) => !isEntered(team));
  return otherTeams.length === 0 ? [] : [...otherTeams, ...recentTeams.filter(isEntered)];
}

/** Returns two blank teams in the least used colors, so that a league's new teams get different crests. */
export function createBlankTeams(recentTeams: TeamIdentity[]): BySide<TeamIdentity> {
  const countUses = (color: TeamColor): number =>
    recentTeams.filter((team) => team.color === color).length;
  const [firstColor = 'blue', secondColor = 'orange'] = [...TEAM_COLORS].sort(
    (first, second) => countUses(first) - countUses(second),
  );
  return { 1: { name: '', color: firstColor }, 2: { name: '', color: secondColor } };
}
