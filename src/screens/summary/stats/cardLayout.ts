import type { GameAnalysis } from '../../../domain/statistics/gameAnalysis';
import { listRowMetrics, type SummaryCard } from './summaryCards';

// Heights are in points. Each is a lower bound, so that no card in view is taken to be out of it.

/** The header and the pane switch. */
const HEADER_HEIGHT = 200;
const TITLE_HEIGHT = 62;
const ROW_HEIGHT = 51;

export interface PositionedCard {
  card: SummaryCard;
  /** The estimated distance from the top of the screen before any scrolling. */
  top: number;
}

function estimateCardHeight(analysis: GameAnalysis, card: SummaryCard): number {
  switch (card) {
    case 'lineScore':
      return 135;
    case 'possession':
      return 195;
    case 'periods':
      return 225;
    case 'gameFlow':
      return 275;
    case 'lead':
      return 310;
    default:
      return TITLE_HEIGHT + listRowMetrics(analysis, card).length * ROW_HEIGHT;
  }
}

/** The left column starts with the key points. With two columns, each card goes in the shorter. */
export function positionCards(
  analysis: GameAnalysis,
  cards: SummaryCard[],
  { keyPointCount, hasTwoColumns }: { keyPointCount: number; hasTwoColumns: boolean },
): Record<'left' | 'right', PositionedCard[]> {
  const keyPointsHeight = keyPointCount > 0 ? TITLE_HEIGHT + keyPointCount * ROW_HEIGHT : 0;
  const bottoms = { left: HEADER_HEIGHT + keyPointsHeight, right: HEADER_HEIGHT };
  const columns: Record<'left' | 'right', PositionedCard[]> = { left: [], right: [] };
  for (const card of cards) {
    const column = hasTwoColumns && bottoms.right < bottoms.left ? 'right' : 'left';
    columns[column].push({ card, top: bottoms[column] });
    bottoms[column] += estimateCardHeight(analysis, card);
  }
  return columns;
}
