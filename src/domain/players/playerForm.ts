import * as v from 'valibot';
import { shirtNumberSchema } from '../fieldSchemas';
import { getOpponent, type BySide, type Side } from '../game/sides';
import {
  findNameError,
  isFallbackName,
  isSameName,
  nameSchema,
  parseTeamName,
} from '../teams/names';
import type { TeamIdentity } from '../teams/team';
import type { PlayerDetails } from './player';

/** A player's fields as typed. */
export interface PlayerForm {
  shirtNumber: string;
  name: string;
}

export const EMPTY_PLAYER_FORM: PlayerForm = { shirtNumber: '', name: '' };

export interface PlayerFormError {
  field: keyof PlayerForm;
  message: string;
}

export const BLANK_PLAYER_ERROR: PlayerFormError = {
  field: 'name',
  message: 'Enter a shirt number, a name or both.',
};

export function findPlayerFormError(form: PlayerForm): PlayerFormError | null {
  const shirtNumber = form.shirtNumber.trim();
  if (shirtNumber !== '' && !v.is(shirtNumberSchema, shirtNumber)) {
    return { field: 'shirtNumber', message: 'A shirt number is up to three digits, such as 7.' };
  }
  const message = findNameError(form.name);
  return message === null ? null : { field: 'name', message };
}

/** Returns null when `form` has an error or both of its fields are blank. */
export function parsePlayerForm(form: PlayerForm): PlayerDetails | null {
  if (findPlayerFormError(form)) {
    return null;
  }
  const shirtNumber = form.shirtNumber.trim() || null;
  const name = v.parse(nameSchema, form.name) || null;
  return shirtNumber === null && name === null ? null : { shirtNumber, name };
}

/** Returns why `side` could not have a roster under the typed team name, or null if it could. */
export function findRosterNameError(
  teams: BySide<TeamIdentity>,
  side: Side,
  text: string,
): string | null {
  const nameError = findNameError(text);
  if (nameError !== null) {
    return nameError;
  }
  const name = parseTeamName(text, side);
  if (isFallbackName(name)) {
    return 'Enter the team’s name.';
  }
  return isSameName(name, teams[getOpponent(side)].name) ? 'The other team has that name.' : null;
}
