import type { TeamFilter } from '../domain/teams/teamFilter';

export const TAB_NAMES = ['history', 'teams', 'settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** A screen of the stack, which is drawn over the tabs. */
export type Route =
  | { name: 'newGame' }
  | { name: 'liveGame' }
  | { name: 'summary'; gameId: string; initialPeriod?: number }
  | { name: 'editGame'; gameId: string }
  | { name: 'team'; nameKey: string; competitionName?: string }
  | { name: 'roster'; teamName: string }
  | { name: 'player'; playerId: string; filter?: TeamFilter }
  | { name: 'competition'; competitionName: string }
  | { name: 'competitionGames'; competitionName: string }
  /** Edits the entered result `gameId`, or adds one, to `competitionName` if that is set. */
  | { name: 'result'; gameId?: string; competitionName?: string }
  | { name: 'howToTrack' };
