import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { formatCount } from '../../domain/formatting/format';
import { Button } from '../../ui/controls/Button';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

export interface Progress {
  completedCount: number;
  /** 0 until the number of games is known. */
  totalCount: number;
}

interface ProgressProps {
  title: string;
  progressStore: StoreApi<Progress>;
}

/** The only part of the sheet that re-renders after each batch. */
function ProgressStatus({ title, progressStore }: ProgressProps): ReactNode {
  const styles = useStyles();
  const { completedCount, totalCount } = useStore(progressStore);
  const percentage = totalCount === 0 ? 0 : Math.round((completedCount * 100) / totalCount);
  return (
    <>
      <SheetHeading
        title={title}
        message={
          totalCount === 0
            ? 'Getting ready…'
            : `${completedCount} of ${formatCount(totalCount, 'game')}`
        }
      />
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </>
  );
}

interface ProgressSheetProps extends ProgressProps {
  /** Absent for work that cannot be cancelled. */
  onCancel?: () => void;
}

export function ProgressSheet({ onCancel, ...props }: ProgressSheetProps): ReactNode {
  return (
    <>
      <ProgressStatus {...props} />
      {onCancel && (
        <Button label="Cancel" variant="secondary" onPress={onCancel} testID="progress.cancel" />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
