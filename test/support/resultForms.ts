import { createResultForm } from '../../src/domain/setup/resultForm';
import { buildSetup, buildTeams } from './builders';

/** Returns the valid form for Hawks 2–1 Owls. */
export function buildResultForm(overrides = {}) {
  return {
    ...createResultForm({ ...buildSetup(), playedAt: '2024-10-05T10:30:00' }),
    teams: buildTeams(),
    scoreTexts: { 1: '2', 2: '1' },
    ...overrides,
  };
}

export const SHOOTOUT_FIELDS = {
  scoreTexts: { 1: '2', 2: '2' },
  decision: 'shootout',
  shootoutTexts: { 1: '4', 2: '3' },
};
