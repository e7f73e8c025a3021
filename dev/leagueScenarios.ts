import type { Scenario } from './Scenario';

export const LEAGUE_SCENARIOS: Record<string, Scenario> = {};
