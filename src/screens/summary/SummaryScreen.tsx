import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CollapsingHeaderList } from '../../components/CollapsingHeaderList';
import { DamagedGameScreen } from '../../components/game/DamagedGameScreen';
import { Screen, ScreenFooter } from '../../components/Screen';
import type { Game, GameRecord } from '../../domain/game/game';
import { getLastShownPeriod } from '../../domain/periods/periods';
import { hasPlayerEvents } from '../../domain/players/playerCounts';
import { useGameRecord } from '../../state/queries/useGameRecord';
import { SegmentedControl, type Option } from '../../ui/controls/SegmentedControl';
import { EmptyState } from '../../ui/layout/EmptyState';
import { useContentLayout } from '../../ui/layout/layout';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { BackToGameButton } from './BackToGameButton';
import { GameCheckCard } from './checks/GameCheckCard';
import { FinishedGameActions } from './FinishedGameActions';
import { SummaryHeader } from './header/SummaryHeader';
import { buildSummaryTopBar } from './header/summaryTopBar';
import { Notice } from './Notice';
import { PlayersPane } from './players/PlayersPane';
import { StatsPane } from './stats/StatsPane';
import { useTimelinePane } from './timeline/useTimelinePane';

type Pane = 'stats' | 'timeline' | 'players';

const PANE_OPTIONS: Option<Pane>[] = [
  { value: 'stats', label: 'Stats' },
  { value: 'timeline', label: 'Timeline' },
  { value: 'players', label: 'Players' },
];

/** Returns null, for the full game, unless `period` is one of several that the game has. */
function resolvePeriod(game: Game, period: number | null): number | null {
  const periodCount = getLastShownPeriod(game);
  return period !== null && period <= periodCount && periodCount > 1 ? period : null;
}

interface SummaryProps {
  record: GameRecord;
  initialPeriod: number | null;
}

function Summary({ record, initialPeriod }: SummaryProps): ReactNode {
  const { game } = record;
  const [selectedPane, setPane] = useState<Pane>('stats');
  const [selectedPeriod, setPeriod] = useState(initialPeriod);
  const hasPlayers = useMemo(() => hasPlayerEvents(record.events), [record]);
  // A correction can remove the last player or the selected period.
  const pane = selectedPane === 'players' && !hasPlayers ? 'stats' : selectedPane;
  const period = resolvePeriod(game, selectedPeriod);
  const timeline = useTimelinePane(record, pane === 'timeline');
  const isFinished = game.state === 'finished';
  const { isShort } = useContentLayout();

  const panes = (
    <>
      <View style={styles.paneRow}>
        <View style={styles.paneControl}>
          <SegmentedControl
            label="View"
            options={PANE_OPTIONS.filter(({ value }) => hasPlayers || value !== 'players')}
            value={pane}
            onChange={setPane}
            testIDPrefix="summary.pane"
          />
        </View>
        {!isFinished && isShort && <BackToGameButton style={styles.inlineButton} />}
      </View>
      {pane === 'stats' && (
        <>
          {game.isIncomplete && (
            <Notice
              text="This game isn’t a result, so it counts in no record, table or average. Reopen it and tap End Game to make it one."
              testID="summary.incomplete"
            />
          )}
          <GameCheckCard record={record} />
          <StatsPane record={record} period={period} onChangePeriod={setPeriod} />
        </>
      )}
      {pane === 'players' && <PlayersPane record={record} />}
    </>
  );

  return (
    <>
      <CollapsingHeaderList
        {...timeline.listContent}
        topBar={buildSummaryTopBar(record, period)}
        header={<SummaryHeader record={record} />}
        testID={`summary.${pane}`}
      >
        {game.enteredResult ? (
          <>
            <EmptyState
              icon={ClipboardPen}
              title="Result only"
              message="This game wasn’t tracked. It counts in records and tables, but has no statistics."
            />
            <FinishedGameActions game={game} />
          </>
        ) : (
          panes
        )}
        {timeline.controls}
      </CollapsingHeaderList>
      {!isFinished && !isShort && (
        <ScreenFooter>
          <BackToGameButton />
        </ScreenFooter>
      )}
    </>
  );
}

interface SummaryScreenProps {
  gameId: string;
  /** The period that has just ended, or null for the full game. */
  initialPeriod: number | null;
}

export function SummaryScreen({ gameId, initialPeriod }: SummaryScreenProps): ReactNode {
  const record = useGameRecord(gameId);
  return record ? (
    <Screen hasDarkHeader isWide={!record.game.enteredResult} testID="summary">
      <Summary record={record} initialPeriod={initialPeriod} />
    </Screen>
  ) : (
    <DamagedGameScreen gameId={gameId} />
  );
}

const styles = StyleSheet.create({
  paneRow: { flexDirection: 'row', gap: SPACING.sm },
  paneControl: { flex: 1 },
  inlineButton: { minHeight: MIN_TARGET_SIZE },
});
