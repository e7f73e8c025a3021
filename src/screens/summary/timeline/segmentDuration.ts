import { formatDuration } from '../../../domain/formatting/format';

/** The length of a possession as typed in the timeline's two fields. */
interface DurationInput {
  minutes: string;
  seconds: string;
}

type ParsedDuration = { durationMs: number; error: null } | { durationMs: null; error: string };

export function createDurationInput(durationMs: number): DurationInput {
  const totalSeconds = Math.floor(durationMs / 1000);
  return { minutes: String(Math.floor(totalSeconds / 60)), seconds: String(totalSeconds % 60) };
}

/** An empty field is 0. An unchanged length keeps the milliseconds that the fields do not show. */
export function parseDurationInput(
  { minutes, seconds }: DurationInput,
  recordedMs: number,
): ParsedDuration {
  if (![minutes, seconds].every((text) => /^\d*$/.test(text.trim()))) {
    return { durationMs: null, error: 'Enter whole minutes and seconds, using the digits 0 to 9.' };
  }
  const enteredMs = (Number(minutes) * 60 + Number(seconds)) * 1000;
  if (enteredMs > recordedMs) {
    return {
      durationMs: null,
      error: `A possession can only be shortened. Enter ${formatDuration(recordedMs)} or less.`,
    };
  }
  return { durationMs: recordedMs - enteredMs < 1000 ? recordedMs : enteredMs, error: null };
}
