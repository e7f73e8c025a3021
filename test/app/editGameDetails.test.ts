import { screen } from '@testing-library/react-native';
import { TEAM_COLOR_TOKENS } from '../../src/ui/theme/teamColors';
import { listHeadings, listLabels, readBothSides, readText } from '../support/readScreen';
import {
  enterText,
  getControl,
  pressControl,
  pressControls,
  pressReturnKey,
} from '../support/renderApp';
import { renderEditGame } from './support/correctionScreens';
import { logEvents, renderSummary } from './support/seedGames';

describe('editing a team', () => {
  beforeEach(async () => {
    await renderEditGame();
    await pressControl('Edit name and colour, Owls');
  });

  test.each([
    { text: ' Bears ', button: 'Save', expectedName: 'Bears' },
    { text: 'Bears', button: 'Cancel', expectedName: 'Owls' },
  ])('"$text" and $button name it $expectedName', async ({ text, button, expectedName }) => {
    await enterText('Team name', text);

    await pressControls([button, 'Done']);

    expect(readBothSides('live.teamName')).toEqual(['Hawks', expectedName]);
  });

  test('a blank name is refused with a message', async () => {
    await enterText('Team name', ' ');

    await pressReturnKey('Team name');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(getControl('Save')).toBeDisabled();
  });

  test('a name of 31 characters is saved by neither Return nor Save', async () => {
    await enterText('Team name', 'x'.repeat(31));

    await pressReturnKey('Team name');

    expect(screen.getByText(/30 characters or fewer/)).toBeOnTheScreen();
    expect(getControl('Save')).toBeDisabled();
  });

  test('a new color applies to Live Game', async () => {
    await pressControls(['Pink', 'Save', 'Done', 'Owls']);

    expect(getControl(/^Owls Pass complete/)).toHaveStyle({
      backgroundColor: TEAM_COLOR_TOKENS.pink.light.fill,
    });
  });

  test('picking the other team’s color swaps the two', async () => {
    await pressControls([/^Blue/, 'Save', 'Done']);

    expect(getControl(/^Hawks Pass complete/)).toHaveStyle({
      backgroundColor: TEAM_COLOR_TOKENS.orange.light.fill,
    });
  });
});

test('a rename that makes a team play itself in a competition is refused', async () => {
  await renderEditGame({ competition: 'Cup' });
  await pressControl('Edit name and colour, Owls');

  await enterText('Team name', 'hawks');

  expect(screen.getByText(/can’t play itself/)).toBeOnTheScreen();
});

test.each([
  { text: 'Futsal', expectedSport: 'Futsal' },
  { text: ' ', expectedSport: 'None' },
])('Return saves the sport "$text" as $expectedSport', async ({ text, expectedSport }) => {
  await renderEditGame({ sport: 'Soccer' });
  await pressControl('Sport, Soccer');

  await enterText('Sport', text);
  await pressReturnKey('Sport');

  expect(getControl(`Sport, ${expectedSport}`)).toBeOnTheScreen();
});

test('a new scoring system brings its own steppers and points', async () => {
  await renderEditGame();

  await pressControls(['Scoring, Goals', /^Rugby union/, 'Increase Owls Tries, 0']);

  expect(readText('edit.score')).toBe('0–5');
});

test('the scoring system says why it is fixed while an event counts', async () => {
  await renderEditGame({ steps: [logEvents(1, 'shotMiss')] });

  await pressControl('Scoring, Goals');

  expect(screen.getByText(/remove every play first/)).toBeOnTheScreen();
});

test('a new number of periods offers each of them, played or not', async () => {
  await renderEditGame();

  await pressControls(['Played in, Halves', '3 periods']);

  expect(listLabels(/^\w+ period$/)).toEqual(['1st period', '2nd period', '3rd period']);
});

test('a number of periods that leaves out one with an event is refused', async () => {
  await renderEditGame();

  await pressControls(['2nd half', /^Increase Hawks Goals/, 'Played in, Halves', '1 period']);

  expect(listHeadings()).toEqual(['This game has reached the 2nd half']);
});

test('a level result can be given a shootout', async () => {
  await renderSummary({ sport: 'Soccer' });
  await pressControls(['Edit Game', 'Shootout, None']);
  await enterText('Hawks shootout score', '4');
  await enterText('Owls shootout score', '3');

  await pressControl('Save');

  expect(readText('edit.score')).toBe('0–0 (4–3 pens)');
});
