const MIN_COLUMN_GAP = 7;
const SCROLLING_COLUMN_GAP = 12;
const MAX_COLUMN_GAP = 28;
const MIN_NAME_WIDTH = 56;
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

/** Gives spare width to the names first and then to the gaps. Figures are never shrunk. */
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
      columnWidths: contentWidths.map((contentWidth) => contentWidth + SCROLLING_COLUMN_GAP),
      isScrolling,
    };
  }
  const evenGap = Math.floor((spareWidth - longestNameWidth) / columnCount);
  const gap = Math.min(MAX_COLUMN_GAP, Math.max(MIN_COLUMN_GAP, evenGap));
  return {
    nameWidth: spareWidth - columnCount * gap,
    columnWidths: contentWidths.map((contentWidth) => contentWidth + gap),
    isScrolling,
  };
}
