import { SIDES, type Side } from './game/sides';

/** A message for a pair of fields, one for each side. */
export interface FieldError {
  message: string;
  /** The sides whose fields are wrong. */
  sides: readonly Side[];
}

/** Returns null if neither side is invalid. */
export function createFieldError(
  message: string,
  isInvalid: (side: Side) => boolean,
): FieldError | null {
  const sides = SIDES.filter(isInvalid);
  return sides.length > 0 ? { message, sides } : null;
}

export function isWholeNumber(text: string, maximum: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) <= maximum;
}
