import { useDeferredValue, type ReactNode } from 'react';
import { PeriodFilter } from '../../../components/game/PeriodFilter';
import { useClockTick } from '../../../components/game/useClockTick';
import { formatPeriodScore } from '../../../domain/formatting/formatScore';
import type { GameRecord } from '../../../domain/game/game';
import { calculatePossessionByInterval } from '../../../domain/statistics/gameFlow';
import {
  calculateStatistics,
  calculateStatisticsByPeriod,
} from '../../../domain/statistics/statistics';
import { readGameTimestamp } from '../../../state/clock';
import { useStores } from '../../../state/StoresContext';
import { FinishedGameActions } from '../FinishedGameActions';
import { GameFlowCard } from './GameFlowCard';
import { MetricCard } from './MetricCard';
import { PeriodTable } from './PeriodTable';
import { PossessionCard } from './PossessionCard';
import { listSummaryCards, type SummaryCard } from './summaryCards';

/** The cards below the fold render right after the first frame. */
const FIRST_FRAME_CARD_COUNT = 2;

const GROUP_TITLES = { shooting: 'Shooting', passing: 'Passing', control: 'Control' };

interface StatsPaneProps {
  record: GameRecord;
  /** Null for the full game. */
  period: number | null;
  onChangePeriod(period: number | null): void;
}

export function StatsPane({ record, period, onChangePeriod }: StatsPaneProps): ReactNode {
  const { game } = record;
  const isFirstFrame = useDeferredValue(false, true);
  const timestamp = readGameTimestamp(useStores(), game);
  const statistics = calculateStatistics(record, period, timestamp);
  const periods = calculateStatisticsByPeriod(record, timestamp);
  const periodScores = periods.map((row) => formatPeriodScore(game, row.period));
  const isSelected = (row: { period: number }): boolean => period === null || row.period === period;
  useClockTick(
    game.openSegment && isSelected(game.openSegment)
      ? statistics[game.openSegment.side].possessionMs
      : null,
  );

  function renderCard(card: SummaryCard): ReactNode {
    switch (card) {
      case 'possession':
        return <PossessionCard key={card} teams={game.teams} totals={statistics} />;
      case 'periods':
        return <PeriodTable key={card} game={game} periods={periods} />;
      case 'gameFlow':
        return (
          <GameFlowCard
            key={card}
            game={game}
            flows={calculatePossessionByInterval(record, timestamp).filter(isSelected)}
          />
        );
      default:
        return (
          <MetricCard
            key={card}
            title={GROUP_TITLES[card]}
            group={card}
            game={game}
            statistics={statistics}
          />
        );
    }
  }

  return (
    <>
      <PeriodFilter
        game={game}
        period={period}
        onChange={onChangePeriod}
        details={periodScores}
        testIDPrefix="summary.period"
      />
      {listSummaryCards(statistics, period === null && periods.length > 1)
        .slice(0, isFirstFrame ? FIRST_FRAME_CARD_COUNT : undefined)
        .map(renderCard)}
      {!isFirstFrame && game.state === 'finished' && <FinishedGameActions game={game} />}
    </>
  );
}
