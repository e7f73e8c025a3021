import type { GameRecord } from '../../domain/game/game';
import { SIDES } from '../../domain/game/sides';
import { buildGameBoxScores, type BoxScore, type Figure } from '../../domain/players/boxScore';
import type { NamedPlayer, PlayerDirectory } from '../../domain/players/playerNames';
import type { CsvRow } from './csvWriter';
import { LEADING_HEADERS, listLeadingCells, listResultCells, RESULT_HEADERS } from './gameColumns';

/** One number of a box score's column. */
interface FigureColumn {
  key: string;
  header: string;
  field: keyof Figure;
}

/** Returns the name and the shirt number, whose "#" keeps a spreadsheet from reading 00 as 0. */
export function listPlayerCells(player: NamedPlayer | null): CsvRow {
  return [player?.name ?? null, player?.shirtNumber ? `#${player.shirtNumber}` : null];
}

/** A fraction takes two columns, because a spreadsheet reads "8/15" as a date. */
function listFigureColumns(boxScores: BoxScore[]): FigureColumn[] {
  const columns = boxScores.flatMap((boxScore) => boxScore.columns);
  const titles = new Map(columns.map(({ key, spokenTitle }) => [key, spokenTitle]));
  return Array.from(titles).flatMap(([key, title]): FigureColumn[] =>
    columns.some((column) => column.key === key && column.getAttemptCount)
      ? [
          { key, header: `${title} (scored)`, field: 'count' },
          { key, header: `${title} (attempts)`, field: 'attemptCount' },
        ]
      : [{ key, header: title, field: 'count' }],
  );
}

/** Returns the header and the box score of each team that has a player's event. */
export function listPlayerRows(record: GameRecord, directory: PlayerDirectory): CsvRow[] {
  const { game } = record;
  const boxScores = buildGameBoxScores(record, directory);
  const sides = SIDES.filter((side) => boxScores[side].rows.length > 0);
  const figureColumns = listFigureColumns(sides.map((side) => boxScores[side]));

  const playerRows = sides.flatMap((side) => {
    const { columns, rows, noPlayerFigures } = boxScores[side];
    const keys = columns.map(({ key }) => key);
    const createRow = (playerCells: CsvRow, figures: Figure[]): CsvRow => [
      ...listLeadingCells(game, side, null),
      ...playerCells,
      ...figureColumns.map(({ key, field }) => figures[keys.indexOf(key)]?.[field] ?? null),
      ...listResultCells(game, side),
    ];
    return [
      ...rows.map(({ player, figures }) => createRow(listPlayerCells(player), figures)),
      ...(noPlayerFigures ? [createRow(['No player', null], noPlayerFigures)] : []),
    ];
  });
  const figureHeaders = figureColumns.map(({ header }) => header);
  return [
    [...LEADING_HEADERS, 'Player', 'Shirt number', ...figureHeaders, ...RESULT_HEADERS],
    ...playerRows,
  ];
}
