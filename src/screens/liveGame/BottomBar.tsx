import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { GameActions } from './GameActions';
import type { LiveLayout } from './liveLayout';
import { PauseResumeButton } from './PauseResumeButton';
import { PossessionButton } from './PossessionButton';

export function BottomBar({ layout }: { layout: LiveLayout }): ReactNode {
  const styles = useStyles();
  const { hasTwoPanes, padding, margin, gap, possessionButtonHeight, buttonScale } = layout;
  const frameStyle = hasTwoPanes
    ? [styles.pane, { paddingHorizontal: gap, paddingBottom: gap / 2 }]
    : [styles.bar, { paddingHorizontal: margin, paddingBottom: padding.bottom }];
  return (
    <View style={[frameStyle, { paddingTop: gap }]}>
      <View style={[styles.possessionRow, { height: possessionButtonHeight, gap }]}>
        <PossessionButton side={1} scale={buttonScale} />
        <PauseResumeButton scale={buttonScale} />
        <PossessionButton side={2} scale={buttonScale} />
      </View>
      <GameActions />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  pane: { borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  possessionRow: { flexDirection: 'row' },
}));
