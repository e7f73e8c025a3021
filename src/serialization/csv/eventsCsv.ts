import type { Game, GameRecord } from '../../domain/game/game';
import { getScore, isResult } from '../../domain/game/score';
import { getOpponent, mapSides } from '../../domain/game/sides';
import { memoize } from '../../domain/memoize';
import { findPlayer, type PlayerDirectory } from '../../domain/players/playerNames';
import { getEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { listEventEntries } from '../../domain/timeline/timeline';
import type { CsvRow } from './csvWriter';
import {
  convertToSeconds,
  LEADING_HEADERS,
  listLeadingCells,
  listResultCells,
  RESULT_HEADERS,
} from './gameColumns';
import { listPlayerCells } from './playersCsv';

const HEADERS = [
  ...LEADING_HEADERS,
  'Time in period (s)',
  'Event',
  'Added later',
  'Team score',
  'Opponent score',
  'Points',
  'Player',
  'Shirt number',
  'Assist',
  'Assist shirt number',
  ...RESULT_HEADERS,
];

/** Stands for a result that has no event, whose file would otherwise not have its score. */
function createFinalScoreRow(game: Game): CsvRow {
  const score = getScore(game);
  return [
    ...listLeadingCells(game, 1, null),
    null,
    'Final score',
    game.enteredResult !== null,
    score[1],
    score[2],
    null,
    ...listPlayerCells(null),
    ...listPlayerCells(null),
    ...listResultCells(game, 1),
  ];
}

/** Returns the header and a row for each event that counts. */
export function listEventRows(record: GameRecord, directory: PlayerDirectory): CsvRow[] {
  const { game } = record;
  const system = getScoringSystem(game);
  const getLeadingCells = mapSides((side) =>
    memoize((period: number) => listLeadingCells(game, side, period)),
  );
  const resultCells = mapSides((side) => listResultCells(game, side));
  const rows = listEventEntries(record).map((entry) => {
    const { label, points } = getEventDefinition(system, entry.type);
    return [
      ...getLeadingCells[entry.side](entry.period),
      convertToSeconds(entry.elapsedMs),
      label,
      entry.isCorrection,
      entry.score[entry.side],
      entry.score[getOpponent(entry.side)],
      points,
      ...listPlayerCells(findPlayer(directory, entry.playerId)),
      ...listPlayerCells(findPlayer(directory, entry.assistPlayerId)),
      ...resultCells[entry.side],
    ];
  });
  return rows.length === 0 && isResult(game)
    ? [HEADERS, createFinalScoreRow(game)]
    : [HEADERS, ...rows];
}
