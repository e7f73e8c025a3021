import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { CollapsingTopBarProps } from '../../components/CollapsingTopBar';
import { Scoreboard } from '../../components/game/Scoreboard';
import { HeaderBadge } from '../../components/HeaderBadge';
import { joinDetails } from '../../domain/formatting/format';
import { formatDateTime } from '../../domain/formatting/formatDate';
import { formatScore } from '../../domain/formatting/formatScore';
import type { Game, GameRecord } from '../../domain/game/game';
import { getProgressLabel } from '../../domain/game/gameStatus';
import { getScore } from '../../domain/game/score';
import { useNavigation } from '../../navigation/NavigationContext';
import { readGameTimestamp } from '../../state/clock';
import { useDateStyle, useStores } from '../../state/StoresContext';
import { IconButton } from '../../ui/controls/IconButton';
import { Text } from '../../ui/theme/Text';
import { FIXED_COLORS, MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { ShareSheet } from './share/ShareSheet';

const MIN_HEIGHT_FOR_LARGE_SCORE = 600;

function SummaryActions({ record }: { record: GameRecord }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const { game } = record;
  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit Game"
        onPress={() => navigation.pushRoute({ name: 'editGame', gameId: game.id })}
        testID="summary.edit"
      />
      <IconButton
        icon={Share}
        label="Share"
        onPress={() =>
          navigation.openSheet(
            <ShareSheet record={record} timestamp={readGameTimestamp(stores, game)} />,
          )
        }
        testID="summary.share"
      />
    </>
  );
}

export function buildSummaryTopBar(record: GameRecord): CollapsingTopBarProps {
  const { game } = record;
  return {
    gradient: { leftColor: game.teams[1].color, rightColor: game.teams[2].color },
    actions: <SummaryActions record={record} />,
    expandedTitle: (
      <View style={styles.title}>
        <HeaderBadge label={getProgressLabel(game)} testID="summary.status" />
      </View>
    ),
    collapsedTitle: (
      <Text
        variant="count"
        size={30}
        color={FIXED_COLORS.onHeader}
        align="center"
        style={styles.title}
      >
        {formatScore(getScore(game))}
      </Text>
    ),
    backTestID: 'summary.back',
  };
}

export function SummaryHeader({ game }: { game: Game }): ReactNode {
  const isLarge = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_LARGE_SCORE;
  return (
    <>
      <Scoreboard
        game={game}
        scoreSize={isLarge ? 68 : 46}
        nameSize={isLarge ? 20 : 18}
        testIDPrefix="summary"
      />
      <Text
        variant="caption"
        color={FIXED_COLORS.onHeaderMuted}
        align="center"
        style={styles.caption}
      >
        {joinDetails(game.sport, formatDateTime(game.playedAt, useDateStyle()))}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // The bar has one button on the left and two on the right. The margin centers the title.
  title: { marginLeft: MIN_TARGET_SIZE },
  caption: { marginTop: SPACING.xs },
});
