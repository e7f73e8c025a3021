import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BySide } from '../../../domain/game/sides';
import type { KeyPoint } from '../../../domain/statistics/keyPoints/keyPoint';
import type { TeamColor, TeamIdentity } from '../../../domain/teams/team';
import { Card } from '../../../ui/layout/Card';
import { FittedText } from '../../../ui/text/FittedText';
import { useTeamPalette, useTintOnSurface } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

const PILL_WIDTH = 62;
/** Enough for any sentence at the largest text size, so that only a long name shrinks it. */
const MAX_LINE_COUNT = 20;

function KeyPointRow({ keyPoint, color }: { keyPoint: KeyPoint; color: TeamColor }): ReactNode {
  return (
    <View style={styles.row}>
      {/* The sentence has the same figure. */}
      <View aria-hidden style={[styles.pill, { backgroundColor: useTintOnSurface(color) }]}>
        <FittedText
          text={keyPoint.figure}
          variant="countSmall"
          width={PILL_WIDTH - SPACING.md}
          color={useTeamPalette(color).text}
        />
      </View>
      <FittedText
        text={keyPoint.sentence}
        variant="bodySmall"
        maxLines={MAX_LINE_COUNT}
        style={styles.sentence}
        testID="summary.keyPoint"
      />
    </View>
  );
}

interface KeyPointsCardProps {
  teams: BySide<TeamIdentity>;
  keyPoints: KeyPoint[];
}

export const KeyPointsCard = memo(function KeyPointsCard({
  teams,
  keyPoints,
}: KeyPointsCardProps): ReactNode {
  return (
    <Card title="Key points" testID="summary.card.keyPoints">
      {keyPoints.map((keyPoint) => (
        <KeyPointRow
          key={keyPoint.sentence}
          keyPoint={keyPoint}
          color={teams[keyPoint.side].color}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  pill: {
    width: PILL_WIDTH,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  sentence: { flex: 1 },
});
