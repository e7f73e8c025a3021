import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';
import type { GameList } from '../../domain/game/game';
import { useGameList } from '../../state/queries/useGameList';
import { IconButton } from '../../ui/controls/IconButton';
import { AddResultButton } from './AddResultButton';
import { EmptyHistory } from './EmptyHistory';
import { HistoryList } from './HistoryList';
import { SearchBar } from './SearchBar';

/**
 * The launch reads only this many games. A search or the first scroll reads the rest, because a
 * list that jumps to its end does not always call `onEndReached`.
 */
const FIRST_PAGE_SIZE = 30;

interface SearchableHistoryProps {
  gameList: GameList;
  onRequestAllGames(): void;
}

function SearchableHistory({ gameList, onRequestAllGames }: SearchableHistoryProps): ReactNode {
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);

  function openSearch(): void {
    onRequestAllGames();
    setQuery('');
  }

  return (
    <>
      {query === null ? (
        <TabTitleBar
          title="History"
          action={
            <View style={styles.actions}>
              <AddResultButton />
              <IconButton
                icon={Search}
                variant="filled"
                label="Search games"
                onPress={openSearch}
                testID="history.search"
              />
            </View>
          }
        />
      ) : (
        <SearchBar query={query} onChangeQuery={setQuery} onCancel={() => setQuery(null)} />
      )}
      <HistoryList gameList={gameList} query={query ?? ''} onScroll={onRequestAllGames} />
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const [needsAllGames, setNeedsAllGames] = useState(false);
  const gameList = useGameList(needsAllGames ? undefined : FIRST_PAGE_SIZE);
  const isEmpty = gameList.listings.length === 0 && gameList.damagedGameIds.length === 0;
  return (
    <Screen hasTextField testID="history">
      {isEmpty ? (
        <>
          <TabTitleBar title="History" />
          <EmptyHistory />
        </>
      ) : (
        <SearchableHistory gameList={gameList} onRequestAllGames={() => setNeedsAllGames(true)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});
