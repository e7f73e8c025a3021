import { screen } from '@testing-library/react-native';
import { getFocusedFieldLabel, listLabels } from '../support/readScreen';
import {
  createAppPhone,
  doublePressControl,
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
} from '../support/renderApp';
import { createPhoneWithGames } from './support/seedGames';

const CUP_GAME = { names: ['Storm', 'Lions'], sport: 'Soccer', competition: 'Cup' };

async function renderAddResult(games = []) {
  const phone = await renderApp(createPhoneWithGames(games));
  await pressControl('Add a result');
  return phone;
}

async function enterFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

function enterResult(team1Score, team2Score) {
  return enterFields({
    'Team 1 name': 'Hawks',
    'Team 2 name': 'Owls',
    'Team 1 score': team1Score,
    'Team 2 score': team2Score,
  });
}

function listHawksRows() {
  return listLabels(/^Hawks .* · /);
}

test('a first result is listed in History', async () => {
  await renderAddResult();
  await enterResult('3', '2');

  await pressControls(['Overtime', 'Save']);

  expect(listHawksRows()).toEqual(['Hawks 3–2 Owls · After overtime · Sat 12 Oct, 14:05']);
});

test('a level shootout gets a message and loses nothing typed', async () => {
  await renderAddResult();
  await enterResult('1', '1');
  await pressControl('Shootout');
  await enterFields({ 'Team 1 shootout score': '4', 'Team 2 shootout score': '4' });

  await pressControl('Save');
  expect(screen.getByText(/needs a winner/)).toBeOnTheScreen();
  await enterText('Team 2 shootout score', '5');
  await pressControl('Save');

  expect(listHawksRows()).toEqual([expect.stringContaining('Hawks 1–1 Owls (4–5 shootout)')]);
});

test('a hurling score is entered as goals and points', async () => {
  await renderAddResult();
  await enterResult('8', '14');
  await pressControls([/^Sport,/, 'Hurling']);
  await enterFields({ 'Team 1 goals': '1', 'Team 2 goals': '0' });

  await pressControl('Save');

  expect(screen.getByText('1-08 (11)')).toBeOnTheScreen();
});

test('two chips fill both names and focus the score', async () => {
  await renderAddResult([CUP_GAME]);

  await pressControls(['Lions', 'Storm']);

  expect(screen.getByLabelText('Team 1 name')).toHaveDisplayValue('Lions');
  expect(screen.getByLabelText('Team 2 name')).toHaveDisplayValue('Storm');
  expect(getFocusedFieldLabel()).toBe('Team 1 score');
});

test('Android’s date dialog sets the date', async () => {
  const phone = createAppPhone();
  phone.dateTimePicker = { kind: 'dialog', pickDateTime: async () => '2023-03-04T09:15:00' };
  await renderApp(phone);

  await pressControls(['Add a result', /^Date,/]);

  expect(getControl('Date, Sat 4 Mar 2023, 09:15')).toBeOnTheScreen();
});

test('a failed save keeps the form', async () => {
  const phone = await renderAddResult();
  await enterResult('3', '2');
  phone.database.executeSql('PRAGMA query_only = ON');

  await pressControl('Save and add another');

  expect(screen.getByLabelText('Team 1 score')).toHaveDisplayValue('3');
});

test('New Game is still prefilled from the last tracked game', async () => {
  await renderAddResult([CUP_GAME]);
  await enterResult('3', '2');

  await pressControls(['Save', 'New Game']);

  expect(screen.getByLabelText('Team 1 name')).toHaveDisplayValue('Storm');
});

describe('Save and add another', () => {
  beforeEach(async () => {
    await renderAddResult([CUP_GAME]);
    await enterResult('3', '2');
  });

  test('keeps only the date, the competition and the sport', async () => {
    await pressControls([/^Competition,/, 'Cup', /^Date,/]);
    await enterText('Date and time', '2024-10-05T10:30:00');

    await pressControls(['Done', 'Save and add another']);

    expect(listLabels(/^(Date|Competition|Sport),/)).toEqual([
      'Date, Sat 5 Oct, 10:30',
      'Competition, Cup',
      'Sport, Soccer',
    ]);
    expect(screen.queryAllByDisplayValue(/./)).toEqual([]);
  });

  test('saves once on a double tap, after which Save closes the blank form', async () => {
    await doublePressControl('Save and add another');
    await pressControl('Save');

    expect(listHawksRows()).toHaveLength(1);
  });
});

describe('Edit in an entered result’s Summary', () => {
  beforeEach(async () => {
    await renderAddResult();
    await enterResult('3', '2');
    await pressControls(['Save', /^Hawks 3–2 Owls/, /^Edit/]);
  });

  test('changes it in the same form', async () => {
    await enterText('Team 2 score', '4');

    await pressControls(['Save', 'Back']);

    expect(listHawksRows()).toEqual([expect.stringContaining('Hawks 3–4 Owls')]);
  });

  test('deletes it and returns to History', async () => {
    await pressControls(['Delete', 'Delete']);

    expect(screen.getByText(/^No games yet/)).toBeOnTheScreen();
  });
});
