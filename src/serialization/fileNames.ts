import { format } from 'date-fns/format';
import { formatLocalDate } from '../domain/formatting/formatDate';
import type { Game } from '../domain/game/game';

// Two names of this many 4-byte characters stay under the 255-byte limit of a file name.
const MAX_SLUG_LENGTH = 24;

function createSlug(name: string): string {
  const slug =
    name
      .normalize('NFC')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu)
      ?.join('-') ?? 'team';
  return Array.from(slug).slice(0, MAX_SLUG_LENGTH).join('');
}

/** Returns a name such as "hawks-vs-owls-2026-10-12-totals.csv". */
export function getGameFileName(
  { teams, playedAt }: Game,
  content: string,
  extension: string,
): string {
  const date = formatLocalDate(playedAt, 'yyyy-MM-dd');
  return `${createSlug(teams[1].name)}-vs-${createSlug(teams[2].name)}-${date}-${content}.${extension}`;
}

/** Returns a name such as "team-stats-backup-2026-10-12.json". */
export function getHistoryFileName(content: string, savedAt: number, extension: string): string {
  return `team-stats-${content}-${format(savedAt, 'yyyy-MM-dd')}.${extension}`;
}

/** Returns a name such as "u12-spring-table.csv". */
export function getCompetitionFileName(name: string, content: string, extension: string): string {
  return `${createSlug(name)}-${content}.${extension}`;
}
