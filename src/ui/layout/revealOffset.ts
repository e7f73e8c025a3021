const SPACE_ABOVE = 4;
/** The space for the buttons or the suggestions that follow a field. */
const SPACE_BELOW = 80;

/** A vertical range in the coordinates of a scroll view's content. */
interface VerticalRange {
  top: number;
  height: number;
}

/** Returns the nearest scroll offset that shows `target` and, if it fits, what follows it. */
export function getRevealOffset(target: VerticalRange, viewport: VerticalRange): number {
  const minimumOffset = target.top + target.height + SPACE_BELOW - viewport.height;
  const maximumOffset = target.top - SPACE_ABOVE;
  return Math.max(0, Math.min(maximumOffset, Math.max(minimumOffset, viewport.top)));
}
