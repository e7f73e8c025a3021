import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CollapsingHeaderList } from '../../components/CollapsingHeaderList';
import { DamagedGameScreen } from '../../components/game/DamagedGameScreen';
import { Screen, ScreenFooter } from '../../components/Screen';
import type { GameRecord } from '../../domain/game/game';
import { getPeriodName } from '../../domain/game/periods';
import { buildTimeline, type TimelineEntry, type TimelineFilter } from '../../domain/game/timeline';
import { useGameRecord } from '../../state/queries/useGameRecord';
import { SegmentedControl, type Option } from '../../ui/controls/SegmentedControl';
import type { ListSection } from '../../ui/layout/CardList';
import { useContentLayout } from '../../ui/layout/layout';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { BackToGameButton } from './BackToGameButton';
import { StatsPane } from './stats/StatsPane';
import { buildSummaryTopBar, SummaryHeader } from './summaryHeader';
import { TimelineControls } from './timeline/TimelineControls';
import { TimelineRow } from './timeline/TimelineRow';

type Pane = 'stats' | 'timeline';

const PANE_OPTIONS: Option<Pane>[] = [
  { value: 'stats', label: 'Stats' },
  { value: 'timeline', label: 'Timeline' },
];

function listTimelineSections(
  record: GameRecord,
  filter: TimelineFilter,
): ListSection<TimelineEntry>[] {
  return buildTimeline(record, filter).map(({ period, entries }) => ({
    key: String(period),
    title: getPeriodName(record.game, period),
    data: entries,
  }));
}

interface SummaryProps {
  record: GameRecord;
  initialPeriod: number | null;
}

function Summary({ record, initialPeriod }: SummaryProps): ReactNode {
  const [pane, setPane] = useState<Pane>('stats');
  const [period, setPeriod] = useState(initialPeriod);
  const [filter, setFilter] = useState<TimelineFilter>('shots');
  const sections = useMemo(
    () => (pane === 'timeline' ? listTimelineSections(record, filter) : []),
    [pane, record, filter],
  );
  const { game } = record;
  const isFinished = game.state === 'finished';
  const { isShort } = useContentLayout();

  return (
    <Screen hasDarkHeader testID="summary">
      <CollapsingHeaderList
        topBar={buildSummaryTopBar(record)}
        header={<SummaryHeader game={game} />}
        sections={sections}
        getItemKey={(entry) => `${entry.kind}.${entry.sequence}`}
        renderItem={(entry) => <TimelineRow game={game} entry={entry} />}
        testID={`summary.${pane}`}
      >
        <View style={styles.paneRow}>
          <View style={styles.paneControl}>
            <SegmentedControl
              label="View"
              options={PANE_OPTIONS}
              value={pane}
              onChange={setPane}
              testIDPrefix="summary.pane"
            />
          </View>
          {!isFinished && isShort && <BackToGameButton style={styles.inlineButton} />}
        </View>
        {pane === 'stats' && (
          <StatsPane record={record} period={period} onChangePeriod={setPeriod} />
        )}
        {pane === 'timeline' && (
          <TimelineControls
            filter={filter}
            onChangeFilter={setFilter}
            isEmpty={sections.length === 0}
          />
        )}
      </CollapsingHeaderList>
      {!isFinished && !isShort && (
        <ScreenFooter>
          <BackToGameButton />
        </ScreenFooter>
      )}
    </Screen>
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
    <Summary record={record} initialPeriod={initialPeriod} />
  ) : (
    <DamagedGameScreen gameId={gameId} />
  );
}

const styles = StyleSheet.create({
  paneRow: { flexDirection: 'row', gap: SPACING.sm },
  paneControl: { flex: 1 },
  inlineButton: { minHeight: MIN_TARGET_SIZE },
});
