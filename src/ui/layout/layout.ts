import { createContext, use, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../theme/Text';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';

const NARROW_CONTENT_WIDTH = 340;
const SHORT_WINDOW_HEIGHT = 500;
const TABLET_WINDOW_WIDTH = 700;
const MAX_WIDE_CONTENT_WIDTH = 1040;
const LARGE_FONT_SCALE = 1.3;

/** True inside a screen that uses a tablet's full width. */
export const WideLayoutContext = createContext(false);

/** The width of the enclosing column of `Columns`, or null outside one. */
export const ColumnWidthContext = createContext<number | null>(null);

interface ContentLayout {
  /** The width of the centered content, or of the enclosing column of `Columns`. */
  width: number;
  /** True when the window is large enough for two columns of cards. */
  isTablet: boolean;
  /** True on the smallest phones, where some text is set smaller. */
  isNarrow: boolean;
  /** True on a phone in landscape, where fixed bars would leave too little height. */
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
  const isShort = frame.height < SHORT_WINDOW_HEIGHT;
  const isTablet = frame.width >= TABLET_WINDOW_WIDTH && !isShort;
  const maxWidth = use(WideLayoutContext) && isTablet ? MAX_WIDE_CONTENT_WIDTH : MAX_CONTENT_WIDTH;
  const width = Math.min(maxWidth, frame.width - 2 * margin);
  return {
    width: use(ColumnWidthContext) ?? width,
    isTablet,
    isShort,
    isNarrow: width < NARROW_CONTENT_WIDTH,
    paddingHorizontal: (frame.width - width) / 2,
    paddingTop: Math.max(SPACING.sm, insets.top),
    paddingBottom: Math.max(SPACING.lg, insets.bottom + SPACING.sm),
  };
}

export function useHasLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}

/** Returns a view's width, which is undefined until its first layout, and its `onLayout` handler. */
export function useMeasuredWidth(): [number | undefined, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState<number>();
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
