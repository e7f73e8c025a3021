import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTitleBarPadding } from '../../ui/TitleBar';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { TopBar } from '../../ui/TopBar';

interface SearchBarProps {
  query: string;
  onChangeQuery(query: string): void;
  onCancel(): void;
}

export function SearchBar({ query, onChangeQuery, onCancel }: SearchBarProps): ReactNode {
  const cancelButton = (
    <Pressable
      label="Cancel search"
      onPress={onCancel}
      feedback="opacity"
      style={styles.cancel}
      testID="history.cancelSearch"
    >
      <Text variant="label" isMuted>
        Cancel
      </Text>
    </Pressable>
  );
  return (
    <TopBar right={cancelButton} style={useTitleBarPadding()}>
      <TextField
        label="Search"
        placeholder="Team or sport"
        value={query}
        onChangeText={onChangeQuery}
        autoFocus
        returnKeyType="search"
        testID="history.searchField"
      />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  cancel: { height: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: SPACING.md },
});
