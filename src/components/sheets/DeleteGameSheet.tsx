import type { ReactNode } from 'react';
import { formatDate, formatScoreline } from '../../domain/formatting/format';
import type { GameListing } from '../../domain/game/game';
import { removeGame } from '../../state/actions/gameActions';
import { useStores } from '../../state/StoresContext';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteGameSheetProps {
  gameId: string;
  /** Null for a damaged game. */
  listing: Pick<GameListing, 'teams' | 'score' | 'createdAt'> | null;
  onDeleted?(): void;
}

export function DeleteGameSheet({ gameId, listing, onDeleted }: DeleteGameSheetProps): ReactNode {
  const stores = useStores();
  const description = listing
    ? `${formatScoreline(listing.teams, listing.score)}, ${formatDate(listing.createdAt)}.`
    : 'Its saved data is damaged.';

  function handleConfirm(): boolean {
    const isDeleted = removeGame(stores, gameId);
    if (isDeleted) {
      onDeleted?.();
    }
    return isDeleted;
  }

  return (
    <ConfirmSheet
      title="Delete this game?"
      message={`${description} This can’t be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleConfirm}
    />
  );
}
