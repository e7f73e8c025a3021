import {
  listScorerColumns,
  type CompetitionPane,
  type CompetitionReport,
} from '../../domain/competitions/competitionReport';
import { listStandingColumns } from '../../domain/competitions/standingColumns';
import { formatGameScore } from '../../domain/formatting/formatScore';
import type { GameListing } from '../../domain/game/game';
import { getScore, getShootout, isDecidedAfterRegulation } from '../../domain/game/score';
import { SIDES } from '../../domain/game/sides';
import type { Locale } from '../../services/device';
import type { TextFile } from '../../services/files';
import { getCompetitionFileName } from '../fileNames';
import { createCsvFile, type CsvRow } from './csvWriter';
import { listPlayerCells } from './playersCsv';

function listTableRows({ competition, standings }: CompetitionReport): CsvRow[] {
  const columns = listStandingColumns(competition, standings);
  return [
    ['Position', 'Team', ...columns.map(({ name }) => name)],
    ...standings.map((standing) => [
      standing.position,
      standing.identity.name,
      ...columns.map(({ getValue }) => getValue(standing)),
    ]),
  ];
}

function formatDecision(listing: GameListing): string {
  if (getShootout(listing)) {
    return 'Shootout';
  }
  return isDecidedAfterRegulation(listing) ? 'Overtime' : 'Full time';
}

function listResultRows({ results }: CompetitionReport): CsvRow[] {
  return [
    [
      'Date',
      'Team 1',
      'Team 2',
      'Team 1 score',
      'Team 2 score',
      'Decided by',
      'Team 1 shootout',
      'Team 2 shootout',
      'Game score',
    ],
    ...results.map((listing) => [
      { localDateTime: listing.playedAt },
      ...SIDES.map((side) => listing.teams[side].name),
      ...SIDES.map((side) => getScore(listing)[side]),
      formatDecision(listing),
      ...SIDES.map((side) => getShootout(listing)?.[side] ?? null),
      formatGameScore(listing),
    ]),
  ];
}

function listScorerRows(report: CompetitionReport): CsvRow[] {
  const columns = listScorerColumns(report);
  return [
    ['Position', 'Player', 'Shirt number', 'Team', ...columns.map(({ name }) => name)],
    ...report.scorers.map((scorer) => [
      scorer.position,
      ...listPlayerCells(scorer.player),
      scorer.identity.name,
      ...columns.map(({ getValue }) => getValue(scorer)),
    ]),
  ];
}

const ROW_BUILDERS = { table: listTableRows, results: listResultRows, scorers: listScorerRows };

export function createCompetitionCsvFile(
  report: CompetitionReport,
  pane: CompetitionPane,
  locale: Locale,
): TextFile {
  const fileName = getCompetitionFileName(report.competition.name, pane, 'csv');
  return createCsvFile(fileName, ROW_BUILDERS[pane](report), locale);
}
