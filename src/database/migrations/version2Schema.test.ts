import { buildSetup, buildTeams } from '../../../test/support/builders';
import {
  AUTOMATIC_POSSESSION,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { startGame } from '../../state/actions/gameActions';

const REOPEN_ALL_GAMES = `UPDATE games
  SET state = 'paused', finished_at = NULL, clock_reference = '{}'`;

test.each([
  ['a second unfinished game', REOPEN_ALL_GAMES, 'UNIQUE'],
  ['a second open segment', 'UPDATE possession_segments SET ended_at = NULL', 'UNIQUE'],
  ['an event without a game', "UPDATE stat_events SET game_id = 'missing'", 'FOREIGN KEY'],
  ['a segment without a game', "UPDATE possession_segments SET game_id = 'missing'", 'FOREIGN KEY'],
  ['an empty name', "UPDATE games SET team1_name = ''", 'CHECK'],
  ['a name of 31 characters', `UPDATE games SET team2_name = '${'a'.repeat(31)}'`, 'CHECK'],
  ['a shared color', 'UPDATE games SET team2_color = team1_color', 'CHECK'],
  ['six regulation periods', 'UPDATE games SET regulation_period_count = 6', 'CHECK'],
  ['a 13th period', 'UPDATE games SET current_period = 13', 'CHECK'],
  ['a negative possession time', 'UPDATE games SET team1_possession_ms = -1', 'CHECK'],
  ['a finished game without an end', 'UPDATE games SET finished_at = NULL', 'CHECK'],
  ['a missing clock reference', 'UPDATE games SET clock_reference = NULL', 'CHECK'],
  ['a third side', 'UPDATE stat_events SET side = 3', 'CHECK'],
  ['an unknown player', "UPDATE stat_events SET player_id = 'missing'", 'FOREIGN KEY'],
  ['an unknown competition', "UPDATE games SET competition = 'missing'", 'FOREIGN KEY'],
  ['an unfinished game that is incomplete', 'UPDATE games SET is_incomplete = 1', 'CHECK'],
  ['a negative duration', 'UPDATE possession_segments SET ended_at = started_at - 1', 'CHECK'],
  ['a fractional timestamp', 'UPDATE stat_events SET occurred_at = 1.5', 'cannot store REAL'],
])('the schema refuses %s', (_description, sql, message) => {
  const stores = startTestGame(AUTOMATIC_POSSESSION);
  recordEvents(stores, 1, 'passComplete');
  recordEvents(stores, 2, 'passComplete');
  startGame(stores, buildSetup());

  expect(() => stores.database.executeSql(sql)).toThrow(message);
});

test('the schema measures a name in code points', () => {
  const teams = buildTeams('🦉'.repeat(30));

  expect(readRecord(startTestGame({ teams })).game.teams).toEqual(teams);
});
