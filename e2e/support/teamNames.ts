import type { Team } from './types';

export const TEAM_NAMES: Record<Team, string> = { 1: 'Hawks', 2: 'Owls' };

export function formatScoreline(team1Score: number, team2Score: number): string {
  return `${TEAM_NAMES[1]} ${team1Score}–${team2Score} ${TEAM_NAMES[2]}`;
}
