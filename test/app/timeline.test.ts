import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../support/createTestPhone';
import { dumpDatabase } from '../support/databaseProbes';
import { pressStat } from '../support/gameSteps';
import {
  getFocusedFieldLabel,
  listHeadings,
  listLabels,
  readBothSides,
} from '../support/readScreen';
import {
  advanceTimers,
  enterText,
  getControl,
  pressControl,
  pressControls,
  pressReturnKey,
} from '../support/renderApp';
import {
  advanceClock,
  END_PERIOD,
  holdPossession,
  logEvents,
  renderRunningGame,
  renderSummary,
} from './support/seedGames';

const TWO_HALVES = [
  holdPossession(1, 10 * SECOND),
  logEvents(1, 'goal'),
  holdPossession(2, 30 * SECOND),
  logEvents(2, 'passComplete'),
  logEvents(2, 'shotMiss'),
  END_PERIOD,
  advanceClock(10 * MINUTE),
  holdPossession(1, 20 * SECOND),
  logEvents(1, 'goal'),
];

async function renderTimeline(steps) {
  const phone = await renderSummary({ steps });
  await pressControl('Timeline');
  return phone;
}

function listRows() {
  return listLabels(/, (Hawks|Owls), /);
}

describe('the list', () => {
  test.each([
    {
      filter: 'Goals and shots',
      expectedRows: ['Goal, Hawks, 0:20, 2–0', 'Shot (miss), Owls, 0:40', 'Goal, Hawks, 0:10, 1–0'],
    },
    { filter: 'Passes', expectedRows: ['Pass complete, Owls, 0:40'] },
    {
      filter: 'Possession',
      expectedRows: [
        'Possession, Hawks, 0:00, 0:20',
        'Possession, Owls, 0:10, 0:30',
        'Possession, Hawks, 0:00, 0:10',
      ],
    },
  ])('shows $filter newest first, timed within the period', async ({ filter, expectedRows }) => {
    await renderTimeline(TWO_HALVES);

    await pressControl(filter);

    expect(listRows()).toEqual(expectedRows);
  });

  test('has a heading for each period', async () => {
    await renderTimeline(TWO_HALVES);

    expect(listHeadings()).toEqual(['Hawks 2–0 Owls', '2nd half', '1st half']);
  });

  test('says when the filter matches nothing', async () => {
    await renderTimeline([logEvents(1, 'passComplete')]);

    expect(listHeadings()).toContain('No goals or shots');
  });

  test('mounts only the first rows of a long game', async () => {
    await renderTimeline([logEvents(1, 'shotMiss', 100)]);

    expect(listRows().length).toBeLessThan(50);
  });

  test('marks an event from a stepper as added later', async () => {
    await renderTimeline([]);

    await pressControls(['Edit Game', /^Increase Owls Goals/, 'Done']);

    expect(listRows()).toEqual(['Goal, Owls, Added later, 0–1']);
  });
});

describe('an early goal', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderTimeline(TWO_HALVES);
    await pressControl(/^Goal, Hawks, 0:10/);
  });

  test('moves to the other team and leaves later events untouched', async () => {
    await pressControls(['Owls', 'Done']);

    expect(listRows()).toEqual([
      'Goal, Hawks, 0:20, 1–1',
      'Shot (miss), Owls, 0:40',
      'Goal, Owls, 0:10, 0–1',
    ]);
  });

  test('once moved, has the same score in Summary and History', async () => {
    await pressControls(['Owls', 'Done']);
    expect(readBothSides('summary.score')).toEqual(['1', '1']);

    await pressControl('Back');
    expect(getControl(/^Hawks 1–1 Owls/)).toBeOnTheScreen();
  });

  test('changes to another type', async () => {
    await pressControls(['Shot on net', 'Done']);

    expect(listRows().at(-1)).toBe('Shot on net, Hawks, 0:10');
  });

  test('is removed', async () => {
    await pressControl('Remove');

    expect(listRows()).toEqual(['Goal, Hawks, 0:20, 1–0', 'Shot (miss), Owls, 0:40']);
  });

  test('is unchanged when the sheet is closed without Done', async () => {
    const previousRows = dumpDatabase(phone.database);

    await pressControls(['Owls', 'Close']);

    expect(dumpDatabase(phone.database)).toEqual(previousRows);
  });
});

describe('a closed possession', () => {
  beforeEach(async () => {
    await renderTimeline(TWO_HALVES);
    await pressControls(['Possession', 'Possession, Hawks, 0:00, 0:10']);
  });

  test('is given to the other team', async () => {
    await pressControls(['Owls', 'Done', 'Stats']);

    expect(readBothSides('summary.possessionTime')).toEqual(['0:20', '0:40']);
  });

  test('is removed', async () => {
    await pressControls(['Remove', 'Stats']);

    expect(readBothSides('summary.possessionTime')).toEqual(['0:20', '0:30']);
  });

  test('moves the focus from Minutes to Seconds on Return', async () => {
    await pressReturnKey('Minutes');

    expect(getFocusedFieldLabel()).toBe('Seconds');
  });

  test.each([
    { seconds: '11', message: /can only be shortened. Enter 0:10 or less/ },
    { seconds: '1.5', message: /whole minutes and seconds/ },
    { seconds: '-1', message: /whole minutes and seconds/ },
  ])('rejects a length of $seconds seconds', async ({ seconds, message }) => {
    await enterText('Seconds', seconds);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getControl('Done')).toBeDisabled();
  });
});

test('shortening a clock left running through a 10-minute half-time restores the split', async () => {
  await renderTimeline([
    holdPossession(1, 2 * MINUTE),
    holdPossession(2, MINUTE + 10 * MINUTE),
    holdPossession(1, MINUTE),
  ]);
  await pressControls(['Possession', /^Possession, Owls/]);

  await enterText('Minutes', '1');
  await pressControls(['Done', 'Stats']);

  expect(readBothSides('summary.possessionPct')).toEqual(['75.0%', '25.0%']);
});

describe('during a game', () => {
  beforeEach(async () => {
    await renderRunningGame(10 * SECOND);
  });

  test('the open possession keeps counting and is not a button', async () => {
    await pressControls(['Summary', 'Timeline', 'Possession']);

    await advanceTimers(5 * SECOND);

    expect(listRows()).toEqual(['Possession, Hawks, 0:00, 0:15, still running']);
    expect(screen.queryByRole('button', { name: /^Possession, Hawks/ })).not.toBeOnTheScreen();
  });

  test('Live Game shows a corrected goal at once', async () => {
    await pressStat('Hawks Goal');

    await pressControls(['Summary', 'Timeline', /^Goal,/, 'Owls', 'Done', 'Back to game']);

    expect(readBothSides('live.score')).toEqual(['0', '1']);
  });

  test('Resume continues for the team to which the last possession was reassigned', async () => {
    await pressControls(['Pause', 'Summary', 'Timeline', 'Possession', /^Possession, Hawks/]);

    await pressControls(['Owls', 'Done', 'Back to game', 'Resume']);
    await advanceTimers(5 * SECOND);

    expect(readBothSides('live.clock')).toEqual(['0:00', '0:15']);
  });
});
