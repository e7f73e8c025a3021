import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '../../../components/team/Crest';
import { TeamName } from '../../../components/team/TeamName';
import type { ScoreHeading } from '../../../domain/formatting/scoreHeading';
import { getOpponent, type BySide, type Side } from '../../../domain/game/sides';
import type { TeamIdentity } from '../../../domain/teams/team';
import { FittedText } from '../../../ui/text/FittedText';
import { TYPOGRAPHY } from '../../../ui/theme/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { estimateScorePairWidth, ScorePair } from './ScorePair';

const CREST_SIZE = 50;
const SCORE_ROW_HEIGHT = 62;
const STATUS_WIDTH = 72;
/** Enough for "Wolverhampton" at the smallest font size. */
const MIN_NAME_WIDTH = 100;

interface ScoreBannerProps {
  teams: BySide<TeamIdentity>;
  heading: ScoreHeading;
  width: number;
  /** Multiplies every size. */
  scale: number;
  hasStatusPill?: boolean;
  testIDPrefix: string;
}

/** The score between the crests, above the status between the names. It is drawn on a gradient. */
export function ScoreBanner({
  teams,
  heading,
  width,
  scale,
  hasStatusPill = false,
  testIDPrefix,
}: ScoreBannerProps): ReactNode {
  const crestSize = CREST_SIZE * scale;
  const textScale = Math.max(1, scale * 0.85);
  const scoreSize = TYPOGRAPHY.score.fontSize * scale;
  const scoreMargin = SPACING.sm * scale;
  const statusWidth = STATUS_WIDTH * textScale;
  const pillPadding = hasStatusPill ? SPACING.md : 0;
  // Each crest is centered above its name, so a wide score narrows the names before it shrinks.
  const nameWidth = Math.min(
    (width - statusWidth) / 2 - pillPadding - SPACING.xs,
    Math.max(
      MIN_NAME_WIDTH * textScale,
      width - estimateScorePairWidth(heading.parts, scoreSize) - 3 * scoreMargin - crestSize,
    ),
  );
  const crestInset = (nameWidth - crestSize) / 2;
  const textProps = {
    maxLines: 2,
    align: 'center',
    color: FIXED_COLORS.onHeader,
  } as const;
  const statusProps = {
    ...textProps,
    variant: 'footnoteStrong',
    size: TYPOGRAPHY.footnoteStrong.fontSize * textScale,
  } as const;

  function renderName(side: Side): ReactNode {
    return (
      <TeamName
        {...textProps}
        name={teams[side].name}
        opponentName={teams[getOpponent(side)].name}
        variant="headingSmall"
        size={TYPOGRAPHY.headingSmall.fontSize * textScale}
        width={nameWidth}
        style={{ width: nameWidth }}
        testID={`${testIDPrefix}.teamName.${side}`}
      />
    );
  }

  return (
    <View style={[styles.banner, { width }]}>
      <View
        accessible
        role="heading"
        aria-label={heading.scoreline}
        style={[
          styles.scoreRow,
          { height: SCORE_ROW_HEIGHT * scale, paddingHorizontal: crestInset },
        ]}
      >
        <Crest identity={teams[1]} size={crestSize} isOnHeader />
        <ScorePair
          parts={heading.parts}
          maxSize={scoreSize}
          maxWidth={width - 2 * (crestInset + crestSize + scoreMargin)}
          testIDPrefix={`${testIDPrefix}.score`}
        />
        <Crest identity={teams[2]} size={crestSize} isOnHeader />
      </View>
      <View style={styles.nameRow}>
        {renderName(1)}
        <View
          style={[styles.status, hasStatusPill && styles.pill, { paddingHorizontal: pillPadding }]}
        >
          <FittedText
            {...statusProps}
            text={heading.status}
            maxLines={hasStatusPill ? 2 : 1}
            width={statusWidth}
            testID={`${testIDPrefix}.status`}
          />
        </View>
        {renderName(2)}
      </View>
      {heading.shootout !== null && (
        <FittedText
          {...statusProps}
          text={`(${heading.shootout})`}
          width={width}
          testID={`${testIDPrefix}.shootout`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: 3 },
  pill: {
    marginVertical: SPACING.xs,
    paddingVertical: 5,
    borderRadius: RADIUS.lg,
    backgroundColor: FIXED_COLORS.headerControl,
  },
  banner: { alignSelf: 'center' },
  scoreRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
