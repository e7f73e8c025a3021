import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { Scoreboard } from '../../../components/game/Scoreboard';
import { HeaderGradient } from '../../../components/HeaderGradient';
import { getScore } from '../../../domain/game/events';
import type { Game } from '../../../domain/game/game';
import type { BySide } from '../../../domain/game/sides';
import { listHeadlineMetricKeys } from '../../../domain/statistics/metrics';
import type { TeamStatistics } from '../../../domain/statistics/statistics';
import { formatShareCaption } from '../../../serialization/text/summaryText';
import { MaxFontScaleContext, Text } from '../../../ui/theme/Text';
import { COLORS, SchemeContext } from '../../../ui/theme/theme';
import { ComparisonRow } from '../ComparisonRow';

/** The width at which the picture's sizes are defined. */
const BASE_WIDTH = 360;

interface SharePictureProps {
  game: Game;
  statistics: BySide<TeamStatistics>;
  width: number;
  ref?: Ref<HostInstance>;
}

/** The same picture at any width, theme and system text size. */
export function SharePicture({ game, statistics, width, ref }: SharePictureProps): ReactNode {
  const scale = width / BASE_WIDTH;
  const { teams } = game;
  const metricKeys = listHeadlineMetricKeys(statistics);
  return (
    <SchemeContext value="dark">
      <MaxFontScaleContext value={1}>
        <View ref={ref} collapsable={false} style={[styles.picture, { width }]}>
          <View
            style={{
              gap: 2 * scale,
              paddingHorizontal: 18 * scale,
              paddingVertical: (metricKeys.length > 0 ? 14 : 48) * scale,
            }}
          >
            <HeaderGradient leftColor={teams[1].color} rightColor={teams[2].color} />
            <Text
              variant="caption"
              size={13 * scale}
              color={COLORS.dark.onHeaderMuted}
              align="center"
            >
              {formatShareCaption(game)}
            </Text>
            <Scoreboard
              teams={teams}
              score={getScore(game.eventCounts)}
              scoreSize={64 * scale}
              nameSize={19 * scale}
              testIDPrefix="share"
            />
          </View>
          {metricKeys.length > 0 && (
            <View style={{ gap: 10 * scale, padding: 18 * scale }}>
              {metricKeys.map((key) => (
                <ComparisonRow
                  key={key}
                  metricKey={key}
                  team1Value={statistics[1][key]}
                  team2Value={statistics[2][key]}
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
