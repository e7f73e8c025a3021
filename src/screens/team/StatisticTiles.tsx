import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/formatting/format';
import type { TeamFigure } from '../../domain/teams/teamFigures';
import { Card } from '../../ui/layout/Card';
import { useContentLayout } from '../../ui/layout/layout';
import { FittedText } from '../../ui/text/FittedText';
import { useFontScale } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { formatFigureValue, getFigureId, getFigureLabel } from './figureLabels';

const MIN_TILE_WIDTH = 102;
const GAP = SPACING.sm;
const PADDING_LEFT = SPACING.md;
const PADDING_RIGHT = SPACING.xs;

function describeCoverage({ metric, samples }: TeamFigure): string {
  if (samples.length === 0) {
    return 'No data';
  }
  const gameCount = formatCount(samples.length, 'game');
  return metric.unit === 'count' && samples.length > 1 ? `avg, ${gameCount}` : gameCount;
}

function Tile({ figure, width }: { figure: TeamFigure; width: number }): ReactNode {
  const { metric } = figure;
  const textWidth = width - PADDING_LEFT - PADDING_RIGHT;
  const label = getFigureLabel(metric);
  const value = formatFigureValue(metric, figure.value);
  const coverage = describeCoverage(figure);
  return (
    <Card style={[styles.tile, { width }]}>
      <View accessible aria-label={`${label}, ${value}, ${coverage}`}>
        <FittedText
          text={value}
          variant="countMedium"
          width={textWidth}
          testID={`team.${getFigureId(metric)}`}
        />
        <FittedText text={label} variant="captionStrong" width={textWidth} maxLines={2} />
        <FittedText text={coverage} variant="footnote" width={textWidth} maxLines={2} isMuted />
      </View>
    </Card>
  );
}

/** Returns rows of nearly equal length, so that seven tiles are 3, 2 and 2, not 3, 3 and 1. */
function splitIntoRows(figures: TeamFigure[], maxColumnCount: number): TeamFigure[][] {
  if (figures.length <= maxColumnCount) {
    return [figures];
  }
  const columnCount = Math.ceil(figures.length / Math.ceil(figures.length / maxColumnCount));
  return [
    figures.slice(0, columnCount),
    ...splitIntoRows(figures.slice(columnCount), maxColumnCount),
  ];
}

export function StatisticTiles({ figures }: { figures: TeamFigure[] }): ReactNode {
  const { width } = useContentLayout();
  const minTileWidth = MIN_TILE_WIDTH * useFontScale();
  const maxColumnCount = Math.max(2, Math.floor((width + GAP) / (minTileWidth + GAP)));
  return (
    <View style={styles.grid}>
      {splitIntoRows(figures, maxColumnCount).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((figure) => (
            <Tile
              key={figure.metric.key}
              figure={figure}
              width={(width + GAP) / row.length - GAP}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  tile: { paddingLeft: PADDING_LEFT, paddingRight: PADDING_RIGHT, paddingVertical: 10 },
});
