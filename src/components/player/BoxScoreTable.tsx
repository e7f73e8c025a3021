import type { ReactNode } from 'react';
import { Table } from '../../ui/layout/Table';
import type { TableRow } from '../../ui/layout/tableCells';
import { formatFigure, type PlayerRow } from '../../domain/players/boxScore';
import type { BoxScoreColumn } from '../../domain/players/boxScoreColumns';
import type { TeamColor } from '../../domain/teams/team';
import { SHIRT_NUMBER_SIZE, ShirtNumber } from '../team/ShirtNumber';

interface BoxScoreTableProps {
  columns: BoxScoreColumn[];
  rows: PlayerRow[];
  /** Rows without a player, such as the total. */
  footerRows?: TableRow[];
  color: TeamColor;
  onPlayerPress(playerId: string): void;
  rowTestID: string;
}

export function BoxScoreTable({
  columns,
  rows,
  footerRows = [],
  color,
  onPlayerPress,
  rowTestID,
}: BoxScoreTableProps): ReactNode {
  const playerRows = rows.map(({ player: { id, name, shirtNumber }, figures }) => ({
    key: id,
    name,
    leading: <ShirtNumber number={shirtNumber} color={color} />,
    values: figures.map(formatFigure),
    onPress: () => onPlayerPress(id),
    testID: rowTestID,
  }));
  return (
    <Table
      columns={columns}
      rows={[...playerRows, ...footerRows]}
      leadingWidth={SHIRT_NUMBER_SIZE}
    />
  );
}
