import { isPass, type EventType } from '../../../domain/game/events';
import type { GameSetup } from '../../../domain/game/game';
import { listShownCounterTypes } from '../../../domain/setup/gameCounters';
import { hasTwoColumns } from '../../../domain/setup/setupOptions';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';

const MAX_ROW_COUNT = 5;
const COUNTER_ROW_GROWTH = 0.25;

export type PadSetup = Pick<GameSetup, 'scoringSystemId' | 'buttonLayout' | 'counters'>;

/** One row of one side's buttons. */
interface PadRow {
  types: EventType[];
  /** The row's share of the height that is left after every row has its minimum. */
  growth: number;
}

function listCounterRows(setup: PadSetup): EventType[][] {
  const types = listShownCounterTypes(setup);
  const rows = hasTwoColumns(setup.buttonLayout) ? [types.slice(2), types.slice(0, 2)] : [types];
  return rows.filter((row) => row.length > 0);
}

/** A column has one button in a row, unless that takes more than `maxRowCount` rows. */
function listEventRows(setup: PadSetup, maxRowCount: number): EventType[][] {
  const { buttonRows, keepsButtonPairs } = getScoringSystem(setup);
  const rows =
    setup.buttonLayout === 'shotsOnly' ? buttonRows.filter((row) => !row.some(isPass)) : buttonRows;
  const singleRows = rows.flat().map((type) => [type]);
  const canSplitPairs = !keepsButtonPairs && singleRows.length <= maxRowCount;
  return hasTwoColumns(setup.buttonLayout) && canSplitPairs ? singleRows : rows;
}

/** Returns one side's rows from top to bottom. The rows nearest to the thumb grow the most. */
export function listPadRows(setup: PadSetup): PadRow[] {
  const counterRows = listCounterRows(setup);
  const eventRows = listEventRows(setup, MAX_ROW_COUNT - counterRows.length);
  return [
    ...counterRows.map((types) => ({ types, growth: COUNTER_ROW_GROWTH })),
    ...eventRows.map((types, index) => ({ types, growth: 1 + index / 2 })),
  ];
}

/** Returns the buttons that team 2 has in the My team layout. */
export function listOpponentTypes(setup: PadSetup): EventType[] {
  return getScoringSystem(setup)
    .events.filter(({ role }) => role === 'score')
    .map(({ type }) => type);
}
