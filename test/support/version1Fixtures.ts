import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestPhone } from './createTestPhone';
import { openTestDatabase } from './testDatabase';

// Commit 54c8967 wrote the files in test/fixtures/version1. `name` is "history" or "unstarted".

export function readVersion1File(fileName) {
  return readFileSync(join(__dirname, '../fixtures/version1', fileName));
}

/** Returns what version 1 showed: `games`, `settings` and `damagedGameIds`, at the time `clock`. */
export function readVersion1Expectations(name) {
  return JSON.parse(readVersion1File(`${name}.expected.json`));
}

/** Returns a phone that holds the version 1 database, with its clocks as when that was saved. */
export function createVersion1Phone(name) {
  const phone = createTestPhone();
  const { clock } = readVersion1Expectations(name);
  phone.clock.advanceTime(clock.uptimeMs - phone.clock.getUptimeMs());
  phone.clock.shiftWallClock(clock.wallClockMs - phone.clock.getWallClockMs());
  const database = openTestDatabase(readVersion1File(`${name}.sqlite`));
  return { ...phone, database, openDatabase: () => database };
}
