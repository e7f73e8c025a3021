import type { ScoringSystem } from './scoringSystem';
import { AMERICAN_FOOTBALL } from './systems/americanFootball';
import { AUSTRALIAN_RULES } from './systems/australianRules';
import { BASKETBALL } from './systems/basketball';
import { GAELIC_FOOTBALL, HURLING } from './systems/gaelicGames';
import { GOALS } from './systems/goals';
import { NETBALL } from './systems/netball';
import { POINTS } from './systems/points';
import { RUGBY_LEAGUE, RUGBY_UNION } from './systems/rugby';
import { ULTIMATE } from './systems/ultimate';
import { VOLLEYBALL } from './systems/volleyball';

export const SCORING_SYSTEMS: ScoringSystem[] = [
  GOALS,
  BASKETBALL,
  NETBALL,
  RUGBY_UNION,
  RUGBY_LEAGUE,
  AMERICAN_FOOTBALL,
  GAELIC_FOOTBALL,
  HURLING,
  AUSTRALIAN_RULES,
  ULTIMATE,
  VOLLEYBALL,
  POINTS,
];

/** The system of a game whose label names no one sport. */
export const DEFAULT_SYSTEM_ID = GOALS.id;

/** Returns the system of a game, a setup or a competition. */
export function getScoringSystem({ scoringSystemId }: { scoringSystemId: string }): ScoringSystem {
  const system = SCORING_SYSTEMS.find(({ id }) => id === scoringSystemId);
  if (!system) {
    throw new Error(`No scoring system has id ${scoringSystemId}`);
  }
  return system;
}

export function isPlayedInSets(game: { scoringSystemId: string }): boolean {
  return getScoringSystem(game).scoreFormat.kind === 'sets';
}
