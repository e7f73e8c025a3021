import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { StatEvent } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import type { PlayerField } from '../../domain/players/attribution';
import { getTileDetails } from '../../domain/players/playerNames';
import { listPlayerOptions } from '../../domain/players/roster';
import { useSheetContentWidth } from '../../navigation/SheetHost';
import { usePlayerDirectory } from '../../state/queries/usePlayers';
import { useStores } from '../../state/StoresContext';
import { ControlGroup } from '../../ui/controls/ControlGroup';
import { MaxFontScaleContext, useFontScale } from '../../ui/theme/Text';
import { ActionTile, PlayerTile } from './PlayerTiles';
import { calculateTileSize, TILE_GAP } from './tileLayout';

const MAX_FONT_SCALE = 1.2;

interface PlayerGridProps {
  game: Game;
  event: StatEvent;
  field: PlayerField;
  onSelect(playerId: string): void;
  onAdd(): void;
}

/** The order never depends on the event, so that the thumb can learn it: the scorer is disabled, not removed. */
export function PlayerGrid({ game, event, field, onSelect, onAdd }: PlayerGridProps): ReactNode {
  const stores = useStores();
  // Read once, so that no tile moves while the sheet closes.
  const [{ mainPlayers, otherPlayers }] = useState(() =>
    listPlayerOptions(stores.rosterStore.getState(), game, event.side),
  );
  const directory = usePlayerDirectory();
  const [isExpanded, setIsExpanded] = useState(false);
  const tiles = useMemo(
    () =>
      (isExpanded ? [...mainPlayers, ...otherPlayers] : mainPlayers).map((player) => ({
        id: player.id,
        details: getTileDetails(player, directory),
      })),
    [isExpanded, mainPlayers, otherPlayers, directory],
  );
  const names = useMemo(() => tiles.flatMap(({ details }) => details.name ?? []), [tiles]);
  const hasMore = !isExpanded && otherPlayers.length > 0;
  const size = calculateTileSize({
    tileCount: tiles.length + (hasMore ? 2 : 1),
    width: useSheetContentWidth(),
    windowHeight: useSafeAreaFrame().height,
    fontScale: useFontScale(MAX_FONT_SCALE),
  });

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <ControlGroup label="Players" style={styles.grid}>
        {tiles.map(({ id, details }) => (
          <PlayerTile
            key={id}
            details={details}
            siblingNames={names}
            color={game.teams[event.side].color}
            size={size}
            isSelected={id === event[field]}
            isDisabled={field === 'assistPlayerId' && id === event.playerId}
            onPress={() => onSelect(id)}
          />
        ))}
        {hasMore && (
          <ActionTile
            icon={Ellipsis}
            label="More"
            spokenLabel="More players"
            size={size}
            onPress={() => setIsExpanded(true)}
            testID="player.more"
          />
        )}
        <ActionTile
          icon={Plus}
          label={tiles.length === 0 && !hasMore ? 'Add a player' : 'Add'}
          spokenLabel="Add a player"
          size={size}
          onPress={onAdd}
          testID="player.add"
        />
      </ControlGroup>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
