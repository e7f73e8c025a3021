export const TAB_NAMES = ['history', 'teams', 'settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** A screen of the stack, which is drawn over the tabs. */
export type Route =
  | { name: 'newGame' }
  | { name: 'liveGame' }
  | { name: 'summary'; gameId: string; initialPeriod?: number }
  | { name: 'editGame'; gameId: string }
  | { name: 'team'; nameKey: string }
  | { name: 'howToTrack' };
