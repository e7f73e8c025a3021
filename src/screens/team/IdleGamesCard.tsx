import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { formatDate } from '../../domain/formatting/formatDate';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { GameListing } from '../../domain/game/game';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDateStyle } from '../../state/StoresContext';
import { ActionRow } from '../../ui/controls/ListRow';
import { Card } from '../../ui/layout/Card';
import { useColors } from '../../ui/theme/theme';
import { formatCount } from '../../domain/formatting/format';

/** Links to the newest game that is left out of possession. The next follows once it is answered. */
export function IdleGamesCard({ listings }: { listings: GameListing[] }): ReactNode {
  const navigation = useNavigation();
  const dateStyle = useDateStyle();
  const backgroundColor = useColors().warningMuted;
  const [listing] = listings;
  if (!listing) {
    return null;
  }
  return (
    <Card style={{ backgroundColor }}>
      <ActionRow
        icon={ClockAlert}
        title={`Possession leaves out ${formatCount(listings.length, 'game')}`}
        subtitle={`Check the clock in ${formatScoreline(listing)}, ${formatDate(listing.playedAt, dateStyle)}. It ran for a long time with no tap.`}
        onPress={() => navigation.pushRoute({ name: 'summary', gameId: listing.id })}
        testID="team.idleGame"
      />
    </Card>
  );
}
