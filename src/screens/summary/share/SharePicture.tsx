import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { Scoreboard } from '../../../components/game/Scoreboard';
import { HeaderGradient } from '../../../components/HeaderGradient';
import type { Game } from '../../../domain/game/game';
import type { BySide } from '../../../domain/game/sides';
import type { TeamStatistics } from '../../../domain/statistics/statistics';
import {
  getTrackedValues,
  listHeadlineMetrics,
  type Tracking,
} from '../../../domain/statistics/tracking';
import { formatShareCaption } from '../../../serialization/text/summaryText';
import { useDateStyle } from '../../../state/StoresContext';
import { MaxFontScaleContext, Text } from '../../../ui/theme/Text';
import { COLORS, SchemeContext } from '../../../ui/theme/theme';
import { ComparisonRow } from '../ComparisonRow';

/** The width at which the picture's sizes are defined. */
const BASE_WIDTH = 360;

interface SharePictureProps {
  game: Game;
  statistics: BySide<TeamStatistics>;
  tracking: BySide<Tracking>;
  width: number;
  ref?: Ref<HostInstance>;
}

/** The same picture at any width, theme and system text size. */
export function SharePicture({
  game,
  statistics,
  tracking,
  width,
  ref,
}: SharePictureProps): ReactNode {
  const scale = width / BASE_WIDTH;
  const { teams } = game;
  const metrics = listHeadlineMetrics(game, tracking);
  return (
    <SchemeContext value="dark">
      <MaxFontScaleContext value={1}>
        <View ref={ref} collapsable={false} style={[styles.picture, { width }]}>
          <View
            style={{
              gap: 2 * scale,
              paddingHorizontal: 18 * scale,
              paddingVertical: (metrics.length > 0 ? 14 : 48) * scale,
            }}
          >
            <HeaderGradient leftColor={teams[1].color} rightColor={teams[2].color} />
            <Text
              variant="caption"
              size={13 * scale}
              color={COLORS.dark.onHeaderMuted}
              align="center"
            >
              {formatShareCaption(game, useDateStyle())}
            </Text>
            <Scoreboard
              game={game}
              scoreSize={64 * scale}
              nameSize={19 * scale}
              testIDPrefix="share"
            />
          </View>
          {metrics.length > 0 && (
            <View style={{ gap: 10 * scale, padding: 18 * scale }}>
              {metrics.map((metric) => (
                <ComparisonRow
                  key={metric.key}
                  metric={metric}
                  team1Value={getTrackedValues(metric, statistics, tracking)[1]}
                  team2Value={getTrackedValues(metric, statistics, tracking)[2]}
                  teams={teams}
                  scale={scale}
                  testIDPrefix="share"
                />
              ))}
            </View>
          )}
        </View>
      </MaxFontScaleContext>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: COLORS.dark.background },
});
