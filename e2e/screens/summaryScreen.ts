import { by, element, waitFor } from 'detox';
import { tapToNavigate, waitForText, waitUntilMounted } from '../support/elements';
import type { Team } from '../support/types';

const ROW_KEYS = [
  'goals',
  'shotAttempts',
  'shotsOnNet',
  'goalPct',
  'passAttempts',
  'passesCompleted',
  'passPct',
] as const;

type RowTexts = Partial<Record<(typeof ROW_KEYS)[number], string>>;

export const summaryScreen = {
  async goBack(): Promise<void> {
    await element(by.id('summary.stats')).scrollTo('top');
    await tapToNavigate('summary.back');
  },

  async expectScore(team1Score: number, team2Score: number): Promise<void> {
    await waitForText('summary.score.1', String(team1Score));
    await waitForText('summary.score.2', String(team2Score));
  },

  async expectTotals(team: Team, expectedTexts: RowTexts): Promise<void> {
    for (const [key, expectedText] of Object.entries(expectedTexts)) {
      await waitForText(`summary.${key}.${team}`, expectedText);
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
