import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTeamPalettes } from '../../../components/team/useTeamPalettes';
import type { Game } from '../../../domain/game/game';
import { getPeriodName, getPeriodNoun } from '../../../domain/game/periods';
import { SIDES } from '../../../domain/game/sides';
import { getMetric, type MetricKey } from '../../../domain/statistics/metrics';
import {
  describeMetricValues,
  formatMetricValue,
  getMetricValues,
} from '../../../domain/statistics/metricValues';
import type { PeriodStatistics } from '../../../domain/statistics/statistics';
import { Card, Divider, useCardContentWidth } from '../../../ui/layout/Card';
import { MaxFontScaleContext, Text } from '../../../ui/theme/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { listPeriodMetricKeys } from './summaryCards';

const LABEL_WIDTH = 92;
const COLUMN_WIDTH = 104;

interface PeriodTableProps {
  game: Game;
  periods: PeriodStatistics[];
}

interface ColumnGroupProps extends PeriodTableProps {
  metricKeys: MetricKey[];
  columnWidth: number;
}

function ColumnGroup({ game, periods, metricKeys, columnWidth }: ColumnGroupProps): ReactNode {
  const palettes = useTeamPalettes(game.teams);

  function renderCell(key: MetricKey, { period, statistics }: PeriodStatistics): ReactNode {
    const metric = getMetric(game, key);
    const values = getMetricValues(metric, statistics);
    const spokenValues = describeMetricValues(metric, values, game.teams);
    return (
      <View
        key={period}
        accessible
        role="group"
        aria-label={`${getPeriodName(game, period)} ${getMetric(game, key).label}: ${spokenValues}`}
        style={[styles.cell, { width: columnWidth }]}
      >
        {SIDES.map((side) => (
          <Text
            key={side}
            variant="value"
            size={columnWidth < COLUMN_WIDTH ? 17 : 21}
            color={palettes[side].text}
            align={side === 1 ? 'right' : 'left'}
            maxFontSizeMultiplier={1.1}
            style={styles.value}
          >
            {formatMetricValue(metric, values[side]).replace('%', '')}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={styles.headings}>
        {periods.map(({ period }) => (
          <Text
            key={period}
            variant="caption"
            isMuted
            align="center"
            style={{ width: columnWidth }}
          >
            {getPeriodName(game, period)}
          </Text>
        ))}
      </View>
      {metricKeys.map((key) => (
        <View key={key} style={styles.row}>
          <Text size={13.5} style={styles.label}>
            {getMetric(game, key).label}
          </Text>
          {periods.map((period) => renderCell(key, period))}
        </View>
      ))}
    </>
  );
}

/** Periods that do not fit side by side continue in another group of columns below. */
export function PeriodTable({ game, periods }: PeriodTableProps): ReactNode {
  const columnsWidth = useCardContentWidth() - LABEL_WIDTH;
  const columnCount = Math.min(
    periods.length,
    Math.max(2, Math.floor(columnsWidth / COLUMN_WIDTH)),
  );
  const groups = Array.from({ length: Math.ceil(periods.length / columnCount) }, (_, index) =>
    periods.slice(index * columnCount, (index + 1) * columnCount),
  );
  const noun = periods.length > game.regulationPeriodCount ? 'period' : getPeriodNoun(game);
  return (
    <Card title={`By ${noun}`} testID="summary.card.periods">
      <MaxFontScaleContext value={1.2}>
        {groups.map((group, index) => (
          <View key={index} style={styles.group}>
            {index > 0 && <Divider />}
            <ColumnGroup
              game={game}
              periods={group}
              metricKeys={listPeriodMetricKeys(periods)}
              columnWidth={columnsWidth / columnCount}
            />
          </View>
        ))}
      </MaxFontScaleContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  headings: { flexDirection: 'row', paddingLeft: LABEL_WIDTH },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: LABEL_WIDTH },
  cell: { flexDirection: 'row', gap: SPACING.sm },
  value: { flex: 1 },
});
