import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { CardList, type CardListContent } from '../ui/layout/CardList';
import { useContentLayout } from '../ui/layout/layout';
import { RADIUS, SPACING } from '../ui/theme/tokens';
import { TOP_BAR_HEIGHT } from './TopBar';
import { CollapsingTopBar, type CollapsingTopBarProps, type HeaderPhase } from './CollapsingTopBar';
import { HeaderGradient } from './HeaderGradient';

const COLLAPSE_OFFSET = 56;

interface CollapsingHeaderListProps<Item> extends CardListContent<Item> {
  topBar: CollapsingTopBarProps;
  /** Drawn on the gradient, below the top bar. */
  header: ReactNode;
  /** Drawn between the header and the sections. */
  children: ReactNode;
}

/** A list whose gradient header scrolls away under a fixed top bar. */
export function CollapsingHeaderList<Item>({
  topBar,
  header,
  children,
  ...content
}: CollapsingHeaderListProps<Item>): ReactNode {
  const { paddingTop, paddingHorizontal, paddingBottom } = useContentLayout();
  const [phase, setPhase] = useState<HeaderPhase>('expanded');

  function handleScroll({
    nativeEvent: { contentOffset },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const scrolledPhase = contentOffset.y > COLLAPSE_OFFSET ? 'collapsed' : 'scrolling';
    setPhase(contentOffset.y > 0 ? scrolledPhase : 'expanded');
  }

  const headerPadding = {
    paddingTop: paddingTop + TOP_BAR_HEIGHT,
    paddingHorizontal: paddingHorizontal + SPACING.xs,
  };
  return (
    <View style={styles.container}>
      <CollapsingTopBar {...topBar} phase={phase} />
      <CardList
        {...content}
        header={
          <>
            <View style={[styles.header, headerPadding]}>
              <HeaderGradient {...topBar.gradient} />
              {header}
            </View>
            <View style={[styles.content, { paddingHorizontal }]}>{children}</View>
          </>
        }
        paddingBottom={paddingBottom}
        onScroll={handleScroll}
        // A bounce would pull the header down from behind the white status bar text.
        bounces={false}
      />
    </View>
  );
}

/** The same header over a page whose content is all in `children`. */
export function CollapsingHeaderPage(
  props: Pick<CollapsingHeaderListProps<never>, 'topBar' | 'header' | 'children' | 'testID'>,
): ReactNode {
  return (
    <CollapsingHeaderList {...props} sections={[]} getItemKey={String} renderItem={() => <></>} />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: {
    overflow: 'hidden',
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.xl,
    borderBottomRightRadius: RADIUS.xl,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.md },
});
