import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useNavigation } from '../../navigation/NavigationContext';
import { useSheetContentWidth } from '../../navigation/SheetHost';
import { saveSettings } from '../../state/actions/settingsActions';
import { useSettings, useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { ActionRow, SwitchRow } from '../../ui/controls/ListRow';
import { Divider } from '../../ui/layout/Card';
import { useContentLayout } from '../../ui/layout/layout';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { SPACING } from '../../ui/theme/tokens';
import { useSystemTask } from '../useSystemTask';
import { PosterPreview } from './PosterPreview';
import { SpreadsheetRow, SpreadsheetSheet, type SpreadsheetOption } from './SpreadsheetSheet';

const PICTURE_SIZE = { pixelWidth: 1080, pixelHeight: 1350 };
const MAX_PREVIEW_WIDTH = 340;

function PlayerNamesSwitch(): ReactNode {
  const stores = useStores();
  return (
    <SwitchRow
      title="Include player names"
      isOn={useSettings().arePlayerNamesShared}
      onChange={(arePlayerNamesShared) => saveSettings(stores, { arePlayerNamesShared })}
      testID="share.playerNames"
    />
  );
}

/** Shares the only spreadsheet, or opens the choice between several. */
function SpreadsheetAction({ options }: { options: SpreadsheetOption[] }): ReactNode {
  const navigation = useNavigation();
  const row = { icon: FileSpreadsheet, title: 'Spreadsheet', testID: 'share.spreadsheet' };
  const [firstOption] = options;
  if (firstOption && options.length === 1) {
    return <SpreadsheetRow {...firstOption} {...row} />;
  }
  return (
    <ActionRow
      {...row}
      subtitle="For Excel, Numbers or Sheets"
      onPress={() => navigation.openSheet(<SpreadsheetSheet options={options} />)}
    />
  );
}

interface ShareSheetProps {
  title: string;
  /** A `Poster`. It is drawn twice: scaled for the preview, and at full size for the capture. */
  poster: ReactNode;
  pictureFileName: string;
  createText(): string;
  /** At least one. */
  spreadsheets: SpreadsheetOption[];
  /** Shows the switch for `arePlayerNamesShared`. The caller applies that setting. */
  hasPlayers: boolean;
}

/** Offers a picture, text and a spreadsheet. `children` choose what is shared. */
export function ShareSheet({
  title,
  poster,
  pictureFileName,
  createText,
  spreadsheets,
  hasPlayers,
  children,
}: PropsWithChildren<ShareSheetProps>): ReactNode {
  const { shareService } = useStores().services;
  const runTask = useSystemTask();
  const captureRef = useRef<HostInstance>(null);
  const { isShort } = useContentLayout();
  // The limit from the height keeps "Share picture" in view.
  const previewWidth = Math.min(
    MAX_PREVIEW_WIDTH,
    useSheetContentWidth(),
    useSafeAreaFrame().height * (isShort ? 0.52 : 0.28),
  );

  async function sharePicture(): Promise<void> {
    if (captureRef.current) {
      await shareService.shareView({
        view: captureRef.current,
        fileName: pictureFileName,
        ...PICTURE_SIZE,
      });
    }
  }

  return (
    <>
      <SheetHeading title={title} />
      <View style={[styles.group, isShort && styles.row]}>
        <View>
          <PosterPreview poster={poster} width={previewWidth} captureRef={captureRef} />
        </View>
        <View style={[styles.group, isShort && styles.actions]}>
          {children}
          {hasPlayers && <PlayerNamesSwitch />}
          <Button
            label="Share picture"
            icon={ImageIcon}
            onPress={() => runTask('Couldn’t share the picture', sharePicture)}
            testID="share.picture"
          />
          <View>
            <ActionRow
              icon={MessageSquareText}
              title="Text"
              subtitle="For the team chat"
              onPress={() =>
                runTask('Couldn’t share the text', () => shareService.shareText(createText()))
              }
              testID="share.text"
            />
            <Divider />
            <SpreadsheetAction options={spreadsheets} />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xl },
  actions: { flex: 1 },
});
