export const TILE_GAP = 8;

const MIN_COLUMN_COUNT = 4;
const MIN_TILE_WIDTH = 48;
const MAX_TILE_WIDTH = 100;
const MIN_TILE_HEIGHT = 52;
const MAX_TILE_HEIGHT = 68;
/** The part of the window's height that the grid can use with the rest of its sheet in view. */
const GRID_HEIGHT_FRACTION = 0.46;

interface GridMeasurements {
  tileCount: number;
  width: number;
  windowHeight: number;
  fontScale: number;
}

/** Returns the largest tiles that show a roster without scrolling, or else the smallest allowed. */
export function calculateTileSize({
  tileCount,
  width,
  windowHeight,
  fontScale,
}: GridMeasurements): {
  width: number;
  height: number;
} {
  const divide = (length: number, count: number): number =>
    Math.floor((length + TILE_GAP) / count - TILE_GAP);
  const getFittingHeight = (columnCount: number): number =>
    divide(windowHeight * GRID_HEIGHT_FRACTION, Math.ceil(tileCount / columnCount));
  const minHeight = MIN_TILE_HEIGHT * Math.max(1, fontScale);
  const needsColumn = (columnCount: number): boolean =>
    divide(width, columnCount) > MAX_TILE_WIDTH || getFittingHeight(columnCount) < minHeight;

  let columnCount = MIN_COLUMN_COUNT;
  while (needsColumn(columnCount) && divide(width, columnCount + 1) >= MIN_TILE_WIDTH) {
    columnCount += 1;
  }
  return {
    width: tileCount === 1 ? width : divide(width, columnCount),
    height: Math.max(minHeight, Math.min(MAX_TILE_HEIGHT, getFittingHeight(columnCount))),
  };
}
