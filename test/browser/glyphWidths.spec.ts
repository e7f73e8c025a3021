import { expect, test } from '@playwright/test';
import { GLYPH_WIDTHS, MEASURED_CHARACTERS } from '../../src/ui/text/glyphWidths';
import { FONTS } from '../../src/ui/theme/tokens';
import { openScenario } from './support/steps';

const TABULAR_FONTS = [FONTS.numberSemiBold, FONTS.numberBold];

/** Runs in the page. */
async function measureGlyphs({ fontFamily, fontVariant, characters }) {
  const font = `1000px ${fontFamily}`;
  await document.fonts.load(font);
  const span = document.body.appendChild(document.createElement('span'));
  Object.assign(span.style, { font, fontVariant, whiteSpace: 'pre' });
  return Array.from(characters, (character) => {
    span.textContent = character;
    return Math.round(span.getBoundingClientRect().width);
  });
}

for (const fontFamily of Object.values(FONTS)) {
  test(`GLYPH_WIDTHS matches the font file of ${fontFamily}`, async ({ page }) => {
    await openScenario(page, 'empty');

    const widths = await page.evaluate(measureGlyphs, {
      fontFamily,
      fontVariant: TABULAR_FONTS.includes(fontFamily) ? 'tabular-nums' : 'normal',
      characters: MEASURED_CHARACTERS,
    });

    expect(GLYPH_WIDTHS[fontFamily]).toEqual(widths.map((width) => expect.closeTo(width, -1)));
  });
}
