/** Runs in the page, so it can use nothing from this module's scope. */
function findTextFaults() {
  const MIN_FONT_SIZE = 11;
  const SMALL_TEXT_EXEMPTIONS = '[data-testid="crest"], [data-testid$=".preview"]';
  // A line can end at a space, a dash or a slash, and anywhere in a script without spaces.
  const WORD = /[^\s\-–—/\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]+|\S/gu;

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** True for a transparent view, a covered screen, sheet or tab, and a poster's offscreen copy. */
  function isHidden(element) {
    const isCovered = element.ariaHidden === 'true' && element.offsetWidth >= innerWidth;
    const isOffscreen = element.dataset.testid === 'share.capturedCopy';
    return isCovered || isOffscreen || getComputedStyle(element).opacity === '0';
  }

  function listTextNodes(element) {
    return [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
  }

  /** React splits a text into several nodes, and a word can span them. */
  function measureWords(nodes, text) {
    const positions = nodes.flatMap((node) =>
      Array.from({ length: node.length }, (_, offset) => ({ node, offset })),
    );
    return [...text.matchAll(WORD)].map(({ 0: word, index }) => {
      const [first, last] = [positions[index], positions[index + word.length - 1]];
      const range = new Range();
      range.setStart(first.node, first.offset);
      range.setEnd(last.node, last.offset + 1);
      return { word, rectangles: [...range.getClientRects()].filter(({ width }) => width > 0) };
    });
  }

  function isBroken({ rectangles }) {
    return rectangles.some(({ top, height }) => top - rectangles[0].top > height / 2);
  }

  /** Checks each ancestor up to the first that scrolls along the axis. */
  function isClippedOnAxis(element, rectangle, { overflow, start, end, tolerance }) {
    for (const ancestor of listAncestors(element)) {
      const mode = getComputedStyle(ancestor)[overflow];
      if (mode === 'auto' || mode === 'scroll') {
        return false;
      }
      const box = ancestor.getBoundingClientRect();
      const excess = Math.max(box[start] - rectangle[start], rectangle[end] - box[end]);
      if (mode !== 'visible' && excess > tolerance) {
        return true;
      }
    }
    return false;
  }

  function isClipped(element, rectangle) {
    // Any overflow draws an ellipsis. A line's rectangle has blank space above and below its glyphs.
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    return [
      { overflow: 'overflowX', start: 'left', end: 'right', tolerance: hasEllipsis ? 0.05 : 1 },
      { overflow: 'overflowY', start: 'top', end: 'bottom', tolerance: rectangle.height * 0.15 },
    ].some((axis) => isClippedOnAxis(element, rectangle, axis));
  }

  function getDrawnFontSize(element) {
    return listAncestors(element)
      .map((ancestor) => new DOMMatrix(getComputedStyle(ancestor).transform))
      .reduce(
        (size, { a, b }) => size * Math.hypot(a, b),
        parseFloat(getComputedStyle(element).fontSize),
      );
  }

  function listElementFaults(element) {
    const nodes = listTextNodes(element);
    const text = nodes.map((node) => node.data).join('');
    const words = measureWords(nodes, text);
    const rectangles = words.flatMap((word) => word.rectangles);
    if (rectangles.length === 0 || listAncestors(element).some(isHidden)) {
      return [];
    }
    const fontSize = Number(getDrawnFontSize(element).toFixed(2));
    const faults = words.filter(isBroken).map(({ word }) => `breaks inside "${word}"`);
    if (rectangles.some((rectangle) => isClipped(element, rectangle))) {
      faults.push('is clipped');
    }
    if (fontSize < MIN_FONT_SIZE && !element.closest(SMALL_TEXT_EXEMPTIONS)) {
      faults.push(`is under ${MIN_FONT_SIZE} points`);
    }
    const testID = element.closest('[data-testid]')?.dataset.testid ?? 'the page';
    return faults.map(
      (fault) =>
        `"${text}" (${fontSize} points, in ${testID}) ${fault} at ${innerWidth} x ${innerHeight}`,
    );
  }

  return [...new Set([...document.body.querySelectorAll('*')].flatMap(listElementFaults))];
}

/** Runs in the page. Views that measure themselves take several frames to follow a resize. */
async function waitForStableLayout() {
  const STABLE_FRAME_COUNT = 6;
  let frameCount = 0;
  const observer = new MutationObserver(() => {
    frameCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (frameCount < STABLE_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    frameCount += 1;
  }
  observer.disconnect();
}

/** Describes each text on the uncovered screen that breaks inside a word, is clipped or is too small. */
export async function listTextFaults(page) {
  await page.evaluate(waitForStableLayout);
  return page.evaluate(findTextFaults);
}
