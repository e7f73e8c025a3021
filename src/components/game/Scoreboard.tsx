import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { GameFacts } from '../../domain/game/game';
import { getScore } from '../../domain/game/score';
import type { BySide, Side } from '../../domain/game/sides';
import type { TeamIdentity } from '../../domain/teams/team';
import { useIsFocused } from '../../state/FocusContext';
import { createTiming, useIsMotionReduced } from '../../ui/theme/motion';
import { Text, WORD_LINE_HEIGHT } from '../../ui/theme/Text';
import { FIXED_COLORS } from '../../ui/theme/tokens';

const PULSE_SCALE = 1.25;
const PULSE_PHASE_MS = 120;

/** Longer names are set smaller, so that more of each one shows. */
function getNameScale(teams: BySide<TeamIdentity>): number {
  const longestLength = Math.max(teams[1].name.length, teams[2].name.length);
  if (longestLength > 18) {
    return 0.72;
  }
  return longestLength > 9 ? 0.8 : 1;
}

interface ScoreNumberProps {
  goals: number;
  size: number;
  testID: string;
}

/** Pulses when `goals` increases on the focused screen. */
function ScoreNumber({ goals, size, testID }: ScoreNumberProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const previousGoals = useRef(goals);
  const isMotionReduced = useIsMotionReduced();
  const canPulse = useIsFocused() && !isMotionReduced;

  useEffect(() => {
    if (goals > previousGoals.current && canPulse) {
      Animated.sequence([
        createTiming(scale, PULSE_SCALE, PULSE_PHASE_MS),
        createTiming(scale, 1, PULSE_PHASE_MS),
      ]).start();
    }
    previousGoals.current = goals;
  }, [goals, canPulse, scale]);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Text
        variant="score"
        size={size}
        color={FIXED_COLORS.onHeader}
        maxFontSizeMultiplier={1}
        style={{ marginVertical: -0.1 * size }}
        testID={testID}
      >
        {goals}
      </Text>
    </Animated.View>
  );
}

interface ScoreboardProps {
  game: GameFacts;
  /** The row's height, and the font size of a one-digit score. Longer scores are smaller. */
  scoreSize: number;
  nameSize: number;
  testIDPrefix: string;
}

/** Both names and the score, in white for the header gradient. */
export function Scoreboard({
  game,
  scoreSize,
  nameSize,
  testIDPrefix,
}: ScoreboardProps): ReactNode {
  const { teams } = game;
  const score = getScore(game);
  const digitCount = `${score[1]}${score[2]}`.length;
  const digitSize = Math.round(scoreSize * Math.min(1, 7 / (digitCount + 5)));
  const fittedNameSize = Math.round(nameSize * getNameScale(teams));

  function renderName(side: Side): ReactNode {
    return (
      <Text
        variant="heading"
        size={fittedNameSize}
        color={FIXED_COLORS.onHeader}
        align={side === 1 ? 'left' : 'right'}
        numberOfLines={Math.floor(scoreSize / (fittedNameSize * WORD_LINE_HEIGHT))}
        maxFontSizeMultiplier={1.15}
        style={styles.name}
        testID={`${testIDPrefix}.teamName.${side}`}
      >
        {teams[side].name}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="heading"
      aria-label={formatScoreline(game)}
      style={[styles.row, { height: scoreSize, gap: Math.round(digitSize * 0.17) }]}
    >
      {renderName(1)}
      <ScoreNumber goals={score[1]} size={digitSize} testID={`${testIDPrefix}.score.1`} />
      <View
        style={[
          styles.dash,
          {
            width: Math.round(digitSize * 0.19),
            height: Math.round(digitSize * 0.06),
            marginTop: digitSize * 0.1,
          },
        ]}
      />
      <ScoreNumber goals={score[2]} size={digitSize} testID={`${testIDPrefix}.score.2`} />
      {renderName(2)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  dash: { backgroundColor: FIXED_COLORS.headerSeparator },
});
