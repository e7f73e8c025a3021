import { areOverlapping, listClippedTexts, measureControls } from './measurements';
import { listTextFaults } from './textFaults';

const MIN_TARGET_SIZE = 48;
/** Chromium positions a box to a 64th of a pixel. */
const TOLERANCE = 0.1;

function isOutsideSafeArea({ left, top, right, bottom }, { width, height, insets }) {
  const excess = Math.max(
    insets.left - left,
    insets.top - top,
    right - (width - insets.right),
    bottom - (height - insets.bottom),
  );
  return excess > TOLERANCE;
}

function listControlFaults(controls, device) {
  return controls.flatMap(({ name, rectangle }, index) => {
    const faults = controls
      .slice(index + 1)
      .filter((other) => areOverlapping(rectangle, other.rectangle))
      .map((other) => `${name} overlaps ${other.name}`);
    if (isOutsideSafeArea(rectangle, device)) {
      faults.push(`${name} is outside the safe area`);
    }
    if (Math.min(rectangle.width, rectangle.height) < MIN_TARGET_SIZE - TOLERANCE) {
      faults.push(`${name} is only ${rectangle.width} x ${rectangle.height}`);
    }
    return faults;
  });
}

/** Runs in the page. Only a name that the user typed may be truncated. */
function listLabelFaults(buttons) {
  return buttons.flatMap((button) => {
    const label = button.querySelector('[data-testid^="live.label."]');
    const count = button.querySelector('[data-testid^="live.count."]');
    const getFontSize = (element) => parseFloat(getComputedStyle(element).fontSize);
    const { testid: testID } = button.dataset;
    const isUserText = testID.includes('custom:') || label.ariaLabel?.endsWith(' scored');
    return [
      getFontSize(count) < getFontSize(label) && `${testID} has a count smaller than its label`,
      label.textContent.includes('…') && !isUserText && `${testID} reads "${label.textContent}"`,
    ].filter(Boolean);
  });
}

/** Describes each control or text of Live Game that does not fit the emulated `device`. */
export async function listLiveFaults(page, device) {
  return [
    ...(await listTextFaults(page)),
    ...listControlFaults(await measureControls(page), device),
    ...(await listClippedTexts(page)).map((text) => `"${text}" overflows its control`),
    ...(await page.getByTestId(/^live\.stat\./).evaluateAll(listLabelFaults)),
  ];
}
