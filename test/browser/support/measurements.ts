/** Returns the testID and rectangle of every control on the uncovered screen. */
export function measureControls(page) {
  return page.locator('[role="button"]:not([aria-hidden="true"] *)').evaluateAll((controls) =>
    controls.map((control) => {
      const { left, top, right, bottom, width, height } = control.getBoundingClientRect();
      return {
        name: control.dataset.testid ?? control.ariaLabel,
        rectangle: { left, top, right, bottom, width, height },
      };
    }),
  );
}

export function areOverlapping(first, second) {
  const overlapWidth = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const overlapHeight = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return overlapWidth > 0.5 && overlapHeight > 0.5;
}

/** Returns each text of Live Game's controls that is outside its control, or cut short in a stat button. */
export function listClippedTexts(page) {
  return page
    .getByTestId('live')
    .getByRole('button')
    .evaluateAll((controls) =>
      controls.flatMap((control) => {
        const outer = control.getBoundingClientRect();
        return [...control.querySelectorAll('[dir="auto"]')]
          .filter((text) => {
            const inner = text.getBoundingClientRect();
            const isOutside =
              inner.left < outer.left ||
              inner.right > outer.right ||
              inner.top < outer.top ||
              inner.bottom > outer.bottom;
            const isCutShort =
              control.dataset.testid.startsWith('live.stat.') &&
              text.scrollWidth > text.clientWidth;
            return isOutside || isCutShort;
          })
          .map((text) => text.textContent);
      }),
    );
}
