import { createLeadPath } from './leadPaths';

const PLOT = { width: 50, centerY: 100, unitHeight: 10 };
const PERIOD_LEADS = [{ startLead: 0, steps: [2, 0, -1, -3].map((lead) => ({ lead })) }];

test("team 1's lead rises from the center and returns to it", () => {
  expect(createLeadPath(PERIOD_LEADS, 1, PLOT)).toBe('M10 100V80.0H20V100');
});

test("team 2's final lead stays below the center", () => {
  expect(createLeadPath(PERIOD_LEADS, 2, PLOT)).toBe('M30 100V110.0H40V130.0H50');
});

test('a side that never led has no path', () => {
  expect(createLeadPath([{ startLead: 1, steps: [] }], 2, PLOT)).toBe('');
});
