import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/formatting/format';
import { formatLocalDate, getLocalYear } from '../../domain/formatting/formatDate';
import type { GameListing } from '../../domain/game/game';
import { formatMetricValue } from '../../domain/statistics/metricValues';
import type { TeamColor } from '../../domain/teams/team';
import type { TeamFigure } from '../../domain/teams/teamFigures';
import { calculateTrend, type TeamStatistics } from '../../domain/teams/teamStatistics';
import { ChipChoice } from '../../ui/controls/Chip';
import { Card } from '../../ui/layout/Card';
import { ChartFigure } from '../../ui/layout/Chart';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { getFigureId, getFigureLabel } from './figureLabels';
import { TrendChart } from './TrendChart';

/** Returns the dates of the oldest and the newest of `listings`, which are newest first. */
function listAxisDates(listings: GameListing[]): string[] {
  const dates = [...listings.slice(-1), ...listings.slice(0, 1)].map(({ playedAt }) => playedAt);
  const pattern = new Set(dates.map(getLocalYear)).size === 1 ? 'd MMM' : 'd MMM yyyy';
  return dates.map((date) => formatLocalDate(date, pattern));
}

interface TrendFigureProps {
  figure: TeamFigure;
  listings: GameListing[];
  color: TeamColor;
}

function TrendFigure({ figure, listings, color }: TrendFigureProps): ReactNode {
  const { metric, samples } = figure;
  const label = getFigureLabel(metric);
  if (samples.length < 2) {
    const missingGames = samples.length === 0 ? 'two games' : 'another game';
    return (
      <Text isMuted align="center" style={styles.empty}>
        {`Track this team’s ${label.toLowerCase()} in ${missingGames} to see the trend.`}
      </Text>
    );
  }
  const { values, gamesPerPoint } = calculateTrend(figure, listings);
  const spokenValues = values.map((value) =>
    value === null ? 'not tracked' : formatMetricValue(metric, value),
  );
  return (
    <>
      <ChartFigure
        description={`${label}, oldest first: ${spokenValues.join(', ')}`}
        testID="team.trendChart"
      >
        <TrendChart values={values} isPercentage={metric.unit === 'percentage'} color={color} />
        <View style={styles.dates}>
          {listAxisDates(listings).map((date, index) => (
            <Text key={index} variant="footnote" isMuted>
              {date}
            </Text>
          ))}
        </View>
      </ChartFigure>
      {gamesPerPoint > 1 && (
        <Text variant="caption" isMuted align="center">
          {`Each point covers ${formatCount(gamesPerPoint, 'game')}.`}
        </Text>
      )}
    </>
  );
}

interface TrendCardProps {
  statistics: TeamStatistics;
  color: TeamColor;
}

export function TrendCard({ statistics: { trends, listings }, color }: TrendCardProps): ReactNode {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const figure =
    trends.find(({ metric }) => getFigureId(metric) === chosenId) ??
    trends.find(({ samples }) => samples.length > 1) ??
    trends[0];
  return (
    <Card title="Trend" testID="team.trend">
      {figure && listings.length > 1 ? (
        <>
          <ChipChoice
            label="Trend"
            options={trends.map(({ metric }) => ({
              value: getFigureId(metric),
              label: getFigureLabel(metric),
            }))}
            value={getFigureId(figure.metric)}
            onChange={setChosenId}
            isOnSurface
            testIDPrefix="team.trend"
          />
          <TrendFigure figure={figure} listings={listings} color={color} />
        </>
      ) : (
        <Text isMuted>
          {listings.length === 0
            ? 'These games count by their score alone. Track a game to see statistics and trends.'
            : 'Finish another game to see the trend.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: 32 },
  empty: { paddingHorizontal: SPACING.lg, paddingVertical: 56 },
});
