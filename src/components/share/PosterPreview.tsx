import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { FIXED_COLORS, RADIUS } from '../../ui/theme/tokens';
import { POSTER_SIZE } from './Poster';

interface PosterPreviewProps {
  poster: ReactNode;
  width: number;
  /** Receives a full-size copy of `poster`, which is laid out but clipped from view. */
  captureRef: Ref<HostInstance>;
}

export function PosterPreview({ poster, width, captureRef }: PosterPreviewProps): ReactNode {
  const scale = width / POSTER_SIZE.width;
  return (
    <View
      style={[styles.preview, { width, height: Math.floor(POSTER_SIZE.height * scale) }]}
      testID="share.preview"
    >
      <View style={[styles.scaledCopy, { transform: [{ scale }] }]}>{poster}</View>
      <View
        ref={captureRef}
        aria-hidden
        collapsable={false}
        style={styles.capturedCopy}
        testID="share.capturedCopy"
      >
        {poster}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.md },
  scaledCopy: { ...POSTER_SIZE, position: 'absolute', transformOrigin: 'left top' },
  capturedCopy: {
    ...POSTER_SIZE,
    position: 'absolute',
    top: '100%',
    backgroundColor: FIXED_COLORS.headerBase,
  },
});
