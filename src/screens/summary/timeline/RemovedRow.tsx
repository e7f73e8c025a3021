import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SingleTapZone } from '../../../components/SingleTapZone';
import { Icon } from '../../../ui/theme/Icon';
import { Text } from '../../../ui/theme/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { MARKER_SIZE } from './RowMarker';
import { TimelineRow, type TimelineRowProps } from './TimelineRow';

/** A row that counts nowhere. `onPress` puts it back, which moves the next one under the finger. */
export function RemovedRow({ label, ...props }: Omit<TimelineRowProps, 'accessory'>): ReactNode {
  const styles = useStyles();
  const pill = (
    <View style={styles.pill}>
      <Icon glyph={Undo2} size={16} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.15}>
        Put back
      </Text>
    </View>
  );
  return (
    <SingleTapZone>
      <TimelineRow {...props} label={`Put back ${label}`} accessory={pill} />
    </SingleTapZone>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    height: MARKER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
