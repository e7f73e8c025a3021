import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_COLORS, ICONS } from '../../../components/game/icons';
import { FittedText } from '../../../ui/text/FittedText';
import { Icon } from '../../../ui/theme/Icon';
import { Text } from '../../../ui/theme/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { FACE_GAP, fitFigures } from './faceLayout';
import type { PadButton } from './padButtons';
import type { StatButtonValues } from './statButtonValues';

export interface FaceColors {
  label: string;
  count: string;
  caption: string;
}

interface HeadingProps {
  button: PadButton;
  colors: FaceColors;
}

/** The label, the hint and the icon. Memoized, because no tap changes them. */
const Heading = memo(function Heading({ button, colors }: HeadingProps): ReactNode {
  const { face, icon, siblingLabels } = button;
  const cardColor = CARD_COLORS[icon];
  const cardSize = { width: face.labelSize * 0.75, height: face.labelSize };
  return (
    <View style={styles.heading}>
      {face.iconSize !== null && !cardColor && (
        <View style={face.arrangement === 'tile' && styles.cornerIcon}>
          <Icon glyph={ICONS[icon]} size={face.iconSize} color={colors.caption} />
        </View>
      )}
      <View>
        <View style={styles.labelRow}>
          {cardColor && <View style={[styles.card, cardSize, { backgroundColor: cardColor }]} />}
          <FittedText
            text={face.label}
            siblingTexts={siblingLabels}
            variant="label"
            size={face.labelSize}
            width={face.labelWidth}
            maxLines={face.labelLineCount}
            color={colors.label}
            align={face.arrangement === 'stack' ? 'center' : 'left'}
            testID={`live.label.${button.side}.${button.type}`}
          />
        </View>
        {face.hint !== null && (
          <Text variant="footnote" size={face.captionSize} color={colors.caption}>
            {face.hint}
          </Text>
        )}
      </View>
    </View>
  );
});

const Figure = memo(Text);

/** The children of a stat button, which has the style in `FACE_STYLES` for its arrangement. */
export function StatButtonFace({
  button,
  colors,
  count,
  detail,
}: HeadingProps & StatButtonValues): ReactNode {
  const { face, side, type } = button;
  const { countSize, hasDetail } = fitFigures(face, count, detail);
  const heading = <Heading button={button} colors={colors} />;
  const countText = (
    <Figure
      variant="count"
      size={countSize}
      color={colors.count}
      testID={`live.count.${side}.${type}`}
    >
      {count}
    </Figure>
  );
  const detailText = hasDetail && (
    <Figure
      variant="footnoteStrong"
      size={face.captionSize}
      color={colors.caption}
      style={face.arrangement === 'banner' && styles.bannerDetail}
    >
      {detail}
    </Figure>
  );

  switch (face.arrangement) {
    case 'stack':
      return (
        <>
          {heading}
          {countText}
          {detailText}
        </>
      );
    case 'row':
      return (
        <>
          <View>
            {heading}
            {detailText}
          </View>
          {countText}
        </>
      );
    case 'banner':
    case 'tile':
      return (
        <>
          {heading}
          <View style={face.arrangement === 'tile' ? styles.tileFigures : styles.bannerFigures}>
            {countText}
            {detailText}
          </View>
        </>
      );
  }
}

export const FACE_STYLES = StyleSheet.create({
  stack: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  banner: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tile: { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 * FACE_GAP },
  cornerIcon: { position: 'absolute', top: 0, right: 0 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  card: { borderRadius: 2 },
  bannerFigures: { flexDirection: 'row-reverse', alignItems: 'center', gap: 2 * FACE_GAP },
  // Keeps a lone dash away from the count, where it would read as a minus sign.
  bannerDetail: { minWidth: 40 },
  tileFigures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
