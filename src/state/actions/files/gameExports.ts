import type { GameRecord } from '../../../domain/game/game';
import { createCsvFile, type CsvRow } from '../../../serialization/csv/csvWriter';
import { listEventRows } from '../../../serialization/csv/eventsCsv';
import { listPlayerRows } from '../../../serialization/csv/playersCsv';
import { getTotalsColumns, listTotalsHeaders } from '../../../serialization/csv/totalsColumns';
import { listTotalsCells, listTotalsEntries } from '../../../serialization/csv/totalsCsv';
import { getGameFileName } from '../../../serialization/fileNames';
import type { TextFile } from '../../../services/files';
import { getSharedPlayerDirectory } from '../../queries/usePlayers';
import type { Stores } from '../../stores';

// The CSV files of one game. They follow the phone's region and "Include player names".

function createGameCsv(
  stores: Stores,
  record: GameRecord,
  content: string,
  rows: CsvRow[],
): TextFile {
  return createCsvFile(getGameFileName(record.game, content, 'csv'), rows, stores.services.locale);
}

/** A running game is written as it stands at `timestamp`. */
export function exportGameTotals(stores: Stores, record: GameRecord, timestamp: number): TextFile {
  const columns = getTotalsColumns([record.game]);
  const rows = listTotalsEntries(record, timestamp).map((entry) => listTotalsCells(entry, columns));
  return createGameCsv(stores, record, 'totals', [listTotalsHeaders(columns), ...rows]);
}

export function exportGameEvents(stores: Stores, record: GameRecord): TextFile {
  const rows = listEventRows(record, getSharedPlayerDirectory(stores));
  return createGameCsv(stores, record, 'events', rows);
}

export function exportGamePlayers(stores: Stores, record: GameRecord): TextFile {
  const rows = listPlayerRows(record, getSharedPlayerDirectory(stores));
  return createGameCsv(stores, record, 'players', rows);
}
