import { buildGame, buildTeams } from '../../test/support/builders';
import { getGameFileName, getHistoryFileName } from './fileNames';

test.each([
  ['Hawks, "A"', 'hawks-a'],
  ['../U12/B', 'u12-b'],
  ['Ünïon', 'ünïon'],
  ['🦉', 'team'],
])('the team %s is "%s" in a file name', (name, slug) => {
  const fileName = getGameFileName(buildGame({ teams: buildTeams(name) }), 'totals', 'csv');

  expect(fileName).toBe(`${slug}-vs-owls-2024-10-12-totals.csv`);
});

test('the longest names fit the 255 bytes of a file name', () => {
  const name = '𠮷'.repeat(30);

  const fileName = getGameFileName(buildGame({ teams: buildTeams(name, name) }), 'summary', 'png');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test.each(['00:00', '23:59'])('a backup saved at %s has the local date in its name', (time) => {
  const savedAt = new Date(`2024-10-12T${time}`).getTime();

  expect(getHistoryFileName('backup', savedAt, 'json')).toBe('team-stats-backup-2024-10-12.json');
});
