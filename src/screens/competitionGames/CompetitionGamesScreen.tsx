import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenFooter } from '../../components/Screen';
import { CancelButton, StackTitleBar } from '../../components/TitleBar';
import { useCloseWhenMissing } from '../../components/useCloseWhenMissing';
import type { Competition } from '../../domain/competitions/competition';
import { listEligibleResults } from '../../domain/competitions/standings';
import { formatCount } from '../../domain/formatting/format';
import type { GameListing } from '../../domain/game/game';
import { searchListings } from '../../domain/game/listings';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { isolateName } from '../../domain/teams/names';
import { isSameSport } from '../../domain/teams/recordSport';
import { useCloseScreen } from '../../navigation/NavigationContext';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import {
  changeCompetitionGames,
  type GameSelection,
} from '../../state/actions/teams/competitionActions';
import { useCompetition } from '../../state/queries/useCompetitions';
import { useListings } from '../../state/queries/useListings';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { TextField } from '../../ui/controls/TextField';
import { CardList, type ListSection } from '../../ui/layout/CardList';
import { EmptyState } from '../../ui/layout/EmptyState';
import { useContentLayout } from '../../ui/layout/layout';
import { SPACING } from '../../ui/theme/tokens';
import { GameChoiceRow } from './GameChoiceRow';

function listSections(listings: GameListing[], name: string): ListSection<GameListing>[] {
  return [
    {
      key: 'none',
      title: 'Not in a competition',
      data: listings.filter(({ competition }) => competition === null),
    },
    {
      key: 'own',
      title: `In ${isolateName(name)}`,
      data: listings.filter(({ competition }) => competition === name),
    },
    {
      key: 'other',
      title: 'Move from another competition',
      data: listings.filter(({ competition }) => competition !== null && competition !== name),
    },
  ].filter(({ data }) => data.length > 0);
}

function getSaveLabel({ added, removed }: GameSelection): string {
  if (removed.length === 0) {
    return added.length === 0 ? 'Add games' : `Add ${formatCount(added.length, 'game')}`;
  }
  return added.length === 0
    ? `Remove ${formatCount(removed.length, 'game')}`
    : `Add ${added.length}, remove ${removed.length}`;
}

function toggleId(ids: ReadonlySet<string>, id: string): Set<string> {
  return new Set(ids.has(id) ? Array.from(ids).filter((other) => other !== id) : [...ids, id]);
}

function GameChecklist({ competition }: { competition: Competition }): ReactNode {
  const stores = useStores();
  const closeScreen = useCloseScreen();
  const { paddingHorizontal } = useContentLayout();
  const listings = useListings();
  const [query, setQuery] = useState('');
  const results = useMemo(
    () => listEligibleResults(competition, listings),
    [competition, listings],
  );
  const matches = useMemo(() => searchListings(results, query), [results, query]);
  const isMember = (listing: GameListing): boolean => listing.competition === competition.name;
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(results.filter(isMember).map(({ id }) => id)),
  );
  const toggleGame = useCallback((id: string) => setSelectedIds((ids) => toggleId(ids, id)), []);
  const selection = {
    added: results.filter((listing) => !isMember(listing) && selectedIds.has(listing.id)),
    removed: results.filter((listing) => isMember(listing) && !selectedIds.has(listing.id)),
  };
  const hasChanges = selection.added.length + selection.removed.length > 0;
  // Select all never takes a game of another competition or sport.
  const sport = { ...competition, hasScoringOverride: true };
  const freeIds = matches
    .filter((listing) => listing.competition === null && isSameSport(listing, sport))
    .map(({ id }) => id);
  useDiscardGuard(hasChanges);

  function saveSelection(): void {
    const isSaved = changeCompetitionGames(stores, competition, selection);
    if (isSaved) {
      closeScreen();
    }
  }

  const searchRow = (
    <View style={[styles.searchRow, { paddingHorizontal }]}>
      <View style={styles.search}>
        <TextField
          label="Search games"
          placeholder="Search"
          value={query}
          onChangeText={setQuery}
          returnKeyType="search"
          testID="competitionGames.search"
        />
      </View>
      <Chip
        label="Select all"
        isDisabled={freeIds.every((id) => selectedIds.has(id))}
        onPress={() => setSelectedIds(new Set([...selectedIds, ...freeIds]))}
        testID="competitionGames.selectAll"
      />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={SearchX}
      title="No games found"
      message={
        results.length === 0
          ? `Finished games with ${getScoringSystem(competition).name} scoring will appear here.`
          : 'Try a team, a month or a year.'
      }
    />
  );
  return (
    <>
      <StackTitleBar
        title="Choose games"
        left={<CancelButton testID="competitionGames.cancel" />}
      />
      <CardList
        header={searchRow}
        footer={matches.length === 0 ? emptyState : undefined}
        sections={listSections(matches, competition.name)}
        getItemKey={(listing) => listing.id}
        renderItem={(listing) => (
          <GameChoiceRow
            listing={listing}
            isSelected={selectedIds.has(listing.id)}
            onToggle={toggleGame}
          />
        )}
        paddingBottom={SPACING.lg}
        testID="competitionGames.list"
      />
      <ScreenFooter>
        <Button
          label={getSaveLabel(selection)}
          isDisabled={!hasChanges}
          onPress={saveSelection}
          testID="competitionGames.save"
        />
      </ScreenFooter>
    </>
  );
}

/** Chooses which existing games are in a competition. */
export function CompetitionGamesScreen({
  competitionName,
}: {
  competitionName: string;
}): ReactNode {
  const competition = useCompetition(competitionName);
  useCloseWhenMissing(competition === null);
  return (
    <Screen hasTextField testID="competitionGames">
      {competition && <GameChecklist competition={competition} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  search: { flex: 1 },
});
