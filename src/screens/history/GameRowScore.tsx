import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '../../components/team/Crest';
import { TeamName } from '../../components/team/TeamName';
import { formatSideScore, getGameScoreParts } from '../../domain/formatting/formatScore';
import type { GameListing } from '../../domain/game/game';
import { hasBeenPlayed } from '../../domain/game/lifecycle';
import { getPoints, getWinner, isResult } from '../../domain/game/score';
import { getOpponent, mapSides, SIDES } from '../../domain/game/sides';
import { isPlayedInSets } from '../../domain/sports/scoringSystems';
import { useCardContentWidth } from '../../ui/layout/Card';
import { estimateTextWidth } from '../../ui/text/textWidth';
import { Text, TYPOGRAPHY, useFontScale } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

const CREST_SIZE = 24;
const SET_COLUMN_WIDTH = 24;
const MAX_SCORE_FONT_SCALE = 1.3;

/** A line for each team: its crest, its name, its points in each set if any, and its score. */
export function GameRowScore({ listing }: { listing: GameListing }): ReactNode {
  const { teams } = listing;
  const fontScale = useFontScale(MAX_SCORE_FONT_SCALE);
  const parts = getGameScoreParts(listing);
  const hasScore = isResult(listing) || hasBeenPlayed(listing);
  const scoreTexts = mapSides((side) => (hasScore ? formatSideScore(parts[side]) : '–'));
  const setPoints = isPlayedInSets(listing)
    ? listing.periodCounts.map((_, index) => getPoints(listing, index + 1))
    : [];
  const winner = isResult(listing) ? getWinner(listing) : null;
  const scoreWidth =
    fontScale *
    Math.max(...SIDES.map((side) => estimateTextWidth(scoreTexts[side], TYPOGRAPHY.countSmall)));
  const setColumnWidth = fontScale * SET_COLUMN_WIDTH;
  const nameWidth =
    useCardContentWidth() -
    CREST_SIZE -
    setPoints.length * setColumnWidth -
    scoreWidth -
    3 * SPACING.sm;

  return SIDES.map((side) => {
    const hasLost = winner === getOpponent(side);
    return (
      <View key={side} style={styles.line}>
        <Crest identity={teams[side]} size={CREST_SIZE} />
        <TeamName
          name={teams[side].name}
          opponentName={teams[getOpponent(side)].name}
          width={nameWidth}
          variant="label"
          maxLines={2}
          minSize={TYPOGRAPHY.caption.fontSize}
          isMuted={hasLost}
        />
        <View style={styles.sets}>
          {setPoints.map((points, index) => (
            <Text
              key={index}
              variant="valueSmall"
              maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE}
              isMuted
              style={{ minWidth: setColumnWidth }}
            >
              {points[side]}
            </Text>
          ))}
        </View>
        <Text
          variant="countSmall"
          maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE}
          isMuted={hasLost || !isResult(listing)}
        >
          {scoreTexts[side]}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sets: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
