import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/controls/Button';
import { FormScrollView } from '../ui/layout/FormScrollView';
import { useContentLayout } from '../ui/layout/layout';
import { SheetHeading } from '../ui/layout/SheetHeading';
import { useTransitionEnd } from '../ui/theme/motion';
import { SPACING } from '../ui/theme/tokens';
import { SheetKeyContext, useNavigation, useNavigationState } from './NavigationContext';
import { SheetPanel, useSheetBodyWidth } from './SheetPanel';

export const SHEET_PADDING = 20;

/** Returns the width that a sheet's content can use. */
export function useSheetContentWidth(): number {
  return useSheetBodyWidth() - 2 * SHEET_PADDING;
}

function SheetBody({ children }: PropsWithChildren): ReactNode {
  const { paddingBottom } = useContentLayout();
  return (
    <FormScrollView contentStyle={[styles.content, { paddingBottom }]}>{children}</FormScrollView>
  );
}

function DiscardPrompt(): ReactNode {
  const navigation = useNavigation();
  return (
    <SheetBody>
      <SheetHeading title="Discard your changes?" message="What you entered hasn’t been saved." />
      <Button
        label="Discard"
        variant="dangerMuted"
        onPress={navigation.confirmDiscard}
        testID="discard.confirm"
      />
      <Button
        label="Keep editing"
        onPress={navigation.closeDiscardPrompt}
        testID="discard.cancel"
      />
    </SheetBody>
  );
}

interface SheetHostProps {
  /** Drawn above the scrim while a sheet is open. */
  toastOverlay: ReactNode;
}

/**
 * Draws the one bottom sheet over every screen. It is a view rather than a Modal, because iOS
 * cannot present a Modal or a system dialog while another Modal is being dismissed. While the
 * discard prompt is open, the sheet is hidden but mounted, so its form keeps its state.
 */
export function SheetHost({ toastOverlay }: SheetHostProps): ReactNode {
  const navigation = useNavigation();
  const sheet = useNavigationState((state) => state.sheet);
  const discardPrompt = useNavigationState((state) => state.discardPrompt);
  useTransitionEnd(sheet?.isOpen === false, navigation.unmountSheet);
  useTransitionEnd(discardPrompt?.isOpen === false, navigation.unmountDiscardPrompt);
  return (
    <>
      {sheet && (
        <SheetPanel
          // A native view ignores a static opacity or transform once Animated has driven it.
          key={sheet.isRapid ? 'static' : 'animated'}
          isShown={sheet.isOpen && !discardPrompt?.isOpen}
          isRapid={sheet.isRapid}
          onDismiss={sheet.isDismissible ? () => navigation.requestClose(sheet.key) : undefined}
          toastOverlay={toastOverlay}
        >
          <SheetBody key={sheet.key}>
            <SheetKeyContext value={sheet.key}>{sheet.content}</SheetKeyContext>
          </SheetBody>
        </SheetPanel>
      )}
      {discardPrompt && (
        <SheetPanel
          isShown={discardPrompt.isOpen}
          onDismiss={navigation.closeDiscardPrompt}
          toastOverlay={toastOverlay}
        >
          <DiscardPrompt />
        </SheetPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xl, paddingHorizontal: SHEET_PADDING },
});
