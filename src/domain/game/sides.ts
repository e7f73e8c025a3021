/** A side is a team's position in one game. A team has a name, a color and a roster. */
export const SIDES = [1, 2] as const;
export type Side = (typeof SIDES)[number];
export type BySide<Value> = Record<Side, Value>;

export function getOpponent(side: Side): Side {
  return side === 1 ? 2 : 1;
}

export function mapSides<Value>(getValue: (side: Side) => Value): BySide<Value> {
  return { 1: getValue(1), 2: getValue(2) };
}
