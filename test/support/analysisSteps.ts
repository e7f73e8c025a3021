import { analyzeGame, getScope } from '../../src/domain/statistics/gameAnalysis';
import { listKeyPoints } from '../../src/domain/statistics/keyPoints/keyPoints';
import { readLiveTimestamp } from '../../src/state/clock';
import { readRecord, recordEvents } from './storeSteps';

export function readAnalysis(stores) {
  return analyzeGame(readRecord(stores), readLiveTimestamp(stores));
}

/** Records `counts[type]` events of each type. */
export function recordCounts(stores, side, counts) {
  for (const [type, count] of Object.entries(counts)) {
    recordEvents(stores, side, ...Array(count).fill(type));
  }
}

/** Records one event for each digit of `sides`, such as "1121". */
export function recordScores(stores, sides, type = 'goal') {
  for (const side of sides) {
    recordEvents(stores, Number(side), type);
  }
}

/** `team1Figures` are team 1's figures over its earlier games. */
export function readKeyPoints(stores, { period = null, team1Figures = [] } = {}) {
  const analysis = readAnalysis(stores);
  return listKeyPoints(analysis, getScope(analysis, period), { 1: team1Figures, 2: [] }).map(
    ({ sentence }) => sentence,
  );
}
