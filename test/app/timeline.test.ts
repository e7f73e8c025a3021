import { dumpDatabase } from '../support/databaseProbes';
import { listHeadings, listLabels, readBothSides } from '../support/readScreen';
import { enterText, getControl, pressControl, pressControls } from '../support/renderApp';
import { listRows, renderTimeline, TWO_HALVES } from './support/correctionScreens';
import { END_PERIOD, logEvents, renderUnfinishedGame } from './support/seedGames';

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

  test('has a divider with the score at each break', async () => {
    await renderTimeline(TWO_HALVES);

    expect(listLabels(/Clock for/)).toEqual([
      'Final 2–0. Clock for the 2nd half',
      'Half-time 1–0. Clock for the 1st half',
    ]);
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

  test('is put back from the toast', async () => {
    await pressControls(['Remove', /^Put back$/]);

    expect(listRows().at(-1)).toBe('Goal, Hawks, 0:10, 1–0');
  });

  test('is put back from the Removed filter', async () => {
    await pressControls(['Remove', 'Removed', 'Put back Goal, Hawks, 0:10']);

    expect(readBothSides('summary.score')).toEqual(['2', '0']);
  });

  test('becomes an own goal without changing the score', async () => {
    await pressControls(['Own goal by Owls', 'Done']);

    expect(listRows().at(-1)).toBe('Own goal, Hawks, 0:10, 1–0');
  });

  test('moves to another period, where it reads "Added later"', async () => {
    await pressControls(['2nd half', 'Done']);

    expect(listLabels(/Added later|^Half-time/)).toEqual([
      'Goal, Hawks, Added later, 1–0',
      'Half-time 0–0. Clock for the 1st half',
    ]);
  });

  test('gets a scorer from the team to which it has just been given', async () => {
    await pressControls(['Owls', 'Player, None', /^Add/]);
    await enterText('Player’s name', 'Maya');

    await pressControl('Save');

    expect(listRows().at(-1)).toBe('Goal, Owls, 0:10, 0–1, Maya');
  });

  test('is unchanged when the sheet is closed without Done', async () => {
    const previousRows = dumpDatabase(phone.database);

    await pressControls(['Owls', 'Close', 'Discard']);

    expect(dumpDatabase(phone.database)).toEqual(previousRows);
  });
});

test('the divider of a half that was ended by mistake leads back to it', async () => {
  await renderUnfinishedGame({ steps: [logEvents(1, 'shotMiss'), END_PERIOD] });

  await pressControls(['Summary', 'Timeline', /^Half-time 0–0/, /^Back to the 1st half/]);

  expect(listLabels(/Clock for/)).toEqual(['1st half 0–0. Clock for the 1st half']);
});
