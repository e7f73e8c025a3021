import type { EventDefinition } from '../../../domain/sports/scoringSystem';
import { estimateTextWidth } from '../../../ui/text/textWidth';
import { WORD_LINE_HEIGHT } from '../../../ui/theme/Text';
import { FONT_SIZE_PER_DIGIT_WIDTH, FONTS, MIN_FONT_SIZE } from '../../../ui/theme/tokens';
import type { Size } from '../liveLayout';

export const BORDER_WIDTH = 2;
export const FACE_GAP = 6;

// Sizes inside the border, at a scale of 1.
const MAX_STACK_WIDTH = 121;
const MIN_STACK_HEIGHT_WITH_DETAIL = 68;
const MIN_ROW_WIDTH_WITH_FULL_LABEL = 156;
const MIN_ROW_COUNT_WIDTH = 38;
const MIN_BANNER_WIDTH = 276;
const MAX_BANNER_HEIGHT = 100;
const MIN_TILE_HEIGHT = 74;
const MIN_TILE_HEIGHT_WITH_HINT = 88;
/** A detail is left out if it would make the count smaller than this multiple of the label. */
const MIN_COUNT_SCALE_BESIDE_DETAIL = 1.4;

/** How a stat button arranges its content. It depends on the button's size, never on its count. */
export interface FaceLayout {
  /**
   * `stack`: centered lines, on a narrow button. `row`: the count beside the label and the detail.
   * `banner`: everything side by side. `tile`: the figures below the label.
   */
  arrangement: 'stack' | 'row' | 'banner' | 'tile';
  paddingHorizontal: number;
  paddingVertical: number;
  label: string;
  labelSize: number;
  labelWidth: number;
  labelLineCount: number;
  hint: string | null;
  /** Null when the icon does not fit. */
  iconSize: number | null;
  /** The font size of the hint and the detail. */
  captionSize: number;
  maxCountSize: number;
  countWidth: number;
  /** The width available to the detail. Except in a stack, the count beside it shares this width. */
  detailWidth: number;
}

export type FaceTexts = Pick<EventDefinition, 'label' | 'shortLabel' | 'hint' | 'detail'>;

function measureText(text: string, fontSize: number): number {
  return Math.ceil(estimateTextWidth(text, { fontFamily: FONTS.semiBold, fontSize }));
}

function getCaptionSize(scale: number): number {
  return Math.max(MIN_FONT_SIZE, 12 * scale);
}

function fitHint({ hint }: FaceTexts, width: number, scale: number): string | null {
  const font = { fontFamily: FONTS.medium, fontSize: getCaptionSize(scale) };
  return hint !== undefined && estimateTextWidth(hint, font) <= width ? hint : null;
}

function layOutStack(texts: FaceTexts, { width, height }: Size, scale: number): FaceLayout {
  const label = texts.shortLabel ?? texts.label;
  const needsTwoLines = measureText(label, MIN_FONT_SIZE) > width && /[ -]/.test(label);
  const labelSize = needsTwoLines ? getCaptionSize(scale) : Math.round(13 * scale);
  const labelLineCount = needsTwoLines ? 2 : 1;
  const captionSize = getCaptionSize(scale);
  const hasDetail = texts.detail !== undefined && height / scale >= MIN_STACK_HEIGHT_WITH_DETAIL;
  const textHeight =
    (labelSize * labelLineCount + (hasDetail ? captionSize : 0)) * WORD_LINE_HEIGHT;
  return {
    arrangement: 'stack',
    paddingHorizontal: 0,
    paddingVertical: 0,
    label,
    labelSize,
    // A label keeps clear of the edges unless it would otherwise be cut.
    labelWidth: Math.min(width, Math.max(width - FACE_GAP, measureText(label, MIN_FONT_SIZE))),
    labelLineCount,
    hint: null,
    iconSize: null,
    captionSize,
    detailWidth: hasDetail ? width - FACE_GAP : 0,
    maxCountSize: Math.min(34 * scale, 12 * scale + height * 0.21, (height - textHeight) * 0.88),
    countWidth: width - FACE_GAP,
  };
}

