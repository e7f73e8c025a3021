import type { EdgeInsets } from 'react-native-safe-area-context';
import type { ScoringSystem } from '../../domain/sports/scoringSystem';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';

// Live Game never scrolls, so every size is derived from the window, never from the content.

interface LiveSizes {
  /** The space at the edge of the screen and between the header, the pad and the bottom bar. */
  margin: number;
  /** The space between buttons. */
  gap: number;
  /** The space between the two teams' columns of buttons. */
  columnGap: number;
  /** The height of a team's name above its buttons. */
  headingHeight: number;
  minRowHeight: number;
  headerHeight: number;
  scoreSize: number;
  nameSize: number;
  clockSize: number;
  possessionButtonHeight: number;
  pauseButtonWidth: number;
  /** Multiplies the text and padding of a stat button. */
  buttonScale: number;
}

const COMPACT_SIZES: LiveSizes = {
  margin: 8,
  gap: 6,
  columnGap: 6,
  headingHeight: 17,
  minRowHeight: MIN_TARGET_SIZE,
  headerHeight: 134,
  scoreSize: 42,
  nameSize: 18,
  clockSize: 26,
  possessionButtonHeight: 52,
  pauseButtonWidth: 52,
  buttonScale: 0.9,
};
const REGULAR_SIZES: LiveSizes = {
  margin: 12,
  gap: 8,
  columnGap: 12,
  headingHeight: 19,
  minRowHeight: MIN_TARGET_SIZE,
  headerHeight: 184,
  scoreSize: 68,
  nameSize: 20,
  clockSize: 34,
  possessionButtonHeight: 60,
  pauseButtonWidth: 70,
  buttonScale: 1,
};
const TABLET_SIZES: LiveSizes = {
  margin: 16,
  gap: 12,
  columnGap: 20,
  headingHeight: 26,
  minRowHeight: 64,
  headerHeight: 250,
  scoreSize: 108,
  nameSize: 30,
  clockSize: 48,
  possessionButtonHeight: 84,
  pauseButtonWidth: 96,
  buttonScale: 1.35,
};

const MIN_TABLET_SIDE = 700;
const MIN_REGULAR_PANE_WIDTH = 340;
const MIN_REGULAR_HEIGHT = { onePane: 690, twoPanes: 350 };

export interface Size {
  width: number;
  height: number;
}

export interface LiveLayout extends LiveSizes {
  /** In landscape the header and the bottom bar are on the left and the stat pad is on the right. */
  hasTwoPanes: boolean;
  hasPossession: boolean;
  /** The distance from each edge of the window to the content. */
  padding: EdgeInsets;
  /** The area of the stat buttons, with the team toggle or the column headings. */
  padSize: Size;
  /** The width of the bottom bar's rows. */
  barWidth: number;
}

function chooseSizes({ width, height }: Size, hasTwoPanes: boolean): LiveSizes {
  if (Math.min(width, height) >= MIN_TABLET_SIDE) {
    return TABLET_SIZES;
  }
  const paneWidth = hasTwoPanes ? width / 2 : width;
  if (
    paneWidth < MIN_REGULAR_PANE_WIDTH ||
    height < MIN_REGULAR_HEIGHT[hasTwoPanes ? 'twoPanes' : 'onePane']
  ) {
    return COMPACT_SIZES;
  }
  return hasTwoPanes ? { ...REGULAR_SIZES, margin: REGULAR_SIZES.gap } : REGULAR_SIZES;
}

/** A score such as "1-08 (11)" shares its height with the name, so it takes some of the clocks'. */
function adjustForScoreFormat(sizes: LiveSizes, { scoreFormat }: ScoringSystem): LiveSizes {
  const transfer = scoreFormat.kind === 'goalsAndPoints' ? Math.round(sizes.clockSize * 0.2) : 0;
  return { ...sizes, scoreSize: sizes.scoreSize + transfer, clockSize: sizes.clockSize - transfer };
}

export function calculateLiveLayout(
  frame: Size,
  insets: EdgeInsets,
  system: ScoringSystem,
): LiveLayout {
  const hasTwoPanes = frame.width > frame.height;
  const safeSize = {
    width: frame.width - insets.left - insets.right,
    height: frame.height - insets.top - insets.bottom,
  };
  const hasPossession = !system.hasNoPossession;
  const sizes = adjustForScoreFormat(chooseSizes(safeSize, hasTwoPanes), system);
  const { margin, gap } = sizes;
  const padding = {
    left: Math.max(insets.left, margin),
    right: Math.max(insets.right, margin),
    top: Math.max(insets.top, hasTwoPanes ? margin : SPACING.sm),
    bottom: Math.max(insets.bottom, hasTwoPanes ? margin : SPACING.xs),
  };
  const width = frame.width - padding.left - padding.right;
  const height = frame.height - padding.top - padding.bottom;
  const bottomBarHeight =
    gap + (hasPossession ? sizes.possessionButtonHeight : 0) + MIN_TARGET_SIZE;
  const padSize = hasTwoPanes
    ? { width: (width - gap) / 2, height }
    : { width, height: height - sizes.headerHeight - bottomBarHeight - 2 * margin };
  const barWidth = hasTwoPanes ? padSize.width - 2 * gap : width;
  return { ...sizes, hasTwoPanes, hasPossession, padding, padSize, barWidth };
}
