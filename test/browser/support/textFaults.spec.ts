import { expect, test } from '@playwright/test';
import { listTextFaults } from './textFaults';

async function listFaultsOf(page, { textStyle = '', parentStyle = '', testID = 'card' }) {
  await page.setContent(`<!doctype html>
    <div data-testid="${testID}" style="font: 16px/20px sans-serif; ${parentStyle}">
      <div style="${textStyle}">Wolverhampton Wanderers</div>
    </div>`);
  return listTextFaults(page);
}

test('reports a word that is broken across lines', async ({ page }) => {
  const faults = await listFaultsOf(page, { textStyle: 'width: 100px; overflow-wrap: break-word' });

  expect(faults).toEqual([
    '"Wolverhampton Wanderers" (16 points, in card) breaks inside "Wolverhampton" at 390 x 844',
  ]);
});

const CLIPPED_LAYOUTS = {
  'its own box': { textStyle: 'height: 10px; overflow: hidden' },
  'an ellipsis': {
    textStyle: 'width: 150px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis',
  },
  'a line limit': {
    textStyle:
      'width: 150px; overflow: clip; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1',
  },
  'an ancestor': { parentStyle: 'width: 150px; height: 20px; overflow: hidden' },
  'the side of a vertical scroll view': { parentStyle: 'width: 50px; overflow: hidden auto' },
};

for (const [cause, layout] of Object.entries(CLIPPED_LAYOUTS)) {
  test(`reports text that is clipped by ${cause}`, async ({ page }) => {
    expect(await listFaultsOf(page, layout)).toEqual([
      '"Wolverhampton Wanderers" (16 points, in card) is clipped at 390 x 844',
    ]);
  });
}

const SMALL_LAYOUTS = {
  'its font size': { textStyle: 'font-size: 8px' },
  'a transform': { parentStyle: 'transform: scale(0.5)' },
};

for (const [cause, layout] of Object.entries(SMALL_LAYOUTS)) {
  test(`reports text that is too small because of ${cause}`, async ({ page }) => {
    expect(await listFaultsOf(page, layout)).toEqual([
      '"Wolverhampton Wanderers" (8 points, in card) is under 11 points at 390 x 844',
    ]);
  });
}

const VALID_LAYOUTS = {
  'a line break between words': { textStyle: 'width: 150px; overflow-wrap: break-word' },
  'text that scrolls into view': { parentStyle: 'height: 10px; overflow: hidden auto' },
  'small initials in a crest': { textStyle: 'font-size: 8px', testID: 'crest' },
  'small text in a picture’s preview': { textStyle: 'font-size: 8px', testID: 'share.preview' },
};

for (const [description, layout] of Object.entries(VALID_LAYOUTS)) {
  test(`accepts ${description}`, async ({ page }) => {
    expect(await listFaultsOf(page, layout)).toEqual([]);
  });
}
