import { isWholeNumber } from '../fieldErrors';
import type { TablePoints } from '../sports/scoringSystem';

export type TablePointsField = keyof TablePoints;

/** The points as typed. A blank overtime field means the same as any other win or loss. */
type TablePointsForm = Record<TablePointsField, string>;

const MAX_POINTS = 99;
const OPTIONAL_FIELDS: TablePointsField[] = ['overtimeWin', 'overtimeLoss'];
const FIELDS: TablePointsField[] = ['win', 'draw', 'loss', ...OPTIONAL_FIELDS];

export function createTablePointsForm(points: TablePoints): TablePointsForm {
  return {
    win: String(points.win),
    draw: String(points.draw),
    loss: String(points.loss),
    overtimeWin: String(points.overtimeWin ?? ''),
    overtimeLoss: String(points.overtimeLoss ?? ''),
  };
}

/** Returns the message to show beside `field`, or null when it is valid. */
export function findTablePointsError(
  form: TablePointsForm,
  field: TablePointsField,
): string | null {
  const text = form[field].trim();
  const isValid =
    isWholeNumber(text, MAX_POINTS) || (text === '' && OPTIONAL_FIELDS.includes(field));
  return isValid ? null : `Enter a whole number from 0 to ${MAX_POINTS}.`;
}

function parseOptionalPoints(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

/** Returns null if a field has an error. */
export function parseTablePoints(form: TablePointsForm): TablePoints | null {
  if (FIELDS.some((field) => findTablePointsError(form, field) !== null)) {
    return null;
  }
  return {
    win: Number(form.win),
    draw: Number(form.draw),
    loss: Number(form.loss),
    overtimeWin: parseOptionalPoints(form.overtimeWin),
    overtimeLoss: parseOptionalPoints(form.overtimeLoss),
  };
}
