import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

interface IconProps {
  glyph: LucideIcon;
  size?: number;
  color?: string;
  isFilled?: boolean;
}

/** A decorative icon. Memoized, because an SVG costs more to render than the text beside it. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 22,
  color,
  isFilled = false,
}: IconProps): ReactNode {
  const colors = useColors();
  const strokeColor = color ?? colors.text;
  return (
    <View aria-hidden>
      <Glyph size={size} color={strokeColor} fill={isFilled ? strokeColor : 'none'} />
    </View>
  );
});
