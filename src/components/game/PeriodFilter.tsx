import type { ReactNode } from 'react';
import { joinDetails } from '../../domain/formatting/format';
import type { Game } from '../../domain/game/game';
import { getPeriodName, listShownPeriods } from '../../domain/periods/periods';
import { ChipChoice } from '../../ui/controls/Chip';

interface PeriodFilterProps {
  game: Game;
  /** Defaults to the periods that have started or have an event. */
  periods?: number[];
  /** Null for the full game. */
  period: number | null;
  onChange(period: number | null): void;
  /** Text to show after each period's name, in period order. */
  details?: string[];
  testIDPrefix: string;
}

/** Renders nothing until the game has a second period. */
export function PeriodFilter({
  game,
  periods = listShownPeriods(game),
  period,
  onChange,
  details = [],
  testIDPrefix,
}: PeriodFilterProps): ReactNode {
  const periodOptions = periods.map((value) => ({
    value,
    label: joinDetails(getPeriodName(game, value), details[value - 1] ?? null),
  }));
  if (periodOptions.length < 2) {
    return null;
  }
  return (
    <ChipChoice<number | null>
      label="Period"
      options={[{ value: null, label: 'Full game' }, ...periodOptions]}
      value={period}
      onChange={onChange}
      testIDPrefix={testIDPrefix}
    />
  );
}
