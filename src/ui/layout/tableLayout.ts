const MIN_COLUMN_GAP = 7;
const PREFERRED_COLUMN_GAP = 12;
const MAX_COLUMN_GAP = 28;
const MIN_NAME_WIDTH = 56;
/** Holds a name of 30 characters on two lines. */
const WRAPPED_NAME_WIDTH = 112;
const MAX_SCROLLING_NAME_WIDTH = 84;

interface TableMeasurements {
  /** The width that the names and the columns share. */
  width: number;
  longestNameWidth: number;
  /** The width of the widest text of each column. */
  contentWidths: number[];
}

interface TableLayout {
  nameWidth: number;
  /** Each includes the gap on the column's left. */
  columnWidths: number[];
  /** True when the columns between the names and the last column must scroll sideways. */
  isScrolling: boolean;
}

/** Shares the spare width between the names and the gaps. Figures are never shrunk. */
export function calculateTableLayout({
  width,
  longestNameWidth,
  contentWidths,
}: TableMeasurements): TableLayout {
  const columnCount = contentWidths.length;
  const spareWidth = contentWidths.reduce((rest, contentWidth) => rest - contentWidth, width);
  const isScrolling =
    spareWidth - columnCount * MIN_COLUMN_GAP < Math.min(longestNameWidth, MIN_NAME_WIDTH);
  if (isScrolling) {
    return {
      nameWidth: Math.min(longestNameWidth, MAX_SCROLLING_NAME_WIDTH),
      columnWidths: contentWidths.map((contentWidth) => contentWidth + PREFERRED_COLUMN_GAP),
      isScrolling,
    };
  }
  const getGap = (nameWidth: number): number => Math.floor((spareWidth - nameWidth) / columnCount);
  const gap = Math.max(
    MIN_COLUMN_GAP,
    Math.min(PREFERRED_COLUMN_GAP, getGap(WRAPPED_NAME_WIDTH)),
    Math.min(MAX_COLUMN_GAP, getGap(longestNameWidth)),
  );
  return {
    nameWidth: spareWidth - columnCount * gap,
    columnWidths: contentWidths.map((contentWidth) => contentWidth + gap),
    isScrolling,
  };
}
