import { useMemo, useState, type ReactNode } from 'react';
import { ShareSheet } from '../../../components/share/ShareSheet';
import { findOpenCheck } from '../../../domain/checks/gameChecks';
import type { GameRecord } from '../../../domain/game/game';
import { getPeriodName } from '../../../domain/periods/periods';
import { hasPlayerEvents } from '../../../domain/players/playerCounts';
import { createGameReport } from '../../../domain/statistics/gameReport';
import { getGameFileName } from '../../../serialization/fileNames';
import { formatSummaryText } from '../../../serialization/text/summaryText';
import { readDateStyle } from '../../../state/clock';
import { useSharedPlayerDirectory } from '../../../state/queries/usePlayers';
import { useStores } from '../../../state/StoresContext';
import { Chip, ChipGroup } from '../../../ui/controls/Chip';
import { Notice } from '../Notice';
import { GamePoster } from './GamePoster';
import { listGameSpreadsheets } from './gameSpreadsheets';

interface GameShareSheetProps {
  record: GameRecord;
  /** The game timestamp at which a running game is shared. */
  timestamp: number;
  /** A period to offer in place of the full game. */
  offeredPeriod: number | null;
}

export function GameShareSheet({
  record,
  timestamp,
  offeredPeriod,
}: GameShareSheetProps): ReactNode {
  const { game } = record;
  const stores = useStores();
  const [period, setPeriod] = useState<number | null>(null);
  const playerDirectory = useSharedPlayerDirectory();
  const report = useMemo(
    () => createGameReport(record, { period, timestamp, playerDirectory }),
    [record, period, timestamp, playerDirectory],
  );
  return (
    <ShareSheet
      title="Share this game"
      poster={<GamePoster report={report} />}
      pictureFileName={getGameFileName(game, 'result', 'png')}
      createText={() => formatSummaryText(report, readDateStyle(stores))}
      spreadsheets={listGameSpreadsheets(stores, record, timestamp)}
      hasPlayers={hasPlayerEvents(record.events)}
    >
      {findOpenCheck(record, timestamp) && (
        <Notice
          text="There’s a question at the top of Stats. Your answer may change these figures."
          testID="share.openCheck"
        />
      )}
      {offeredPeriod !== null && (
        <ChipGroup label="What to share">
          {[null, offeredPeriod].map((option) => (
            <Chip
              key={option}
              label={option === null ? 'Full game' : getPeriodName(game, option)}
              isSelected={option === period}
              isOnSurface
              onPress={() => setPeriod(option)}
              testID={`share.period.${option ?? 'all'}`}
            />
          ))}
        </ChipGroup>
      )}
    </ShareSheet>
  );
}
