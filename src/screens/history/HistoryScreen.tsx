import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { selectGameList, type GameList } from '../../database/gameQueries';
import { useFocusedQuery } from '../../navigation/useFocusedQuery';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabTitleBar } from '../../ui/TitleBar';
import { EmptyHistory } from './EmptyHistory';
import { HistoryList } from './HistoryList';
import { SearchBar } from './SearchBar';

function SearchableHistory({ gameList }: { gameList: GameList }): ReactNode {
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  return (
    <>
      {query === null ? (
        <TabTitleBar
          title="History"
          action={
            <IconButton
              icon={Search}
              variant="filled"
              label="Search games"
              onPress={() => setQuery('')}
              testID="history.search"
            />
          }
        />
      ) : (
        <SearchBar query={query} onChangeQuery={setQuery} onCancel={() => setQuery(null)} />
      )}
      <HistoryList gameList={gameList} query={query ?? ''} />
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const gameList = useFocusedQuery(selectGameList);
  const isEmpty = gameList.listings.length === 0 && gameList.damagedGameIds.length === 0;
  return (
    <Screen hasTextField testID="history">
      {isEmpty ? (
        <>
          <TabTitleBar title="History" />
          <EmptyHistory />
        </>
      ) : (
        <SearchableHistory gameList={gameList} />
      )}
    </Screen>
  );
}
