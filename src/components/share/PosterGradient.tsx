import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { FIXED_COLORS } from '../../ui/theme/tokens';
import { HeaderGradient, type HeaderGradientProps } from '../HeaderGradient';

/** Fills its parent with the header's gradient, faded to the base color toward the bottom. */
export function PosterGradient(props: HeaderGradientProps): ReactNode {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <HeaderGradient {...props} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0.1} stopColor={FIXED_COLORS.headerBase} stopOpacity={0} />
              <Stop offset={0.92} stopColor={FIXED_COLORS.headerBase} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${id})`} />
        </Svg>
      </View>
    </View>
  );
}
