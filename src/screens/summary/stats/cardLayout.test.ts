import { readAnalysis } from '../../../../test/support/analysisSteps';
import { startTestGame } from '../../../../test/support/storeSteps';
import { positionCards } from './cardLayout';

function positionThreeCards(options) {
  return positionCards(readAnalysis(startTestGame()), ['lead', 'possession', 'periods'], options);
}

test('in one column, each card is below the previous one', () => {
  const { left } = positionThreeCards({ keyPointCount: 0, hasTwoColumns: false });

  expect(left.map(({ top }) => top)).toEqual([200, 510, 705]);
});

test('in two columns, each card goes in the shorter one', () => {
  expect(positionThreeCards({ keyPointCount: 3, hasTwoColumns: true })).toMatchObject({
    left: [{ card: 'possession' }],
    right: [{ card: 'lead' }, { card: 'periods' }],
  });
});
