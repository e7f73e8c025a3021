import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { groupByDay } from '../../domain/competitions/competitionReport';
import { formatDate } from '../../domain/formatting/formatDate';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { GameListing } from '../../domain/game/game';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDateStyle } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { Card, useCardContentWidth } from '../../ui/layout/Card';
import { DividedRows } from '../../ui/layout/DividedRows';
import { Section } from '../../ui/layout/Section';
import { SPACING } from '../../ui/theme/tokens';
import { ResultLine } from './ResultLine';
import { usePagedItems } from './usePagedItems';

const ResultRow = memo(function ResultRow({ listing }: { listing: GameListing }): ReactNode {
  const navigation = useNavigation();
  return (
    <Pressable
      label={formatScoreline(listing)}
      onPress={() => navigation.pushRoute({ name: 'summary', gameId: listing.id })}
      feedback="opacity"
      style={styles.row}
      testID="competition.resultRow"
    >
      <ResultLine listing={listing} width={useCardContentWidth()} />
    </Pressable>
  );
});

export function ResultsPane({ results }: { results: GameListing[] }): ReactNode {
  const dateStyle = useDateStyle();
  const [shownResults, moreButton] = usePagedItems(results);
  return (
    <>
      {groupByDay(shownResults).map(({ playedAt, listings }) => (
        <Section key={playedAt} title={formatDate(playedAt, dateStyle)}>
          <Card>
            <DividedRows>
              {listings.map((listing) => (
                <ResultRow key={listing.id} listing={listing} />
              ))}
            </DividedRows>
          </Card>
        </Section>
      ))}
      {moreButton}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, justifyContent: 'center', paddingVertical: SPACING.sm },
});
