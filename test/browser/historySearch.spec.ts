import { expect, test } from '@playwright/test';
import { openState } from './support/steps';

test('the results of a search start at the top of a scrolled list', async ({ page }) => {
  await openState(page, ['season&plays=20', 'history.search']);
  const firstRow = page.getByTestId('history.gameRow').first();
  await page.getByTestId('history.list').evaluate((list) => (list.scrollTop = 400));
  await expect(firstRow).not.toBeInViewport();

  await page.getByTestId('history.searchField').fill('hawks');

  await expect(firstRow).toBeInViewport();
});
