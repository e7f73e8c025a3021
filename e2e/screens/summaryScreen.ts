import { by, element, waitFor } from 'detox';
import { tapToNavigate, waitForLabel, waitUntilMounted } from '../support/elements';
import { formatScoreline, TEAM_NAMES } from '../support/teamNames';
import type { Team } from '../support/types';

const ROW_KEYS = [
  'goals',
  'shotAttempts',
  'shotsOnNet',
  'goalPct',
  'passAttempts',
  'passesCompleted',
  'passPct',
];

export const summaryScreen = {
  async goBack(): Promise<void> {
    await tapToNavigate('summary.back');
  },

  async expectScore(team1Score: number, team2Score: number): Promise<void> {
    await waitForLabel(formatScoreline(team1Score, team2Score));
  },

  /** Matches each row's label, such as "Goals: Hawks 1, Owls 0". */
  async expectTotals(team: Team, expectedValuesByTitle: Record<string, string>): Promise<void> {
    for (const [title, expectedValue] of Object.entries(expectedValuesByTitle)) {
      await waitForLabel(
        new RegExp(`^${title}: (.+, )?${TEAM_NAMES[team]} ${expectedValue}(, .+)?$`),
      );
    }
  },

  /** Expects both values and a bar in every row, and scrolls to the last row. */
  async expectComparisonTable(): Promise<void> {
    for (const key of ROW_KEYS) {
      await waitUntilMounted(`summary.${key}.1`);
      await waitUntilMounted(`summary.${key}.2`);
      await waitUntilMounted(`summary.${key}.bar`);
    }
    await waitFor(element(by.id('summary.passPct.1')))
      .toBeVisible()
      .whileElement(by.id('summary.stats'))
      .scroll(200, 'down', NaN, 0.5);
  },
};
