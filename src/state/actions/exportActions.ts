import { selectGameIds, selectGameRecord } from '../../database/queries/gameQueries';
import type { GameRecord } from '../../domain/game/game';
import { createBackupFile, serializeBackupGame } from '../../serialization/backup/backupWriter';
import { mapInBatches, type ProgressListener } from '../../serialization/batches';
import { createTotalsCsv, listTotalsRows } from '../../serialization/csv/csv';
import { getHistoryFileName } from '../../serialization/fileNames';
import type { TextFile } from '../../services/files';
import { readClock, readGameTimestamp } from '../clock';
import type { Stores } from '../stores';

interface HistoryExport {
  file: TextFile;
  /** The number of games left out of `file` because they are damaged. */
  damagedCount: number;
}

/** Reads and converts one game at a time, oldest first. `convert` returns null for a damaged game. */
async function convertAllGames<Result>(
  stores: Stores,
  onProgress: ProgressListener,
  convert: (record: GameRecord, timestamp: number) => Result | null,
): Promise<{ results: Result[]; damagedCount: number }> {
  const conversions = await mapInBatches(selectGameIds(stores.database), onProgress, (gameId) => {
    const record = selectGameRecord(stores.database, gameId);
    return record && convert(record, readGameTimestamp(stores, record.game));
  });
  const results = conversions.filter((result) => result !== null);
  return { results, damagedCount: conversions.length - results.length };
}

export async function exportBackup(
  stores: Stores,
  onProgress: ProgressListener,
): Promise<HistoryExport> {
  const { results, damagedCount } = await convertAllGames(stores, onProgress, serializeBackupGame);
  return { file: createBackupFile(results, readClock(stores).wallClockMs), damagedCount };
}

export async function exportAllTotals(
  stores: Stores,
  onProgress: ProgressListener,
): Promise<HistoryExport> {
  const { results, damagedCount } = await convertAllGames(stores, onProgress, listTotalsRows);
  const fileName = getHistoryFileName('totals', readClock(stores).wallClockMs, 'csv');
  return { file: createTotalsCsv(fileName, results.flat()), damagedCount };
}
