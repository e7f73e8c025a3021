import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BoxScoreTable } from '../../../components/player/BoxScoreTable';
import { TableNote } from '../../../components/player/TableNote';
import { TeamToggle } from '../../../components/team/TeamToggle';
import type { TableRow } from '../../../ui/layout/tableCells';
import { getEventCounts } from '../../../domain/game/eventCounts';
import type { Game, GameRecord } from '../../../domain/game/game';
import { mapSides, type Side } from '../../../domain/game/sides';
import { buildGameBoxScores, formatFigure, type BoxScore } from '../../../domain/players/boxScore';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { getDistinctName } from '../../../domain/teams/names';
import { useNavigation } from '../../../navigation/NavigationContext';
import { usePlayerDirectory } from '../../../state/queries/usePlayers';
import { Card } from '../../../ui/layout/Card';
import { Columns } from '../../../ui/layout/Columns';
import { useContentLayout } from '../../../ui/layout/layout';
import { SPACING } from '../../../ui/theme/tokens';

function listFooterRows({ noPlayerFigures, totalFigures }: BoxScore): TableRow[] {
  const totalRow = {
    key: 'total',
    name: 'Total',
    values: totalFigures.map(formatFigure),
    testID: 'summary.totalRow',
  };
  if (!noPlayerFigures) {
    return [totalRow];
  }
  const values = noPlayerFigures.map(formatFigure);
  return [
    { key: 'none', name: 'No player', values, isMuted: true, testID: 'summary.noPlayerRow' },
    totalRow,
  ];
}

/** Explains the "No player" row. */
function describeNoPlayerRow(game: Game, side: Side): string {
  const counts = getEventCounts(game)[side];
  const kinds = (getScoringSystem(game).scoreVariants ?? [])
    .filter(({ type, hasNoPlayer }) => hasNoPlayer && counts[type])
    .map(({ type, label }) => `${label} ×${counts[type]}`);
  return kinds.length > 0
    ? `“No player” includes: ${kinds.join(', ')}`
    : 'To give a play to a player, tap it in Timeline.';
}

interface TeamBoxScoreProps {
  game: Game;
  side: Side;
  boxScore: BoxScore;
  hasTitle?: boolean;
}

function TeamBoxScore({ game, side, boxScore, hasTitle = false }: TeamBoxScoreProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Card
      title={hasTitle ? getDistinctName(game.teams, side) : undefined}
      style={hasTitle ? styles.titledCard : styles.card}
      testID={`summary.boxScore.${side}`}
    >
      <BoxScoreTable
        columns={boxScore.columns}
        rows={boxScore.rows}
        footerRows={listFooterRows(boxScore)}
        color={game.teams[side].color}
        onPlayerPress={(playerId) => navigation.pushRoute({ name: 'player', playerId })}
        rowTestID="summary.playerRow"
      />
      <TableNote text={boxScore.noPlayerFigures && describeNoPlayerRow(game, side)} />
    </Card>
  );
}

/** The box score of each team that has a player. Shown only when `hasPlayerEvents` is true. */
export const PlayersPane = memo(function PlayersPane({
  record,
}: {
  record: GameRecord;
}): ReactNode {
  const { game } = record;
  const directory = usePlayerDirectory();
  const { isTablet } = useContentLayout();
  const [selectedSide, setSelectedSide] = useState<Side>(1);
  const boxScores = useMemo(() => buildGameBoxScores(record, directory), [record, directory]);
  const hasPlayers = mapSides((side) => boxScores[side].rows.length > 0);

  if (isTablet || !hasPlayers[1] || !hasPlayers[2]) {
    const cards = mapSides((side) =>
      hasPlayers[side] ? (
        <TeamBoxScore game={game} side={side} boxScore={boxScores[side]} hasTitle />
      ) : null,
    );
    return <Columns left={cards[1]} right={cards[2]} />;
  }
  return (
    <>
      <TeamToggle
        teams={game.teams}
        selectedSide={selectedSide}
        onSelect={setSelectedSide}
        testIDPrefix="summary.players.team"
      />
      <TeamBoxScore game={game} side={selectedSide} boxScore={boxScores[selectedSide]} />
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  titledCard: { gap: SPACING.xs, paddingBottom: 0 },
});
