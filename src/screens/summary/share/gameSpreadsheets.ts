import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import List from 'lucide-react-native/icons/list';
import Users from 'lucide-react-native/icons/users';
import type { SpreadsheetOption } from '../../../components/share/SpreadsheetSheet';
import type { GameRecord } from '../../../domain/game/game';
import { getPeriodNoun } from '../../../domain/periods/periods';
import { hasPlayerEvents } from '../../../domain/players/playerCounts';
import {
  exportGameEvents,
  exportGamePlayers,
  exportGameTotals,
} from '../../../state/actions/files/gameExports';
import type { Stores } from '../../../state/stores';

export function listGameSpreadsheets(
  stores: Stores,
  record: GameRecord,
  timestamp: number,
): SpreadsheetOption[] {
  const options: (SpreadsheetOption | false)[] = [
    {
      icon: ChartNoAxesColumn,
      title: 'Totals',
      subtitle: `A row for each team${record.game.enteredResult ? '' : ` and ${getPeriodNoun(record.game)}`}`,
      createFile: () => exportGameTotals(stores, record, timestamp),
      testID: 'share.totalsCsv',
    },
    record.game.enteredResult === null && {
      icon: List,
      title: 'Every event',
      subtitle: 'A row for each play',
      createFile: () => exportGameEvents(stores, record),
      testID: 'share.eventsCsv',
    },
    hasPlayerEvents(record.events) && {
      icon: Users,
      title: 'Players',
      subtitle: 'A row for each player',
      createFile: () => exportGamePlayers(stores, record),
      testID: 'share.playersCsv',
    },
  ];
  return options.filter((option) => option !== false);
}
