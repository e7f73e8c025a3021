import { memo, useMemo, type ReactNode } from 'react';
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
import { GameFlowCard } from './GameFlowCard';
import { KeyPointsCard } from './KeyPointsCard';
import { LeadCard } from './LeadCard';
import { MetricCard } from './MetricCard';
import { LineScoreCard, PeriodsCard } from './periodCards';
import { PossessionCard } from './PossessionCard';
import type { ScopeProps } from './ScopeProps';
import { listSummaryCards, splitIntoColumns, type SummaryCard } from './summaryCards';

function renderCard(card: SummaryCard, props: ScopeProps): ReactNode {
  switch (card) {
    case 'lineScore':
      return <LineScoreCard key={card} analysis={props.analysis} />;
    case 'periods':
      return <PeriodsCard key={card} analysis={props.analysis} />;
    case 'lead':
      return <LeadCard key={card} {...props} />;
    case 'possession':
      return <PossessionCard key={card} {...props} />;
    case 'gameFlow':
      return <GameFlowCard key={card} {...props} />;
    default:
      return <MetricCard key={card} group={card} {...props} />;
  }
}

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
  const keyPoints = listKeyPoints(analysis, scope, useEarlierFigures(game.id));
  const cards = listSummaryCards(analysis, scope);
  const { left, right } = useContentLayout().isTablet
    ? splitIntoColumns(analysis, cards, keyPoints.length)
    : { left: cards, right: [] };

  return (
    <>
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
            {left.map((card) => renderCard(card, { analysis, scope }))}
          </>
        }
        right={right.length > 0 && right.map((card) => renderCard(card, { analysis, scope }))}
      />
    </>
  );
});
