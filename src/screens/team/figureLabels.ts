import { formatDecimal, formatPercentage } from '../../domain/formatting/format';
import type { Metric } from '../../domain/statistics/metrics';

export function getFigureLabel({ label, shortLabel = label }: Metric): string {
  return shortLabel;
}

/** Returns the last part of a tile's or a trend's testID: "passPct" or "averageShotsOnNet". */
export function getFigureId({ key, unit }: Metric): string {
  return unit === 'percentage' ? key : `average${key.charAt(0).toUpperCase()}${key.slice(1)}`;
}

export function formatFigureValue({ unit }: Metric, value: number | null): string {
  return unit === 'percentage' ? formatPercentage(value) : formatDecimal(value);
}
