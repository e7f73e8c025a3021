import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { GameActions } from './GameActions';
import type { LiveLayout } from './liveLayout';
import { PauseResumeButton } from './PauseResumeButton';
import { PossessionButton } from './PossessionButton';
import { useLiveSides } from './useLiveSides';

export function BottomBar({ layout }: { layout: LiveLayout }): ReactNode {
  const styles = useStyles();
  const [leftSide, rightSide] = useLiveSides();
  const { hasTwoPanes, padding, gap, possessionButtonHeight } = layout;
  const frameStyle = hasTwoPanes
    ? [styles.pane, { paddingHorizontal: gap, paddingBottom: gap / 2 }]
    : [
        styles.bar,
        { paddingLeft: padding.left, paddingRight: padding.right, paddingBottom: padding.bottom },
      ];
  return (
    <View style={[frameStyle, { paddingTop: gap }]}>
      {layout.hasPossession && (
        <View style={[styles.possessionRow, { height: possessionButtonHeight, gap }]}>
          <PossessionButton side={leftSide} layout={layout} />
          <PauseResumeButton layout={layout} />
          <PossessionButton side={rightSide} layout={layout} />
        </View>
      )}
      <GameActions width={layout.barWidth} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  pane: { borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  possessionRow: { flexDirection: 'row' },
}));
