import { groupBy } from '../collections';
import { getNameKey } from '../teams/names';
import type { Player, PlayerDetails } from './player';

/** A player as text shows them. */
export interface NamedPlayer {
  id: string;
  shirtNumber: string | null;
  /** Differs from every teammate's: "Maya", "#17", "Sam #4" or "Sam (2)". */
  name: string;
}

/** Every player by id. It holds no name that `areNamesShown` hides, so its users cannot leak one. */
export type PlayerDirectory = ReadonlyMap<string, NamedPlayer>;

/** Returns the first letter or digit of `name`, or its first code point when it has neither. */
function getInitial(name: string): string {
  const text = name.normalize('NFC').toUpperCase();
  return /[\p{L}\p{N}]/u.exec(text)?.[0] ?? Array.from(text)[0] ?? '';
}

function formatInitials(name: string): string {
  return name
    .split(/\s+/)
    .map((word) => `${getInitial(word)}.`)
    .join('');
}

/** Formats as "Maya #7", "Maya" or "#7". */
export function formatPlayer({ name, shirtNumber }: PlayerDetails): string {
  return [name, shirtNumber === null ? null : `#${shirtNumber}`].filter(Boolean).join(' ');
}

function formatShortName(player: Player, areNamesShown: boolean): string {
  if (player.name !== null && areNamesShown) {
    return player.name;
  }
  return player.shirtNumber === null ? formatInitials(player.name ?? '') : `#${player.shirtNumber}`;
}

interface NameEntry {
  player: Player;
  name: string;
}

/** Replaces each name that teammates share. `position` is 1-based among those who share it. */
function renameDuplicates(
  entries: NameEntry[],
  getName: (entry: NameEntry, position: number) => string,
): NameEntry[] {
  const groups = groupBy(
    entries,
    ({ player, name }) => `${getNameKey(player.teamName)}\n${getNameKey(name)}`,
  );
  return Array.from(groups.values()).flatMap((group) =>
    group.length === 1
      ? group
      : group.map((entry, index) => ({ ...entry, name: getName(entry, index + 1) })),
  );
}

/** When `areNamesShown` is false, each player is their shirt number, or else their initials. */
export function createPlayerDirectory(players: Player[], areNamesShown: boolean): PlayerDirectory {
  const shortNames = players.map((player) => ({
    player,
    name: formatShortName(player, areNamesShown),
  }));
  const numberedNames = areNamesShown
    ? renameDuplicates(shortNames, ({ player }) => formatPlayer(player))
    : shortNames;
  return new Map(
    renameDuplicates(numberedNames, ({ name }, position) => `${name} (${position})`).map(
      ({ player: { id, shirtNumber }, name }) => [id, { id, shirtNumber, name }],
    ),
  );
}

/** Returns null for an event's `playerId` or `assistPlayerId` that is null. */
export function findPlayer(
  directory: PlayerDirectory,
  playerId: string | null,
): NamedPlayer | null {
  return playerId === null ? null : (directory.get(playerId) ?? null);
}

/** Returns the details for a control that shows the shirt number, which its name need not repeat. */
export function getTileDetails(player: Player, directory: PlayerDirectory): PlayerDetails {
  const { id, shirtNumber } = player;
  const name = directory.get(id)?.name ?? '';
  if (shirtNumber === null || name === player.name) {
    return { shirtNumber, name };
  }
  const duplicateSuffix = name.slice(formatPlayer(player).length);
  return { shirtNumber, name: `${player.name ?? ''}${duplicateSuffix}`.trim() || null };
}
