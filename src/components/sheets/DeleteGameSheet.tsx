import type { ReactNode } from 'react';
import { formatDate } from '../../domain/formatting/formatDate';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { GameFacts } from '../../domain/game/game';
import { removeGame } from '../../state/actions/gameActions';
import { readDateStyle } from '../../state/clock';
import { useStores } from '../../state/StoresContext';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteGameSheetProps {
  gameId: string;
  /** Null for a damaged game. */
  listing: GameFacts | null;
  onDeleted?(): void;
}

export function DeleteGameSheet({ gameId, listing, onDeleted }: DeleteGameSheetProps): ReactNode {
  const stores = useStores();
  const description = listing
    ? `${formatScoreline(listing)}, ${formatDate(listing.playedAt, readDateStyle(stores))}.`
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
