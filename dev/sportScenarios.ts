import type { Scenario } from './Scenario';

export const SPORT_SCENARIOS: Record<string, Scenario> = {};
