import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameList } from '../../domain/game/game';
import { groupByMonth, searchListings } from '../../domain/game/listings';
import { useNavigation } from '../../navigation/NavigationContext';
import { getUnfinishedGame } from '../../state/stores';
import { useGameStore } from '../../state/StoresContext';
import { ActionRow } from '../../ui/controls/ListRow';
import { Card } from '../../ui/layout/Card';
import { CardList } from '../../ui/layout/CardList';
import { EmptyState } from '../../ui/layout/EmptyState';
import { useContentLayout } from '../../ui/layout/layout';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../ui/theme/tokens';
import { GameRow } from './GameRow';
import { NewGameButton } from './NewGameButton';
import { UnfinishedGameCard } from './UnfinishedGameCard';

/** Lets the last row scroll clear of the New Game button. */
const BUTTON_CLEARANCE = 84;

interface HistoryListProps {
  gameList: GameList;
  query: string;
  onScroll(): void;
}

export function HistoryList({
  gameList: { listings, damagedGameIds },
  query,
  onScroll,
}: HistoryListProps): ReactNode {
  const navigation = useNavigation();
  const { paddingHorizontal } = useContentLayout();
  const unfinishedGameId = useGameStore((state) => getUnfinishedGame(state)?.id);
  const matches = useMemo(() => searchListings(listings, query), [listings, query]);
  const sections = useMemo(
    () =>
      groupByMonth(matches.filter(({ id }) => id !== unfinishedGameId)).map((group) => ({
        key: group.title,
        title: group.title,
        data: group.listings,
      })),
    [matches, unfinishedGameId],
  );
  const unfinishedListing = matches.find(({ id }) => id === unfinishedGameId);
  const hasNoResults = query !== '' && matches.length === 0;
  const hasHeaderContent = unfinishedListing !== undefined || hasNoResults;

  const header = (
    <View style={[styles.header, !hasHeaderContent && styles.emptyHeader, { paddingHorizontal }]}>
      {unfinishedListing && <UnfinishedGameCard listing={unfinishedListing} />}
      {hasNoResults && (
        <EmptyState
          icon={SearchX}
          title="No games found"
          message={`Nothing matches “${query.trim()}”. Try another team, sport, competition, month or year.`}
        />
      )}
    </View>
  );

  const footer = (
    <View style={[styles.footer, { paddingHorizontal }]}>
      {damagedGameIds.map((gameId) => (
        <Card key={gameId}>
          <ActionRow
            icon={TriangleAlert}
            title="A game couldn’t be read"
            subtitle="Your other games are not affected"
            onPress={() => navigation.pushRoute({ name: 'summary', gameId })}
            testID="history.damagedGame"
          />
        </Card>
      ))}
    </View>
  );

  return (
    <View style={styles.container}>
      <CardList
        scrollResetKey={query}
        sections={sections}
        getItemKey={(listing) => listing.id}
        renderItem={(listing) => <GameRow listing={listing} />}
        header={header}
        footer={footer}
        onScroll={onScroll}
        paddingBottom={BUTTON_CLEARANCE}
        testID="history.list"
      />
      <NewGameButton style={[styles.floatingButton, { right: paddingHorizontal }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingTop: SPACING.xs },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
  emptyHeader: { marginTop: -SPACING.lg },
  floatingButton: {
    position: 'absolute',
    bottom: SPACING.lg,
    paddingHorizontal: 20,
    borderRadius: RADIUS.xl,
    boxShadow: FLOATING_SHADOW,
  },
});
