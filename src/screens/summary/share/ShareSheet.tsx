import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type HostInstance } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSystemTask } from '../../../components/useSystemTask';
import { calculateStatistics } from '../../../domain/statistics/statistics';
import { createListing, getTracking } from '../../../domain/statistics/tracking';
import { useNavigation } from '../../../navigation/NavigationContext';
import { SHEET_PADDING } from '../../../navigation/SheetHost';
import { getGameFileName } from '../../../serialization/fileNames';
import { formatSummaryText } from '../../../serialization/text/summaryText';
import { useDateStyle, useStores } from '../../../state/StoresContext';
import { Button } from '../../../ui/controls/Button';
import { ActionRow } from '../../../ui/controls/ListRow';
import { Divider } from '../../../ui/layout/Card';
import { useContentLayout } from '../../../ui/layout/layout';
import { SheetHeading } from '../../../ui/layout/SheetHeading';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { SharePicture } from './SharePicture';
import { SpreadsheetSheet, type SharedGame } from './SpreadsheetSheet';

const PICTURE_PIXEL_WIDTH = 1080;
const MAX_PREVIEW_WIDTH = 310;

export function ShareSheet({ record, timestamp }: SharedGame): ReactNode {
  const navigation = useNavigation();
  const { shareService } = useStores().services;
  const runTask = useSystemTask();
  const frame = useSafeAreaFrame();
  const pictureRef = useRef<HostInstance>(null);
  const [aspectRatio, setAspectRatio] = useState(1);
  const { game } = record;
  const statistics = calculateStatistics(record, null, timestamp);
  const tracking = getTracking(createListing(record, timestamp));
  const dateStyle = useDateStyle();
  const { isShort } = useContentLayout();
  // The limit from the height keeps the actions in view.
  const previewWidth = Math.min(
    MAX_PREVIEW_WIDTH,
    frame.width - 2 * SHEET_PADDING,
    frame.height * (isShort ? 0.58 : 0.38),
  );

  async function sharePicture(): Promise<void> {
    if (pictureRef.current) {
      await shareService.shareView({
        view: pictureRef.current,
        fileName: getGameFileName(game, 'result', 'png'),
        pixelWidth: PICTURE_PIXEL_WIDTH,
        pixelHeight: Math.round(PICTURE_PIXEL_WIDTH / aspectRatio),
      });
    }
  }

  return (
    <>
      <SheetHeading title="Share this game" />
      <View style={[styles.group, isShort && styles.row]}>
        <View style={styles.preview}>
          <SharePicture
            game={game}
            statistics={statistics}
            tracking={tracking}
            width={previewWidth}
          />
          {/* The captured copy is laid out at the PNG's own size, so that it is never enlarged. */}
          <View
            aria-hidden
            onLayout={({ nativeEvent: { layout } }) => setAspectRatio(layout.width / layout.height)}
            style={styles.offscreen}
          >
            <SharePicture
              ref={pictureRef}
              game={game}
              statistics={statistics}
              tracking={tracking}
              width={PICTURE_PIXEL_WIDTH / PixelRatio.get()}
            />
          </View>
        </View>
        <View style={[styles.group, isShort && styles.actions]}>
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
                runTask('Couldn’t share the text', () =>
                  shareService.shareText(formatSummaryText(record, timestamp, dateStyle)),
                )
              }
              testID="share.text"
            />
            <Divider />
            <ActionRow
              icon={FileSpreadsheet}
              title="Spreadsheet"
              subtitle="Totals or every event, as CSV"
              onPress={() =>
                navigation.openSheet(<SpreadsheetSheet record={record} timestamp={timestamp} />)
              }
              testID="share.spreadsheet"
            />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.xl },
  actions: { flex: 1 },
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.lg },
  offscreen: { position: 'absolute', top: '100%', left: 0, alignItems: 'flex-start' },
});
