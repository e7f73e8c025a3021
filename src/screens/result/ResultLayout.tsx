import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { CancelButton, StackTitleBar, TitleBarButton } from '../../components/TitleBar';
import { Button } from '../../ui/controls/Button';
import { useContentLayout } from '../../ui/layout/layout';
import { SPACING } from '../../ui/theme/tokens';

interface ResultLayoutProps {
  title: string;
  closeLabel?: string;
  /** The button before Save. */
  secondaryButton: ReactNode;
  onSave(): void;
  /** A new value remounts the fields and scrolls them to the top. */
  formKey?: number;
}

/** In a short window the buttons scroll with the fields, and Save moves to the title bar. */
export function ResultLayout({
  title,
  closeLabel,
  secondaryButton,
  onSave,
  formKey,
  children,
}: PropsWithChildren<ResultLayoutProps>): ReactNode {
  const { isShort } = useContentLayout();
  const saveProps = { label: 'Save', onPress: onSave, testID: 'result.save' };
  return (
    <Screen hasTextField testID="result">
      <StackTitleBar
        title={title}
        left={<CancelButton label={closeLabel} testID="result.cancel" />}
        right={isShort ? <TitleBarButton side="right" {...saveProps} /> : null}
      />
      <ScreenScrollView key={formKey}>
        {children}
        {isShort && secondaryButton}
      </ScreenScrollView>
      {!isShort && (
        <ScreenFooter>
          <View style={styles.buttons}>
            <View style={styles.secondaryButton}>{secondaryButton}</View>
            <Button {...saveProps} style={styles.saveButton} />
          </View>
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
  saveButton: { flexGrow: 3 },
});
