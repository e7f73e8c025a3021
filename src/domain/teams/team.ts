export const TEAMS = [1, 2] as const;
export type Team = (typeof TEAMS)[number];
export type ByTeam<Value> = Record<Team, Value>;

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

export function getOpponent(team: Team): Team {
  return team === 1 ? 2 : 1;
}

export function mapTeams<Value>(getValue: (team: Team) => Value): ByTeam<Value> {
  return { 1: getValue(1), 2: getValue(2) };
}

/** Replaces one team. If the opponent has the new color, it takes the color that became free. */
export function replaceTeam(
  teams: ByTeam<TeamIdentity>,
  team: Team,
  identity: TeamIdentity,
): ByTeam<TeamIdentity> {
  const opponent = teams[getOpponent(team)];
  const opponentColor = opponent.color === identity.color ? teams[team].color : opponent.color;
  return mapTeams((side) => (side === team ? identity : { ...opponent, color: opponentColor }));
}
