import { getOpponent, mapSides, type BySide, type Side } from '../game/sides';

export const TEAM_COLORS = [
  'blue',
  'orange',
  'red',
  'green',
  'yellow',
  'purple',
  'sky',
  'pink',
  'black',
  'white',
] as const;
export type TeamColor = (typeof TEAM_COLORS)[number];

export interface TeamIdentity {
  name: string;
  color: TeamColor;
}

/** Replaces one team. If the opponent has the new color, it takes the color that became free. */
export function replaceTeam(
  teams: BySide<TeamIdentity>,
  side: Side,
  identity: TeamIdentity,
): BySide<TeamIdentity> {
  const opponent = teams[getOpponent(side)];
  const opponentColor = opponent.color === identity.color ? teams[side].color : opponent.color;
  return mapSides((anySide) =>
    anySide === side ? identity : { ...opponent, color: opponentColor },
  );
}
