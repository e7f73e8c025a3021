import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PeriodFilter } from '../../../components/game/PeriodFilter';
import { formatScore } from '../../../domain/formatting/formatScore';
import type { GameRecord } from '../../../domain/game/game';
import { getPoints } from '../../../domain/game/score';
import { analyzeGame, getScope } from '../../../domain/statistics/gameAnalysis';
import { listKeyPoints } from '../../../domain/statistics/keyPoints/keyPoints';
import { readGameTimestamp } from '../../../state/clock';
import { useEarlierFigures } from '../../../state/queries/useEarlierFigures';
import { useStores } from '../../../state/StoresContext';
import { Columns } from '../../../ui/layout/Columns';
import { useContentLayout } from '../../../ui/layout/layout';
import { FinishedGameActions } from '../FinishedGameActions';
import { positionCards, type PositionedCard } from './cardLayout';
import { GameFlowCard } from './GameFlowCard';
import { KeyPointsCard } from './KeyPointsCard';
import { LeadCard } from './LeadCard';
import { MetricCard } from './MetricCard';
import { LineScoreCard, PeriodsCard } from './periodCards';
import { PossessionCard } from './PossessionCard';
import { RunningClock } from './RunningClock';
import type { ScopeProps } from './ScopeProps';
import { listSummaryCards, type SummaryCard } from './summaryCards';

const StatsCard = memo(function StatsCard({
  card,
  ...props
}: ScopeProps & { card: SummaryCard }): ReactNode {
  switch (card) {
    case 'lineScore':
      return <LineScoreCard analysis={props.analysis} />;
    case 'periods':
      return <PeriodsCard analysis={props.analysis} />;
    case 'lead':
      return <LeadCard {...props} />;
    case 'possession':
      return <PossessionCard {...props} />;
    case 'gameFlow':
      return <GameFlowCard {...props} />;
    default:
      return <MetricCard group={card} {...props} />;
  }
});

interface StatsPaneProps {
  record: GameRecord;
  /** Null for the full game. */
  period: number | null;
  onChangePeriod(period: number | null): void;
}

/** Analyzes each record once. A running clock re-renders only the figures that it changes. */
export const StatsPane = memo(function StatsPane({
  record,
  period,
  onChangePeriod,
}: StatsPaneProps): ReactNode {
  const { game } = record;
  const stores = useStores();
  const analysis = useMemo(
    () => analyzeGame(record, readGameTimestamp(stores, record.game)),
    [stores, record],
  );
  const scope = getScope(analysis, period);
  const earlierFigures = useEarlierFigures(game);
  const keyPoints = useMemo(
    () => listKeyPoints(analysis, scope, earlierFigures),
    [analysis, scope, earlierFigures],
  );
  const { left, right } = positionCards(analysis, listSummaryCards(analysis, scope), {
    keyPointCount: keyPoints.length,
    hasTwoColumns: useContentLayout().isTablet,
  });
  // The cards below the window take longer to render than those in it, so they follow the first frame.
  const renderedHeight = useDeferredValue(Infinity, useSafeAreaFrame().height);

  function renderCards(cards: PositionedCard[]): ReactNode {
    return cards
      .filter(({ top }) => top < renderedHeight)
      .map(({ card }) => <StatsCard key={card} card={card} analysis={analysis} scope={scope} />);
  }

  return (
    <RunningClock analysis={analysis} scope={scope}>
      <PeriodFilter
        game={game}
        period={scope.period}
        onChange={onChangePeriod}
        details={analysis.periods.map((row) => formatScore(getPoints(game, row.period)))}
        testIDPrefix="summary.period"
      />
      <Columns
        left={
          <>
            {keyPoints.length > 0 && <KeyPointsCard teams={game.teams} keyPoints={keyPoints} />}
            {renderCards(left)}
          </>
        }
        right={right.length > 0 && renderCards(right)}
      />
      {/* Rendered with the last card, so that Delete never moves under a finger. */}
      {game.state === 'finished' && renderedHeight === Infinity && (
        <FinishedGameActions game={game} />
      )}
    </RunningClock>
  );
});
