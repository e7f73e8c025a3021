import { calculateTileSize, TILE_GAP } from './tileLayout';

const PHONE = { width: 350, windowHeight: 844, fontScale: 1 };

function countColumns(measurements) {
  return Math.floor(
    (measurements.width + TILE_GAP) / (calculateTileSize(measurements).width + TILE_GAP),
  );
}

test('a team of eleven has four columns on a phone', () => {
  expect(countColumns({ ...PHONE, tileCount: 12 })).toBe(4);
});

test('a large roster gets more columns before it scrolls', () => {
  expect(countColumns({ ...PHONE, tileCount: 30 })).toBe(5);
});

test('a tile is at least 48 points each way, however large the roster', () => {
  const size = calculateTileSize({ tileCount: 99, width: 280, windowHeight: 568, fontScale: 1 });

  expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(48);
});
