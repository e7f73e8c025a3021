import { getEventCounts } from '../../src/domain/game/eventCounts';
import {
  calculateStatistics,
  calculateStatisticsByPeriod,
} from '../../src/domain/statistics/statistics';
import { calculateTotals } from '../../src/domain/statistics/totals';
import { AUTOMATIC_POSSESSION, relaunchStores } from '../support/storeSteps';
import { loadMatches, replayMatch } from './replayMatch';

function calculateFinalStatistics(record) {
  return calculateStatistics(record, null, record.game.updatedAt);
}

function convertToBySide({ team1, team2 }) {
  return { 1: team1, 2: team2 };
}

describe.each(loadMatches())('%s', (_fileName, match) => {
  const { expected } = match;

  test('the game totals are the expected ones', () => {
    const record = replayMatch(match);

    expect(calculateFinalStatistics(record)).toMatchObject(convertToBySide(expected));
  });

  test('the stored counts and possession times give the same totals', () => {
    const { game } = replayMatch(match);

    expect(calculateTotals(game, getEventCounts(game), game.possessionMs)).toMatchObject(
      convertToBySide(expected),
    );
  });

  test('the totals of each period are the expected ones', () => {
    const record = replayMatch(match);

    const periods = calculateStatisticsByPeriod(record, record.game.updatedAt);

    expect(periods.map(({ statistics }) => statistics)).toMatchObject(
      expected.periods.map(convertToBySide),
    );
  });

  test('automatic possession is within 2.5 points of the timed share', () => {
    const actions = match.actions.filter(({ action }) => action !== 'setPossession');
    const { team1, team2 } = expected;
    const expectedPct = (100 * team1.possessionMs) / (team1.possessionMs + team2.possessionMs);

    const record = replayMatch({ ...match, actions }, { setup: AUTOMATIC_POSSESSION });

    const { possessionPct } = calculateFinalStatistics(record)[1];
    expect(Math.abs(possessionPct - expectedPct)).toBeLessThanOrEqual(2.5);
  });

  test('a relaunch after every action loses nothing', () => {
    const record = replayMatch(match);

    const relaunchedRecord = replayMatch(match, { getNextStores: relaunchStores });

    expect(relaunchedRecord).toEqual({
      ...record,
      game: { ...record.game, id: expect.any(String) },
    });
  });
});
