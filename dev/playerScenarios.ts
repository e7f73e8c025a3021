import type { Scenario } from './Scenario';

export const PLAYER_SCENARIOS: Record<string, Scenario> = {};
