import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import type { ThemePreference } from '../domain/settings';
import type { SystemBars } from '../services/device';
import { COLORS, SchemeContext } from '../ui/theme/theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  systemBars: SystemBars;
}

export function ThemeProvider({
  preference,
  systemBars,
  children,
}: PropsWithChildren<ThemeProviderProps>): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    systemBars.setNavigationBarScheme(scheme);
  }, [systemBars, scheme]);

  return (
    <SchemeContext value={scheme}>
      <View
        style={[styles.root, { backgroundColor: COLORS[scheme].background }]}
        testID={`app.theme.${scheme}`}
      >
        {children}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
