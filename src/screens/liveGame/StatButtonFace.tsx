import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICONS } from '../../components/game/icons';
import type { EventType } from '../../domain/game/events';
import type { EventDefinition } from '../../domain/sports/scoringSystem';
import { Icon } from '../../ui/theme/Icon';
import { MaxFontScaleContext, Text } from '../../ui/theme/Text';
import { FONT_SIZE_PER_DIGIT_WIDTH, SPACING } from '../../ui/theme/tokens';
import type { Size } from './liveLayout';
import type { StatButtonValues } from './statButtonValues';

// Thresholds at a scale of 1.
const MIN_BANNER_ASPECT_RATIO = 3;
const MIN_BANNER_WIDTH = 280;
const MIN_BANNER_WIDTH_WITH_HINT = 340;
const MIN_TILE_HEIGHT = 82;
const MIN_TILE_HEIGHT_WITH_HINT = 116;
const MIN_TILE_WIDTH_WITH_ICON = 166;
const MAX_COUNT_SIZE = 60;
/** The width that a short button needs for its padding, label and longest detail. */
const ROW_TEXT_WIDTHS: Record<EventType, number> = {
  goal: 122,
  shotMiss: 130,
  shotOnNet: 116,
  passAttempt: 128,
  passComplete: 132,
};

interface FaceProps extends StatButtonValues, Size {
  definition: EventDefinition;
  scale: number;
  textColor: string;
  accentColor: string;
  countTestID: string;
}

function renderLabel({ definition, scale, textColor }: FaceProps, size: number): ReactNode {
  return (
    <Text variant="label" size={size * scale} color={textColor} numberOfLines={1}>
      {definition.label}
    </Text>
  );
}

function renderHint({ definition, scale, accentColor }: FaceProps): ReactNode {
  return (
    <Text
      variant="caption"
      size={12 * scale}
      color={accentColor}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
    >
      {definition.hint}
    </Text>
  );
}

function renderDetail({ detail, scale, accentColor }: FaceProps): ReactNode {
  return (
    <Text variant="captionStrong" size={12.5 * scale} color={accentColor} numberOfLines={1}>
      {detail}
    </Text>
  );
}

function renderCount({ count, scale, textColor, countTestID }: FaceProps, size: number): ReactNode {
  return (
    <Text
      variant="count"
      size={Math.floor(size * scale)}
      color={textColor}
      maxFontSizeMultiplier={1}
      testID={countTestID}
    >
      {count}
    </Text>
  );
}

/** The full-width Goal button. */
function BannerFace(props: FaceProps): ReactNode {
  const { definition, width, height, scale, accentColor } = props;
  const hasHint = width / scale >= MIN_BANNER_WIDTH_WITH_HINT && props.count < 100;
  return (
    <View style={[styles.row, { gap: 10 * scale, paddingHorizontal: 14 * scale }]}>
      <Icon glyph={ICONS[definition.icon]} size={28 * scale} color={accentColor} />
      <View style={styles.rowText}>
        {renderLabel(props, 19)}
        {hasHint ? renderHint(props) : renderDetail(props)}
      </View>
      {hasHint && renderDetail(props)}
      {renderCount(props, Math.min(44, height / scale - 18))}
    </View>
  );
}

/** A short button, with the count beside the label. */
function RowFace(props: FaceProps): ReactNode {
  const { definition, count, width, scale } = props;
  const widthPerDigit =
    (width / scale - (ROW_TEXT_WIDTHS[definition.type] ?? 130)) / String(count).length;
  return (
    <View style={[styles.row, { paddingHorizontal: 10 * scale }]}>
      <View style={styles.rowText}>
        <MaxFontScaleContext value={1}>
          {renderLabel(props, 14.5)}
          {renderDetail(props)}
        </MaxFontScaleContext>
      </View>
      {renderCount(props, Math.min(34, widthPerDigit * FONT_SIZE_PER_DIGIT_WIDTH))}
    </View>
  );
}

/** A tall button, with the count below the label. */
function TileFace(props: FaceProps): ReactNode {
  const { definition, width, height, scale, accentColor } = props;
  const hasHint = height / scale >= MIN_TILE_HEIGHT_WITH_HINT;
  const heightForCount = height / scale - (hasHint ? 78 : 54);
  return (
    <View
      style={[
        styles.tile,
        { paddingHorizontal: 14 * scale, paddingVertical: (hasHint ? 11 : 8) * scale },
      ]}
    >
      <View>
        {renderLabel(props, 16)}
        {hasHint && renderHint(props)}
        {width / scale >= MIN_TILE_WIDTH_WITH_ICON && (
          <View style={styles.tileIcon}>
            <Icon glyph={ICONS[definition.icon]} size={21 * scale} color={accentColor} />
          </View>
        )}
      </View>
      <View>
        {renderCount(props, Math.min(MAX_COUNT_SIZE, heightForCount * 0.92))}
        {renderDetail(props)}
      </View>
    </View>
  );
}

/** The content of a stat button, arranged to suit its size. */
export function StatButtonFace(props: FaceProps): ReactNode {
  const { width, height, scale } = props;
  if (width / scale >= MIN_BANNER_WIDTH && width / height >= MIN_BANNER_ASPECT_RATIO) {
    return <BannerFace {...props} />;
  }
  return height / scale >= MIN_TILE_HEIGHT ? <TileFace {...props} /> : <RowFace {...props} />;
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  rowText: { flex: 1 },
  tile: { flex: 1, justifyContent: 'space-between' },
  tileIcon: { position: 'absolute', top: 0, right: 0 },
});
