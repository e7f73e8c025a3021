import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '../../components/team/Crest';
import { TeamName } from '../../components/team/TeamName';
import { joinDetails } from '../../domain/formatting/format';
import { formatCompactResult } from '../../domain/formatting/formatResult';
import type { GameListing } from '../../domain/game/game';
import { getWinner } from '../../domain/game/score';
import { getOpponent, type Side } from '../../domain/game/sides';
import { FittedText } from '../../ui/text/FittedText';
import { Text } from '../../ui/theme/Text';

const GAP = 6;
const SIZES = {
  regular: { scoreWidth: 64, crestSize: 22, nameVariant: 'labelSmall', scoreVariant: 'countSmall' },
  large: { scoreWidth: 82, crestSize: 28, nameVariant: 'label', scoreVariant: 'countMedium' },
} as const;

interface ResultLineProps {
  listing: GameListing;
  width: number;
  isLarge?: boolean;
}

/** Both teams around their score, in a row `width` wide. */
export function ResultLine({ listing, width, isLarge = false }: ResultLineProps): ReactNode {
  const { scoreWidth, crestSize, nameVariant, scoreVariant } = isLarge
    ? SIZES.large
    : SIZES.regular;
  const { teams } = listing;
  const { totals, notes } = formatCompactResult(listing);
  const winner = getWinner(listing);
  const nameWidth = (width - scoreWidth) / 2 - crestSize - GAP;

  function renderTeam(side: Side): ReactNode {
    return (
      <View style={[styles.team, side === 1 && styles.firstTeam]}>
        <Crest identity={teams[side]} size={crestSize} />
        <TeamName
          name={teams[side].name}
          opponentName={teams[getOpponent(side)].name}
          variant={nameVariant}
          width={nameWidth}
          maxLines={isLarge ? 2 : 3}
          align={side === 1 ? 'right' : 'left'}
          isMuted={winner === getOpponent(side)}
        />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        {renderTeam(1)}
        <View style={[styles.score, { width: scoreWidth }]}>
          <FittedText text={totals} variant={scoreVariant} width={scoreWidth - 2 * GAP} />
        </View>
        {renderTeam(2)}
      </View>
      {notes.length > 0 && (
        <Text variant="footnote" isMuted align="center">
          {joinDetails(...notes)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP },
  firstTeam: { flexDirection: 'row-reverse' },
  score: { alignItems: 'center' },
});
