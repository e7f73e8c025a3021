import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { TeamColor } from '../domain/teams/team';
import { TEAM_COLOR_TOKENS } from '../ui/theme/teamColors';
import { FIXED_COLORS } from '../ui/theme/tokens';

// The view box is stretched over the header, which turns each circle into an ellipse whose radii
// are 78% of the header's width and 190% of its height.
const GRADIENT_RADIUS = 78;
const SINGLE_GRADIENT_RADIUS = 115;
const VIEW_BOX_WIDTH = 100;
const VIEW_BOX_HEIGHT = 41;

interface CornerGradientProps {
  stopColor: string;
  centerX: number;
  radius: number;
}

function CornerGradient({ stopColor, centerX, radius }: CornerGradientProps): ReactNode {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          cx={centerX}
          cy={0}
          fx={centerX}
          fy={0}
          r={radius}
        >
          <Stop offset={0.2} stopColor={stopColor} stopOpacity={1} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={VIEW_BOX_WIDTH} height={VIEW_BOX_HEIGHT} fill={`url(#${id})`} />
    </>
  );
}

export interface HeaderGradientProps {
  /** Omitted on a page that belongs to no team, whose gradient is neutral. */
  leftColor?: TeamColor;
  rightColor?: TeamColor;
}

/** Fills its parent with the teams' colors. The parent clips the corners. */
export const HeaderGradient = memo(function HeaderGradient({
  leftColor,
  rightColor,
}: HeaderGradientProps): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.base]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {rightColor && (
          <CornerGradient
            stopColor={TEAM_COLOR_TOKENS[rightColor].header}
            centerX={VIEW_BOX_WIDTH}
            radius={GRADIENT_RADIUS}
          />
        )}
        <CornerGradient
          stopColor={leftColor ? TEAM_COLOR_TOKENS[leftColor].header : FIXED_COLORS.headerNeutral}
          centerX={0}
          radius={rightColor ? GRADIENT_RADIUS : SINGLE_GRADIENT_RADIUS}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  base: { pointerEvents: 'none', backgroundColor: FIXED_COLORS.headerBase },
});
