import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '../../../components/team/Crest';
import { TeamName } from '../../../components/team/TeamName';
import type { ScoreHeading } from '../../../domain/formatting/scoreHeading';
import { getOpponent, type BySide, type Side } from '../../../domain/game/sides';
import type { TeamIdentity } from '../../../domain/teams/team';
import { FittedText } from '../../../ui/text/FittedText';
import { TYPOGRAPHY } from '../../../ui/theme/Text';
import { FIXED_COLORS, SPACING } from '../../../ui/theme/tokens';
import { ScorePair } from './ScorePair';

const CREST_SIZE = 50;
const SCORE_ROW_HEIGHT = 62;
const STATUS_WIDTH = 72;

interface ScoreBannerProps {
  teams: BySide<TeamIdentity>;
  heading: ScoreHeading;
  width: number;
  /** Multiplies every size. */
  scale: number;
  testIDPrefix: string;
}

/** The score between the crests, above the status between the names. It is drawn on a gradient. */
export function ScoreBanner({
  teams,
  heading,
  width,
  scale,
  testIDPrefix,
}: ScoreBannerProps): ReactNode {
  const crestSize = CREST_SIZE * scale;
  const textScale = Math.max(1, scale * 0.9);
  const statusWidth = STATUS_WIDTH * textScale;
  const nameWidth = (width - statusWidth) / 2 - SPACING.xs;
  const crestInset = (nameWidth - crestSize) / 2;
  const textProps = {
    maxLines: 2,
    align: 'center',
    color: FIXED_COLORS.onHeader,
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

  function renderStatus(text: string, testID: string): ReactNode {
    return (
      <FittedText
        {...textProps}
        text={text}
        variant="footnoteStrong"
        size={TYPOGRAPHY.footnoteStrong.fontSize * textScale}
        width={statusWidth}
        testID={`${testIDPrefix}.${testID}`}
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
          maxSize={TYPOGRAPHY.score.fontSize * scale}
          maxWidth={width - 2 * (crestInset + crestSize + SPACING.xs * scale)}
          testIDPrefix={`${testIDPrefix}.score`}
        />
        <Crest identity={teams[2]} size={crestSize} isOnHeader />
      </View>
      <View style={styles.nameRow}>
        {renderName(1)}
        <View style={{ width: statusWidth, paddingTop: 3 * textScale }}>
          {renderStatus(heading.status, 'status')}
          {heading.shootout !== null && renderStatus(`(${heading.shootout})`, 'shootout')}
        </View>
        {renderName(2)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'center' },
  scoreRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
