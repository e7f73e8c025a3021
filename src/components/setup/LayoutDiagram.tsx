import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { sumBy } from '../../domain/collections';
import type { ButtonLayout } from '../../domain/game/game';
import type { BySide, Side } from '../../domain/game/sides';
import type { TeamIdentity } from '../../domain/teams/team';
import { useTeamPalettes } from '../team/useTeamPalettes';

const WIDTH = 52;
const HEIGHT = 44;
const GAP = 2;

interface DiagramRow {
  /** Relative to the other rows. */
  weight: number;
  /** The side of each button, from left to right. */
  sides: Side[];
}

const TEAM_1_ROWS: DiagramRow[] = [
  { weight: 1, sides: [1] },
  { weight: 1.7, sides: [1, 1] },
  { weight: 1.7, sides: [1, 1] },
];

function createColumnRows(rowCount: number): DiagramRow[] {
  return Array.from({ length: rowCount }, () => ({ weight: 1, sides: [1, 2] }));
}

function listRectangles(
  rows: DiagramRow[],
): { side: Side; x: number; y: number; width: number; height: number }[] {
  const unitHeight = (HEIGHT + GAP) / sumBy(rows, ({ weight }) => weight);
  let rowBottom = 0;
  return rows.flatMap(({ weight, sides }) => {
    const y = rowBottom;
    const cellWidth = (WIDTH + GAP) / sides.length;
    rowBottom += weight * unitHeight;
    return sides.map((side, index) => ({
      side,
      x: index * cellWidth,
      y,
      width: cellWidth - GAP,
      height: weight * unitHeight - GAP,
    }));
  });
}

const DIAGRAM_ROWS: Record<ButtonLayout, DiagramRow[]> = {
  oneTeam: [{ weight: 1, sides: [1, 2] }, ...TEAM_1_ROWS],
  bothTeams: createColumnRows(5),
  shotsOnly: createColumnRows(3),
  myTeam: [{ weight: 1, sides: [2] }, ...TEAM_1_ROWS],
};

interface LayoutDiagramProps {
  layout: ButtonLayout;
  teams: BySide<TeamIdentity>;
}

/** A miniature of a layout's buttons, in the teams' colors. */
export function LayoutDiagram({ layout, teams }: LayoutDiagramProps): ReactNode {
  const palettes = useTeamPalettes(teams);
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      {listRectangles(DIAGRAM_ROWS[layout]).map(({ side, ...frame }) => (
        <Rect key={`${frame.x},${frame.y}`} {...frame} rx={3} fill={palettes[side].fill} />
      ))}
    </Svg>
  );
}
