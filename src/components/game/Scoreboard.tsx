import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatScoreline,
  formatSideScore,
  getGameScoreParts,
  type ScoreParts,
} from '../../domain/formatting/formatScore';
import type { GameFacts } from '../../domain/game/game';
import { getOpponent, SIDES, type BySide, type Side } from '../../domain/game/sides';
import type { TeamIdentity } from '../../domain/teams/team';
import { WORD_LINE_HEIGHT } from '../../ui/theme/Text';
import { FIXED_COLORS, MIN_FONT_SIZE, SPACING } from '../../ui/theme/tokens';
import { TeamName } from '../team/TeamName';
import { ScoreNumber } from './ScoreNumber';

/** A longer name is set smaller and can take two lines. */
const MAX_SHORT_NAME_LENGTH = 7;
/** The length of "12.18 (90)". A longer score is set smaller. */
const USUAL_BREAKDOWN_LENGTH = 10;

interface ScoreboardStyle {
  /** The row's height, and the font size of a one-digit score. Longer scores are smaller. */
  scoreSize: number;
  nameSize: number;
  testIDPrefix: string;
}

interface ScoreRowProps extends ScoreboardStyle {
  teams: BySide<TeamIdentity>;
  parts: BySide<ScoreParts>;
  /** What a screen reader says. */
  label: string;
  leftSide: Side;
  /** True when a score pulses as it increases. */
  hasPulse: boolean;
}

function renderScore(
  { parts, hasPulse, testIDPrefix }: ScoreRowProps,
  side: Side,
  size: number,
): ReactNode {
  return (
    <ScoreNumber
      key={side}
      {...parts[side]}
      size={size}
      hasPulse={hasPulse}
      testID={`${testIDPrefix}.score.${side}`}
    />
  );
}

function renderName(
  { teams, leftSide, testIDPrefix }: ScoreRowProps,
  side: Side,
  size: number,
  maxLines: number,
): ReactNode {
  return (
    <TeamName
      name={teams[side].name}
      opponentName={teams[getOpponent(side)].name}
      variant="heading"
      size={Math.max(MIN_FONT_SIZE, Math.floor(size))}
      maxLines={maxLines}
      color={FIXED_COLORS.onHeader}
      align={side === leftSide ? 'left' : 'right'}
      maxFontSizeMultiplier={1}
      testID={`${testIDPrefix}.teamName.${side}`}
    />
  );
}

/** Two plain numbers between the names. */
function InlineScores(props: ScoreRowProps): ReactNode {
  const { teams, parts, scoreSize, leftSide } = props;
  const rightSide = getOpponent(leftSide);
  const digitCount = `${parts[1].total}${parts[2].total}`.length;
  const size = Math.round(scoreSize * Math.min(1, 10 / (digitCount + 7)));
  const hasLongName = SIDES.some((side) => teams[side].name.length > MAX_SHORT_NAME_LENGTH);
  const maxLines = hasLongName ? 2 : 1;
  const nameSize = Math.min(
    props.nameSize * (hasLongName ? 0.8 : 1),
    scoreSize / maxLines / WORD_LINE_HEIGHT,
  );
  const dashStyle = { width: size * 0.19, height: Math.round(size * 0.06), marginTop: size * 0.1 };
  return (
    <>
      <View style={styles.cell}>{renderName(props, leftSide, nameSize, maxLines)}</View>
      <View style={[styles.row, { gap: Math.round(size * 0.13) }]}>
        {renderScore(props, leftSide, size)}
        <View style={[styles.dash, dashStyle]} />
        {renderScore(props, rightSide, size)}
      </View>
      <View style={styles.cell}>{renderName(props, rightSide, nameSize, maxLines)}</View>
    </>
  );
}

/** Scores such as "12.18 (90)" leave no width for names, so each name is above its score. */
function StackedScores(props: ScoreRowProps): ReactNode {
  const { parts, scoreSize, nameSize, leftSide } = props;
  const length = Math.max(...SIDES.map((side) => formatSideScore(parts[side]).length));
  const size = Math.floor(scoreSize * 0.62 * Math.min(1, USUAL_BREAKDOWN_LENGTH / length));
  return [leftSide, getOpponent(leftSide)].map((side) => (
    <View key={side} style={side === leftSide ? styles.leftColumn : styles.rightColumn}>
      {renderName(props, side, Math.min(nameSize * 0.8, scoreSize * 0.31), 1)}
      {renderScore(props, side, size)}
    </View>
  ));
}

/** Both names and any two scores, in white for the header gradient. */
export function ScoreRow(props: ScoreRowProps): ReactNode {
  const { parts, label, scoreSize } = props;
  return (
    <View accessible role="heading" aria-label={label} style={[styles.row, { height: scoreSize }]}>
      {parts[1].breakdown === null ? <InlineScores {...props} /> : <StackedScores {...props} />}
    </View>
  );
}

/** Both names and the score that decides `game`, in its scoring system's format. */
export function Scoreboard({ game, ...style }: ScoreboardStyle & { game: GameFacts }): ReactNode {
  return (
    <ScoreRow
      {...style}
      teams={game.teams}
      parts={getGameScoreParts(game)}
      label={formatScoreline(game)}
      leftSide={1}
      hasPulse={false}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
  leftColumn: { flex: 1, alignItems: 'flex-start' },
  rightColumn: { flex: 1, alignItems: 'flex-end' },
  dash: { backgroundColor: FIXED_COLORS.headerSeparator },
});
