import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CollapsingTopBarProps } from '../../../components/CollapsingTopBar';
import { Crest } from '../../../components/team/Crest';
import { formatDateTime } from '../../../domain/formatting/formatDate';
import { formatScoreline } from '../../../domain/formatting/formatScore';
import type { Game, GameRecord } from '../../../domain/game/game';
import { getScore } from '../../../domain/game/score';
import { mapSides } from '../../../domain/game/sides';
import { useNavigation } from '../../../navigation/NavigationContext';
import { readGameTimestamp } from '../../../state/clock';
import { useDateStyle, useStores } from '../../../state/StoresContext';
import { IconButton } from '../../../ui/controls/IconButton';
import { useContentLayout } from '../../../ui/layout/layout';
import { FittedText } from '../../../ui/text/FittedText';
import { TYPOGRAPHY } from '../../../ui/theme/Text';
import { FIXED_COLORS, MIN_TARGET_SIZE, SPACING } from '../../../ui/theme/tokens';
import { GameShareSheet } from '../share/GameShareSheet';
import { ScorePair } from './ScorePair';

const CREST_SIZE = 24;
/** Enough for "Sat 16 Mar 2027, 12:05 pm". */
const MIN_TITLE_WIDTH = 160;

/** The bar has one button on the left and two on the right. A margin centers a title that fits. */
function useTitleLayout(): { width: number; marginLeft: number } {
  const availableWidth = useContentLayout().width + 2 * SPACING.xs - 3 * MIN_TARGET_SIZE;
  const marginLeft = Math.max(0, Math.min(MIN_TARGET_SIZE, availableWidth - MIN_TITLE_WIDTH));
  return { width: availableWidth - marginLeft, marginLeft };
}

function ExpandedTitle({ game }: { game: Game }): ReactNode {
  const layout = useTitleLayout();
  const title = game.competition ?? game.sport;
  const textProps = {
    variant: 'caption',
    width: layout.width,
    color: FIXED_COLORS.onHeaderMuted,
    align: 'center',
  } as const;
  return (
    <View style={layout}>
      {title !== null && <FittedText {...textProps} text={title} testID="summary.title" />}
      <FittedText
        {...textProps}
        text={formatDateTime(game.playedAt, useDateStyle())}
        testID="summary.date"
      />
    </View>
  );
}

/** Shows totals, because "12.18 (90)" does not fit between the buttons. */
function CollapsedTitle({ game }: { game: Game }): ReactNode {
  const layout = useTitleLayout();
  const score = getScore(game);
  return (
    <View accessible aria-label={formatScoreline(game)} style={[styles.collapsedTitle, layout]}>
      <Crest identity={game.teams[1]} size={CREST_SIZE} isOnHeader />
      <ScorePair
        parts={mapSides((side) => ({ total: score[side], breakdown: null }))}
        maxSize={TYPOGRAPHY.countMedium.fontSize}
        maxWidth={layout.width - 2 * (CREST_SIZE + SPACING.md)}
        testIDPrefix="summary.collapsedScore"
      />
      <Crest identity={game.teams[2]} size={CREST_SIZE} isOnHeader />
    </View>
  );
}

interface SummaryActionsProps {
  record: GameRecord;
  /** The period selected in Summary, which Share offers. */
  period: number | null;
}

function SummaryActions({ record, period }: SummaryActionsProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const { game } = record;
  return (
    <>
      <IconButton
        icon={Pencil}
        label={game.enteredResult ? 'Edit result' : 'Edit Game'}
        onPress={() =>
          navigation.pushRoute({
            name: game.enteredResult ? 'result' : 'editGame',
            gameId: game.id,
          })
        }
        testID="summary.edit"
      />
      <IconButton
        icon={Share}
        label="Share"
        onPress={() =>
          navigation.openSheet(
            <GameShareSheet
              record={record}
              timestamp={readGameTimestamp(stores, game)}
              offeredPeriod={period}
            />,
          )
        }
        testID="summary.share"
      />
    </>
  );
}

export function buildSummaryTopBar(
  record: GameRecord,
  period: number | null,
): CollapsingTopBarProps {
  const { game } = record;
  return {
    gradient: { leftColor: game.teams[1].color, rightColor: game.teams[2].color },
    actions: <SummaryActions record={record} period={period} />,
    expandedTitle: <ExpandedTitle game={game} />,
    collapsedTitle: <CollapsedTitle game={game} />,
    backTestID: 'summary.back',
  };
}

const styles = StyleSheet.create({
  collapsedTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
