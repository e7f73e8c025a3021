import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatPercentage } from '../../domain/formatting/format';
import { calculateTrend } from '../../domain/teams/historyStatistics';
import type { TeamColor } from '../../domain/teams/team';
import type { TeamGame } from '../../domain/teams/teamHistory';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Card } from '../../ui/layout/Card';
import { ChartFigure } from '../../ui/layout/Chart';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { TrendChart } from './TrendChart';

const TREND_METRICS = {
  possessionPct: { label: 'Possession', trackedName: 'possession', isPercentage: true },
  passPct: { label: 'Pass %', trackedName: 'passes', isPercentage: true },
  averageShotAttempts: { label: 'Shots', trackedName: 'shots', isPercentage: false },
};

type TrendKey = keyof typeof TREND_METRICS;

const TREND_OPTIONS = (Object.keys(TREND_METRICS) as TrendKey[]).map((value) => ({
  value,
  label: TREND_METRICS[value].label,
}));

function describeTrend(key: TrendKey, values: (number | null)[]): string {
  const { label, isPercentage } = TREND_METRICS[key];
  const formatValue = isPercentage ? formatPercentage : String;
  return `${label}, oldest first: ${values.map((value) => (value === null ? 'not tracked' : formatValue(value))).join(', ')}`;
}

/** Returns the dates of the oldest and the newest game, or one date for a single game. */
function listAxisDates(games: TeamGame[]): string[] {
  const timestamps = games.map((game) => game.listing.createdAt);
  const oldest = Math.min(...timestamps);
  const newest = Math.max(...timestamps);
  const pattern = isSameYear(oldest, newest) ? 'd MMM' : 'd MMM yyyy';
  return (games.length === 1 ? [newest] : [oldest, newest]).map((timestamp) =>
    format(timestamp, pattern),
  );
}

function getFootnote(gameCount: number, gamesPerPoint: number): string | null {
  if (gameCount === 1) {
    return 'Finish another game to see the trend.';
  }
  return gamesPerPoint > 1 ? `Each point covers ${formatCount(gamesPerPoint, 'game')}.` : null;
}

interface TrendCardProps {
  games: TeamGame[];
  color: TeamColor;
}

export function TrendCard({ games, color }: TrendCardProps): ReactNode {
  const { points, gamesPerPoint } = useMemo(() => calculateTrend(games), [games]);
  const isTracked = (key: TrendKey): boolean => points.some((point) => point[key] !== null);
  const [trendKey, setTrendKey] = useState(
    () => TREND_OPTIONS.find(({ value }) => isTracked(value))?.value ?? 'possessionPct',
  );
  const { trackedName, isPercentage } = TREND_METRICS[trendKey];
  const values = points.map((point) => point[trendKey]);
  const footnote = getFootnote(games.length, gamesPerPoint);

  return (
    <Card title="Trend">
      <SegmentedControl
        label="Trend"
        options={TREND_OPTIONS}
        value={trendKey}
        onChange={setTrendKey}
        testIDPrefix="team.trend"
      />
      {isTracked(trendKey) ? (
        <>
          <ChartFigure description={describeTrend(trendKey, values)} testID="team.trendChart">
            <TrendChart values={values} isPercentage={isPercentage} color={color} />
            <View style={[styles.dates, games.length === 1 && styles.singleDate]}>
              {listAxisDates(games).map((date, index) => (
                <Text key={index} variant="caption" size={12} isMuted>
                  {date}
                </Text>
              ))}
            </View>
          </ChartFigure>
          {footnote !== null && (
            <Text variant="caption" isMuted align="center">
              {footnote}
            </Text>
          )}
        </>
      ) : (
        <Text
          isMuted
          align="center"
          style={styles.empty}
        >{`Track this team’s ${trackedName} in a game to see the trend.`}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: 32 },
  singleDate: { justifyContent: 'center' },
  empty: { paddingHorizontal: SPACING.lg, paddingVertical: 56 },
});
