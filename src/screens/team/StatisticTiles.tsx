import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/formatting/format';
import type { TeamFigure } from '../../domain/teams/teamFigures';
import { Card } from '../../ui/layout/Card';
import { useContentLayout, useHasLargeText } from '../../ui/layout/layout';
import { FittedText } from '../../ui/text/FittedText';
import { SPACING } from '../../ui/theme/tokens';
import { formatFigureValue, getFigureId, getFigureLabel } from './figureLabels';

const GAP = SPACING.sm;
const PADDING_LEFT = SPACING.md;
const PADDING_RIGHT = SPACING.xs;

function describeCoverage({ metric, samples }: TeamFigure): string {
  if (samples.length === 0) {
    return 'Not tracked';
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

export function StatisticTiles({ figures }: { figures: TeamFigure[] }): ReactNode {
  const { width, isTablet } = useContentLayout();
  const maxColumnCount = (useHasLargeText() ? 2 : 3) * (isTablet ? 2 : 1);
  // Rows of even length: four tiles are two and two, not three and one.
  const columnCount = Math.ceil(figures.length / Math.ceil(figures.length / maxColumnCount));
  const tileWidth = Math.floor((width - GAP * (columnCount - 1)) / columnCount);
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <Tile key={figure.metric.key} figure={figure} width={tileWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: {
    flexGrow: 1,
    paddingLeft: PADDING_LEFT,
    paddingRight: PADDING_RIGHT,
    paddingVertical: 10,
  },
});
