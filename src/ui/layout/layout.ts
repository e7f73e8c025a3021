import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../theme/Text';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';

const NARROW_CONTENT_WIDTH = 340;
const SHORT_WINDOW_HEIGHT = 500;
const LARGE_FONT_SCALE = 1.3;

interface ContentLayout {
  /** The width of the centered content column. */
  width: number;
  /** True on the smallest phones, where some text is set smaller. */
  isNarrow: boolean;
  /** True on a phone in landscape, where fixed bars would leave too little room. */
  isShort: boolean;
  /** The padding that centers the column and keeps it inside the safe area. */
  paddingHorizontal: number;
  /** The padding that keeps a top bar below the status bar. */
  paddingTop: number;
  /** The padding that keeps the end of the content above the home indicator. */
  paddingBottom: number;
}

export function useContentLayout(): ContentLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const margin = Math.max(insets.left, insets.right) + SPACING.lg;
  const width = Math.min(MAX_CONTENT_WIDTH, frame.width - 2 * margin);
  return {
    width,
    isShort: frame.height < SHORT_WINDOW_HEIGHT,
    isNarrow: width < NARROW_CONTENT_WIDTH,
    paddingHorizontal: (frame.width - width) / 2,
    paddingTop: Math.max(SPACING.sm, insets.top),
    paddingBottom: Math.max(SPACING.lg, insets.bottom + SPACING.sm),
  };
}

export function useHasLargeText(): boolean {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext)) > LARGE_FONT_SCALE;
}
