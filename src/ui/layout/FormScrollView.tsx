import {
  createContext,
  use,
  useCallback,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  StyleSheet,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollView as NativeScrollView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { getRevealOffset } from './revealOffset';

type ViewRef = RefObject<HostInstance | null>;

const RevealContext = createContext<(viewRef: ViewRef) => void>(() => {});

/** Returns a function that scrolls a view into the visible part of the enclosing FormScrollView. */
export function useRevealView(): (viewRef: ViewRef) => void {
  return use(RevealContext);
}

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
}

/** Keeps the last revealed view visible when the keyboard shrinks the scroll view, as iOS does not. */
export function FormScrollView({
  contentStyle,
  children,
}: PropsWithChildren<FormScrollViewProps>): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof NativeScrollView>>(null);
  const contentRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const lastRevealedRef = useRef<ViewRef>(null);

  const revealView = useCallback((viewRef: ViewRef) => {
    lastRevealedRef.current = viewRef;
    if (contentRef.current && viewportRef.current.height > 0) {
      viewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        scrollViewRef.current?.scrollTo({
          y: getRevealOffset({ top, height }, viewportRef.current),
        });
      });
    }
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const previousHeight = viewportRef.current.height;
    const hasGrown = previousHeight > 0 && nativeEvent.layout.height >= previousHeight;
    viewportRef.current.height = nativeEvent.layout.height;
    if (lastRevealedRef.current && !hasGrown) {
      revealView(lastRevealedRef.current);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={32}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.container, contentStyle]}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
