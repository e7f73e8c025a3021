import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DatabaseErrorCause } from '../database/databaseErrors';
import type { SystemBars } from '../services/device';
import { Button } from '../ui/controls/Button';
import { EmptyState } from '../ui/layout/EmptyState';
import { useContentLayout } from '../ui/layout/layout';
import { ScreenScrollView } from '../components/Screen';
import { useScheme } from '../ui/theme/theme';

const CAUSE_MESSAGES: Record<DatabaseErrorCause, string> = {
  storageFull: 'This phone is out of storage. Free some space, then try again.',
  newerVersion:
    'Your games were saved by a newer version of Team Stats. Update the app to open them.',
  damaged:
    'The file that holds your games is damaged. If trying again doesn’t help and you have a backup, reinstall the app and restore it.',
  unknown: 'The phone’s storage didn’t respond. Restart the phone, then try again.',
};

export interface RetryProps {
  systemBars: SystemBars;
  onRetry(): void;
}

interface ErrorScreenProps extends RetryProps {
  title: string;
  message: string;
  actionLabel: string;
}

function ErrorScreen({
  title,
  message,
  actionLabel,
  systemBars,
  onRetry,
}: ErrorScreenProps): ReactNode {
  const { paddingTop } = useContentLayout();
  const scheme = useScheme();
  useEffect(() => {
    systemBars.setStatusBarScheme(scheme);
  }, [systemBars, scheme]);
  return (
    <View style={[styles.screen, { paddingTop }]}>
      <ScreenScrollView>
        <EmptyState icon={TriangleAlert} isWarning title={title} message={message}>
          <Button label={actionLabel} onPress={onRetry} testID="error.retry" />
        </EmptyState>
      </ScreenScrollView>
    </View>
  );
}

export function DatabaseErrorScreen({
  cause,
  ...props
}: RetryProps & { cause: DatabaseErrorCause }): ReactNode {
  return (
    <ErrorScreen
      {...props}
      title="Couldn’t open your games"
      message={`Nothing has been deleted. ${CAUSE_MESSAGES[cause]}`}
      actionLabel="Try again"
    />
  );
}

export function RenderErrorScreen(props: RetryProps): ReactNode {
  return (
    <ErrorScreen
      {...props}
      title="Something went wrong"
      message="Every tap you made is saved, and a running clock is still counting."
      actionLabel="Back to your games"
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
