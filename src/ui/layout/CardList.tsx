import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { SectionList, View, type ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { CARD_PADDING, Divider } from './Card';
import { useContentLayout } from './layout';
import { SectionTitle } from './Section';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

export interface ListSection<Item> {
  key: string;
  title?: string;
  data: Item[];
}

export interface CardListContent<Item> {
  sections: ListSection<Item>[];
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** False draws no line between two items. Defaults to true. */
  hasDividers?: boolean;
  /** The number of items and section headers in the first render. Defaults to 10. */
  initialNumToRender?: number;
  testID: string;
}

interface CardListProps<Item>
  extends CardListContent<Item>, Pick<ScrollViewProps, 'onScroll' | 'bounces'> {
  /** The header and the footer span the full width, unlike the sections. */
  header?: ReactElement;
  footer?: ReactElement;
  paddingBottom: number;
  /** The list scrolls to its top when this changes, and keeps its rows mounted. */
  scrollResetKey?: string;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} />;
}

/** A virtualized list in which each section looks like one card. */
export function CardList<Item>({
  getItemKey,
  renderItem,
  hasDividers = true,
  header,
  footer,
  paddingBottom,
  scrollResetKey,
  ...props
}: CardListProps<Item>): ReactNode {
  const styles = useStyles();
  const marginHorizontal = useContentLayout().paddingHorizontal;
  const listRef = useRef<SectionList<Item, ListSection<Item>>>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
    }
  }, [scrollResetKey]);

  return (
    <SectionList<Item, ListSection<Item>>
      {...props}
      ref={listRef}
      keyExtractor={getItemKey}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderSectionHeader={({ section: { title } }) =>
        title === undefined ? (
          <View style={styles.untitledHeader} />
        ) : (
          <View style={[styles.sectionHeader, { marginHorizontal }]}>
            <SectionTitle title={title} />
          </View>
        )
      }
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
            { marginHorizontal },
          ]}
        >
          {hasDividers && index > 0 && <Divider />}
          {renderItem(item)}
        </View>
      )}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  sectionHeader: { paddingTop: 20, paddingBottom: SPACING.sm },
  untitledHeader: { height: SPACING.xs },
  row: { paddingHorizontal: CARD_PADDING, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  lastRow: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
}));
