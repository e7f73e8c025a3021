import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTitleBarPadding } from '../../components/TitleBar';
import { TopBar } from '../../components/TopBar';
import { hasOpenSheet } from '../../navigation/navigation';
import { useNavigationState } from '../../navigation/NavigationContext';
import { useIsFocused } from '../../state/FocusContext';
import { useStores } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { TextField } from '../../ui/controls/TextField';
import { Text } from '../../ui/theme/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';

interface SearchBarProps {
  query: string;
  onChangeQuery(query: string): void;
  onCancel(): void;
}

export function SearchBar({ query, onChangeQuery, onCancel }: SearchBarProps): ReactNode {
  const { backHandler } = useStores().services;
  const isUnderSheet = useNavigationState(hasOpenSheet);
  const handlesBack = useIsFocused() && !isUnderSheet;

  useEffect(() => {
    if (!handlesBack) {
      return;
    }
    return backHandler.addListener(() => {
      onCancel();
      return true;
    });
  }, [backHandler, handlesBack, onCancel]);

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
        placeholder="Team, sport or month"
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
