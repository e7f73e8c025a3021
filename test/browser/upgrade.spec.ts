import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SQLITE_DIRECTORY = 'node_modules/@sqlite.org/sqlite-wasm/dist';
const FIXTURE_PATH = 'test/fixtures/version1/history.sqlite';

/** Adds undone passes to the first game, until the database takes nine tenths of localStorage. */
const ADD_EVENTS = `
  WITH RECURSIVE numbers (value) AS (SELECT 1000 UNION ALL SELECT value + 1 FROM numbers LIMIT 27000)
  INSERT INTO stat_events (game_id, sequence, team, type, period, occurred_at, is_voided, is_correction)
  SELECT id, value, 1, 'passComplete', 1, period_start_timestamps ->> 0, 1, 0
  FROM numbers, games WHERE games.rowid = 1;
  UPDATE games SET last_sequence = 28000 WHERE rowid = 1`;

/** Writes a version 1 database to localStorage, from a page that does not run the app. */
async function storeVersion1Database(page) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('/sqlite/*', (route) =>
    route.fulfill({ path: path.join(SQLITE_DIRECTORY, path.basename(route.request().url())) }),
  );
  await page.goto('/blank');
  await page.evaluate(
    async ({ moduleUrl, bytes, sql }) => {
      const { default: initializeSqlite } = await import(moduleUrl);
      const sqlite = await initializeSqlite();
      sqlite.capi.sqlite3_js_posix_create_file('/fixture.sqlite', new Uint8Array(bytes));
      new sqlite.oo1.DB('/fixture.sqlite').exec(sql).exec("VACUUM INTO 'file:local?vfs=kvvfs'");
    },
    { moduleUrl: '/sqlite/index.mjs', bytes: [...readFileSync(FIXTURE_PATH)], sql: ADD_EVENTS },
  );
}

test('a version 1 profile that nearly fills localStorage opens with its running game', async ({
  page,
}) => {
  await storeVersion1Database(page);

  await page.goto('/');

  await expect(page.getByText('Riverside United').first()).toBeVisible();
});
