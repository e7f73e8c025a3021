import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function Dot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