/** A banner is a row that is wide enough for an icon, and for both a hint and a detail. */
function layOutRow(texts: FaceTexts, { width, height }: Size, scale: number): FaceLayout {
  const isBanner = width / scale >= MIN_BANNER_WIDTH;
  const paddingHorizontal = (isBanner ? 12 : 9) * scale;
  const iconSize = isBanner ? 24 * scale : null;
  const innerWidth = width - 2 * paddingHorizontal - (iconSize ? iconSize + 3 * FACE_GAP : 0);
  const maxTextWidth = innerWidth - FACE_GAP - MIN_ROW_COUNT_WIDTH * scale;
  const labelSize = Math.round((isBanner ? 17 : 14.5) * scale);
  const label =
    width / scale >= MIN_ROW_WIDTH_WITH_FULL_LABEL
      ? texts.label
      : (texts.shortLabel ?? texts.label);
  const hint = isBanner || texts.detail === undefined ? fitHint(texts, maxTextWidth, scale) : null;
  const captionSize = getCaptionSize(scale);
  const textWidth = Math.min(
    maxTextWidth,
    Math.max(measureText(label, labelSize), measureText(hint ?? '', captionSize)),
  );
  return {
    arrangement: isBanner ? 'banner' : 'row',
    paddingHorizontal,
    paddingVertical: 0,
    label,
    labelSize,
    labelWidth: textWidth,
    labelLineCount: hint === null && texts.detail === undefined ? 2 : 1,
    hint,
    iconSize,
    captionSize,
    maxCountSize: Math.min((isBanner ? 42 : 34) * scale, height - 12),
    countWidth: innerWidth - textWidth - FACE_GAP,
    detailWidth: isBanner ? innerWidth - textWidth : innerWidth,
  };
}

function layOutTile(texts: FaceTexts, { width, height }: Size, scale: number): FaceLayout {
  const paddingHorizontal = 12 * scale;
  const paddingVertical = Math.min(10 * scale, height * 0.08);
  const innerWidth = width - 2 * paddingHorizontal;
  const labelSize = Math.round(16 * scale);
  const iconSize = 20 * scale;
  const hasIcon = measureText(texts.label, labelSize) + FACE_GAP + iconSize <= innerWidth;
  const hasHintHeight = height / scale >= MIN_TILE_HEIGHT_WITH_HINT;
  const hint = hasHintHeight ? fitHint(texts, innerWidth, scale) : null;
  const captionSize = getCaptionSize(scale);
  const textHeight = (labelSize + (hasHintHeight ? captionSize : 0)) * WORD_LINE_HEIGHT;
  return {
    arrangement: 'tile',
    paddingHorizontal,
    paddingVertical,
    label: texts.label,
    labelSize,
    labelWidth: innerWidth,
    labelLineCount: 1,
    hint,
    iconSize: hasIcon ? iconSize : null,
    captionSize,
    detailWidth: innerWidth,
    maxCountSize: Math.min(50 * scale, (height - 2 * paddingVertical - textHeight) * 0.88),
    countWidth: innerWidth,
  };
}

/** Chooses the arrangement and the font sizes that suit a button of `size`. */
export function layOutFace(texts: FaceTexts, size: Size, scale: number): FaceLayout {
  const innerSize = {
    width: size.width - 2 * BORDER_WIDTH,
    height: size.height - 2 * BORDER_WIDTH,
  };
  const [width, height] = [innerSize.width / scale, innerSize.height / scale];
  if (width <= MAX_STACK_WIDTH) {
    return layOutStack(texts, innerSize, scale);
  }
  const isTile = width >= MIN_BANNER_WIDTH ? height > MAX_BANNER_HEIGHT : height >= MIN_TILE_HEIGHT;
  return isTile ? layOutTile(texts, innerSize, scale) : layOutRow(texts, innerSize, scale);
}

/** Sizes a count to its digits. The detail is left out if it would make the count too small. */
export function fitFigures(
  face: FaceLayout,
  count: number,
  detail: string | null,
): { countSize: number; hasDetail: boolean } {
  const getCountSize = (width: number): number =>
    Math.floor(
      Math.min(face.maxCountSize, (width * FONT_SIZE_PER_DIGIT_WIDTH) / String(count).length),
    );
  const countSize = getCountSize(face.countWidth);
  if (detail === null) {
    return { countSize, hasDetail: false };
  }
  const detailWidth = measureText(detail, face.captionSize);
  if (face.arrangement === 'stack') {
    return { countSize, hasDetail: detailWidth <= face.detailWidth };
  }
  const sizeBesideDetail = Math.min(
    countSize,
    getCountSize(face.detailWidth - detailWidth - FACE_GAP),
  );
  return sizeBesideDetail >= Math.min(countSize, MIN_COUNT_SCALE_BESIDE_DETAIL * face.labelSize)
    ? { countSize: sizeBesideDetail, hasDetail: true }
    : { countSize, hasDetail: false };
}
