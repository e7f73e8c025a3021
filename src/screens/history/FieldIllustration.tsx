import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors, useScheme, useTeamPalette } from '../../ui/theme/theme';

export function FieldIllustration({ width }: { width: number }): ReactNode {
  const colors = useColors();
  const blue = useTeamPalette('blue');
  const orange = useTeamPalette('orange');
  const lineColor = useScheme() === 'light' ? colors.surface : colors.headerTrack;
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 144) / 230} viewBox="0 0 230 144">
        <Path d="M115 0H20A20 20 0 0 0 0 20V124A20 20 0 0 0 20 144H115Z" fill={blue.tint} />
        <Path d="M115 0H210A20 20 0 0 1 230 20V124A20 20 0 0 1 210 144H115Z" fill={orange.tint} />
        <G fill="none" stroke={lineColor} strokeWidth={2.5}>
          <Path d="M115 0V144M0 42H33V102H0M230 42H197V102H230" />
          <Circle cx={115} cy={72} r={26} />
        </G>
        <Path
          d="M57 102L83 42L151 104L195 74"
          fill="none"
          stroke={blue.fill}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="1 6"
        />
        <G fill={blue.fill}>
          <Circle cx={57} cy={102} r={9} />
          <Circle cx={83} cy={42} r={9} />
          <Circle cx={151} cy={104} r={9} />
        </G>
        <G fill={orange.fill}>
          <Circle cx={159} cy={40} r={9} />
          <Circle cx={211} cy={60} r={9} />
        </G>
        <Circle cx={195} cy={74} r={5} fill={colors.text} />
      </Svg>
    </View>
  );
}
