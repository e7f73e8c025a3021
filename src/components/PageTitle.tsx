import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentLayout } from '../ui/layout/layout';
import { FittedText } from '../ui/text/FittedText';
import { estimateTextWidth } from '../ui/text/textWidth';
import { Text, TYPOGRAPHY } from '../ui/theme/Text';
import { FIXED_COLORS, SPACING } from '../ui/theme/tokens';

export const PAGE_EMBLEM_SIZE = 54;
const GAP = 14;

interface PageTitleProps {
  /** A crest or an icon, at most `PAGE_EMBLEM_SIZE` wide. */
  emblem: ReactNode;
  title: string;
  subtitle: string;
  testID: string;
}

/** The name at the top of a page, on the header gradient of `CollapsingHeaderList`. */
export function PageTitle({ emblem, title, subtitle, testID }: PageTitleProps): ReactNode {
  const width = useContentLayout().width - 2 * SPACING.xs - PAGE_EMBLEM_SIZE - GAP;
  const fitsOneLine = estimateTextWidth(title, TYPOGRAPHY.screenTitle) <= width;
  return (
    <View style={styles.row}>
      {emblem}
      <View style={styles.text}>
        <FittedText
          role="heading"
          text={title}
          variant={fitsOneLine ? 'screenTitle' : 'title'}
          width={width}
          maxLines={2}
          color={FIXED_COLORS.onHeader}
          testID={testID}
        />
        <Text variant="caption" color={FIXED_COLORS.onHeaderMuted}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

/** The same name in the top bar, once the header has scrolled away. */
export function CollapsedPageTitle({ title }: { title: string }): ReactNode {
  return <FittedText text={title} variant="heading" color={FIXED_COLORS.onHeader} align="center" />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingTop: SPACING.sm },
  text: { flex: 1 },
});
