import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTransitionProgress } from '../ui/theme/motion';
import { BackButton } from './BackButton';
import { useContentLayout } from '../ui/layout/layout';
import { FIXED_COLORS, SPACING } from '../ui/theme/tokens';
import { TopBar } from './TopBar';
import { HeaderGradient, type HeaderGradientProps } from './HeaderGradient';

/** `scrolling` from the first point of scroll, `collapsed` once the header's content is hidden. */
export type HeaderPhase = 'expanded' | 'scrolling' | 'collapsed';

export interface CollapsingTopBarProps {
  gradient: HeaderGradientProps;
  actions: ReactNode;
  expandedTitle?: ReactNode;
  collapsedTitle: ReactNode;
  backTestID: string;
}

export function CollapsingTopBar({
  phase,
  gradient,
  actions,
  expandedTitle,
  collapsedTitle,
  backTestID,
}: CollapsingTopBarProps & { phase: HeaderPhase }): ReactNode {
  const { paddingTop, paddingHorizontal } = useContentLayout();
  const opacity = useTransitionProgress(phase !== 'expanded');
  return (
    <View style={[styles.bar, { paddingTop, paddingHorizontal: paddingHorizontal - SPACING.xs }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, { opacity }]}>
        <HeaderGradient {...gradient} />
      </Animated.View>
      <TopBar left={<BackButton testID={backTestID} />} right={actions}>
        {phase === 'collapsed' ? collapsedTitle : expandedTitle}
      </TopBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, paddingBottom: SPACING.xs },
  // On Android, gesture-handler passes touches through a view that has no background.
  background: { backgroundColor: FIXED_COLORS.headerBase },
});
