import type { Scenario } from './Scenario';

export const CHECK_SCENARIOS: Record<string, Scenario> = {};
