import type { EventType } from '../../domain/game/events';
import type { ButtonLayout } from '../../domain/game/game';
import { MIN_TARGET_SIZE } from '../../ui/theme/tokens';
import type { LiveLayout } from './liveLayout';

export const COLUMN_HEADING_HEIGHT = 20;

interface RowDefinition {
  types: EventType[];
  minHeight: number;
  /** The row's share of the height that is left after every row has its `minHeight`. */
  growth: number;
}

/** The most frequent taps are the largest and the nearest to the thumb. */
const ROW_DEFINITIONS: Record<Exclude<ButtonLayout, 'myTeam'>, RowDefinition[]> = {
  oneTeam: [
    { types: ['goal'], minHeight: 52, growth: 1 },
    { types: ['shotMiss', 'shotOnNet'], minHeight: 64, growth: 2.1 },
    { types: ['passAttempt', 'passComplete'], minHeight: 64, growth: 3.3 },
  ],
  bothTeams: [
    { types: ['goal'], minHeight: 46, growth: 1 },
    { types: ['shotMiss'], minHeight: 46, growth: 1 },
    { types: ['shotOnNet'], minHeight: 46, growth: 1 },
    { types: ['passAttempt'], minHeight: 46, growth: 2.5 },
    { types: ['passComplete'], minHeight: 46, growth: 5.7 },
  ],
  shotsOnly: [
    { types: ['goal'], minHeight: 64, growth: 1 },
    { types: ['shotMiss'], minHeight: 64, growth: 1 },
    { types: ['shotOnNet'], minHeight: 64, growth: 1 },
  ],
};

interface PadRow {
  types: EventType[];
  height: number;
}

/** Divides the pad's height among the rows of `buttonLayout`. */
export function listPadRows(buttonLayout: ButtonLayout, { padSize, gap }: LiveLayout): PadRow[] {
  const rows = ROW_DEFINITIONS[buttonLayout === 'myTeam' ? 'oneTeam' : buttonLayout];
  const topRowHeight = buttonLayout === 'oneTeam' ? MIN_TARGET_SIZE : COLUMN_HEADING_HEIGHT;
  const minimumHeight = rows.reduce((sum, row) => sum + gap + row.minHeight, topRowHeight);
  const totalGrowth = rows.reduce((sum, row) => sum + row.growth, 0);
  const heightPerGrowth = (padSize.height - minimumHeight) / totalGrowth;
  return rows.map(({ types, minHeight, growth }) => ({
    types,
    height: Math.floor(minHeight + growth * heightPerGrowth),
  }));
}
