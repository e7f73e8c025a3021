import { formatDuration } from '../../../domain/formatting/format';

/** A duration as typed in `DurationFields`. */
export interface DurationInput {
  minutes: string;
  seconds: string;
}

export const INVALID_DURATION_MESSAGE = 'Enter whole minutes and seconds, using the digits 0 to 9.';

export function formatDurationInput(durationMs: number): DurationInput {
  const [minutes = '', seconds = ''] = formatDuration(durationMs).split(':');
  return { minutes, seconds };
}

/** Returns milliseconds, or null unless both fields are whole numbers. An empty field is 0. */
export function parseDuration({ minutes, seconds }: DurationInput): number | null {
  return [minutes, seconds].every((text) => /^\d*$/.test(text.trim()))
    ? (Number(minutes) * 60 + Number(seconds)) * 1000
    : null;
}
