import { formatLocalDate } from '../formatting/formatDate';
import { formatFixture } from '../formatting/formatScore';
import type { GameListing } from '../game/game';
import { getOpponent, SIDES } from '../game/sides';
import { memoize } from '../memoize';
import { findRequiredNameError, getNameKey, isFallbackName, sanitizeName } from './names';

interface TeamRename {
  /** The name that the team gets. A merge keeps the existing team's spelling. */
  name: string;
  isMerge: boolean;
  /** The message to show beside the field. Null when the rename is allowed. */
  error: string | null;
}

function findTeamNameError(name: string): string | null {
  return isFallbackName(name)
    ? `“${name}” stands for an unnamed team. Choose another name.`
    : findRequiredNameError(name);
}

function describeConflict({ teams, playedAt }: GameListing): string {
  const date = formatLocalDate(playedAt, 'd MMM yyyy');
  return `The team would play itself in ${formatFixture({ teams })} (${date}). Choose another name, or edit that game first.`;
}

/** Returns what renaming the team `nameKey` to `text` would do. `listings` are newest first. */
export function planTeamRename(listings: GameListing[], nameKey: string, text: string): TeamRename {
  const getKey = memoize(getNameKey);
  const name = sanitizeName(text);
  const isOtherTeam = (otherName: string): boolean =>
    getKey(otherName) === getKey(name) && getKey(name) !== nameKey;
  const existingName = listings
    .flatMap(({ teams }) => [teams[1].name, teams[2].name])
    .find(isOtherTeam);
  const conflict = listings.find(({ teams }) =>
    SIDES.some(
      (side) => getKey(teams[side].name) === nameKey && isOtherTeam(teams[getOpponent(side)].name),
    ),
  );
  return {
    name: existingName ?? name,
    isMerge: existingName !== undefined,
    error: findTeamNameError(name) ?? (conflict ? describeConflict(conflict) : null),
  };
}
