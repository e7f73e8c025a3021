import { getActive } from '../browser/support/steps';

export function fillField(testID, text) {
  return (page) => page.getByTestId(testID).fill(text);
}

export function tapButton(name) {
  return (page) => page.getByRole('button', { name }).first().tap();
}

export function openGameRow(index) {
  return (page) => getActive(page, 'history.gameRow').nth(index).tap();
}

export function scrollTo(testID) {
  return async (page) => {
    await getActive(page, testID).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
  };
}
