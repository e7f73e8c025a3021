import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SingleTapZone } from '../../../components/SingleTapZone';
import { findOpenCheck } from '../../../domain/checks/gameChecks';
import type { GameRecord } from '../../../domain/game/game';
import { useNavigation } from '../../../navigation/NavigationContext';
import { readGameTimestamp } from '../../../state/clock';
import { useStores } from '../../../state/StoresContext';
import { Pressable } from '../../../ui/controls/Pressable';
import { Card, CARD_PADDING } from '../../../ui/layout/Card';
import { FittedText } from '../../../ui/text/FittedText';
import { Icon } from '../../../ui/theme/Icon';
import { Text } from '../../../ui/theme/Text';
import { createStylesHook, useColors } from '../../../ui/theme/theme';
import { FIXED_COLORS, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { buildCheckQuestion, type CheckAnswer } from './checkQuestions';

function AnswerButton({
  answer,
  isPrimary,
}: {
  answer: CheckAnswer;
  isPrimary: boolean;
}): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      label={answer.label}
      onPress={() => answer.onPress(stores, navigation)}
      style={styles.target}
      testID={answer.testID}
    >
      <View style={[styles.pill, isPrimary && styles.primaryPill]}>
        <Text variant="labelSmall" color={isPrimary ? colors.onPrimary : colors.text}>
          {answer.label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Asks the game's first open check. Renders nothing when there is none. */
export function GameCheckCard({ record }: { record: GameRecord }): ReactNode {
  const stores = useStores();
  const styles = useStyles();
  // Derived once for each record, so that a card never appears under the finger as the clock runs.
  const question = useMemo(() => {
    const check = findOpenCheck(record, readGameTimestamp(stores, record.game));
    return check && buildCheckQuestion(record, check);
  }, [stores, record]);

  if (!question) {
    return null;
  }
  return (
    <Card style={styles.card} testID="gameCheck.card">
      <View style={styles.titleRow}>
        <Icon glyph={question.icon} size={20} />
        <Text role="heading" variant="heading" style={styles.title}>
          {question.title}
        </Text>
      </View>
      <FittedText variant="bodySmall" text={question.message} maxLines={12} isMuted />
      <SingleTapZone>
        <View style={styles.answers}>
          {question.answers.map((answer, index) => (
            <AnswerButton key={answer.testID} answer={answer} isPrimary={index === 0} />
          ))}
        </View>
      </SingleTapZone>
    </Card>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: CARD_PADDING - BORDER_WIDTH,
    paddingTop: 14,
    paddingBottom: 10,
    borderWidth: BORDER_WIDTH,
    borderColor: FIXED_COLORS.paused,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: SPACING.xs },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  primaryPill: { backgroundColor: colors.primary },
}));
