import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { TeamIdentity } from '../../domain/teams/team';
import { estimateTextWidth } from '../../ui/text/textWidth';
import { TEAM_COLOR_TOKENS } from '../../ui/theme/teamColors';
import { Text } from '../../ui/theme/Text';
import { useScheme } from '../../ui/theme/theme';
import { FIXED_COLORS, FONTS } from '../../ui/theme/tokens';
import { getInitials } from './initials';

const RIGHT_HALF_PATH = 'M50 0C62 6 77 10.5 93.5 11.3V49C93.5 74 75 89 50 100';
const SHIELD_PATH = `${RIGHT_HALF_PATH}C25 89 6.5 74 6.5 49V11.3C23 10.5 38 6 50 0Z`;

// Fractions of the crest's size.
const MAX_FONT_SIZE = 0.56;
const MAX_INITIALS_WIDTH = 0.56;
const INITIALS_BOTTOM_PADDING = 0.1;

/** Memoized apart from `Crest`, whose `identity` is a new object after each read of a list. */
const Shield = memo(function Shield({ fill, size }: { fill: string; size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={SHIELD_PATH} fill={fill} />
      <Path d={RIGHT_HALF_PATH} fill={FIXED_COLORS.crestShade} />
    </Svg>
  );
});

interface CrestProps {
  identity: TeamIdentity;
  /** The width and the height. */
  size: number;
  /** True on the header gradient, which is dark in both themes. */
  isOnHeader?: boolean;
}

/** A decorative shield in a team's color, with its initials. */
export function Crest({ identity, size, isOnHeader = false }: CrestProps): ReactNode {
  const scheme = useScheme();
  const { fill, onFill } = TEAM_COLOR_TOKENS[identity.color][isOnHeader ? 'dark' : scheme];
  const initials = getInitials(identity.name);
  const widthInEms = estimateTextWidth(initials, { fontFamily: FONTS.numberBold, fontSize: 1 });
  const fontSize = size * Math.min(MAX_FONT_SIZE, MAX_INITIALS_WIDTH / widthInEms);
  return (
    <View aria-hidden style={{ width: size, height: size }} testID="crest">
      <Shield fill={fill} size={size} />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.initials,
          { paddingBottom: size * INITIALS_BOTTOM_PADDING },
        ]}
      >
        <Text variant="count" size={fontSize} color={onFill} allowFontScaling={false}>
          {initials}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { alignItems: 'center', justifyContent: 'center' },
});
