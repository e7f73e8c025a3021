import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../ui/text/FittedText';
import { MaxFontScaleContext } from '../../ui/theme/Text';
import { SchemeContext } from '../../ui/theme/theme';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme/tokens';
import type { HeaderGradientProps } from '../HeaderGradient';
import { PosterGradient } from './PosterGradient';

/** In points. The PNG has twice as many pixels. */
export const POSTER_SIZE = { width: 540, height: 675 };

const PADDING = 34;
const PANEL_PADDING = 22;

export const POSTER_CONTENT_WIDTH = POSTER_SIZE.width - 2 * PADDING;
export const POSTER_PANEL_CONTENT_WIDTH = POSTER_CONTENT_WIDTH - 2 * PANEL_PADDING;

interface PosterProps {
  /** The line at the top, drawn in capitals. */
  caption: string;
  gradient: HeaderGradientProps;
}

/** A shared picture. It looks the same in every theme, window and system text size. */
export function Poster({ caption, gradient, children }: PropsWithChildren<PosterProps>): ReactNode {
  return (
    <SchemeContext value="dark">
      <MaxFontScaleContext value={1}>
        <View style={styles.poster}>
          <PosterGradient {...gradient} />
          <FittedText
            text={caption.toUpperCase()}
            variant="label"
            width={POSTER_CONTENT_WIDTH}
            color={FIXED_COLORS.onHeaderMuted}
            align="center"
            testID="share.caption"
          />
          {children}
        </View>
      </MaxFontScaleContext>
    </SchemeContext>
  );
}

/** A dark card on a poster. */
export function PosterPanel({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  poster: {
    ...POSTER_SIZE,
    overflow: 'hidden',
    gap: SPACING.md,
    paddingHorizontal: PADDING,
    paddingVertical: 30,
  },
  panel: {
    gap: SPACING.md,
    padding: PANEL_PADDING,
    borderRadius: RADIUS.xl,
    backgroundColor: 'rgba(6, 9, 18, 0.62)',
  },
});
