import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ICONS } from '../../components/game/icons';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { DoneButton, StackTitleBar } from '../../components/TitleBar';
import type { EventType } from '../../domain/game/events';
import { getEventDefinition } from '../../domain/sports/eventDefinitions';
import { GOALS } from '../../domain/sports/systems/goals';
import { Card } from '../../ui/layout/Card';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

interface Tip {
  icon: LucideIcon;
  title: string;
  text: string;
}

function createEventTip(type: EventType, text: string): Tip {
  const { icon, label } = getEventDefinition(GOALS, type);
  return { icon: ICONS[icon], title: label, text };
}

const TOPICS: { title: string; tips: Tip[] }[] = [
  {
    title: 'One play, one tap',
    tips: [
      createEventTip(
        'goal',
        'Counts the shot too. Every goal counts one. An own goal goes to the team that benefits. Don’t log a shootout.',
      ),
      createEventTip('shotOnNet', 'A shot that the keeper saved.'),
      createEventTip('shotMiss', 'A shot that went wide, hit the post or was blocked.'),
      createEventTip('passComplete', 'It reached a teammate. Counts the attempt too.'),
      createEventTip('passAttempt', 'It didn’t arrive.'),
    ],
  },
  {
    title: 'Possession, if you want it',
    tips: [
      {
        icon: Timer,
        title: 'Tap the team with the ball',
        text: 'Its clock starts, and the stat buttons switch to that team.',
      },
      {
        icon: Pause,
        title: 'Pause when play stops',
        text: 'Tap Resume, or the team that restarts play.',
      },
      {
        icon: Zap,
        title: 'Automatic possession',
        text: 'With the Both teams buttons, turn it on in the game menu and the clock follows the passes you log.',
      },
      {
        icon: SkipForward,
        title: 'At the break',
        text: 'End the half to see how it went. The next one starts at your next tap.',
      },
    ],
  },
  {
    title: 'Eyes on the field',
    tips: [
      {
        icon: Vibrate,
        title: 'Feel each tap',
        text: 'The phone buzzes once a tap is saved. Goals and changes of possession feel different.',
      },
      { icon: Undo2, title: 'Wrong button?', text: 'Undo takes back the last goal, shot or pass.' },
      {
        icon: Pencil,
        title: 'Fix the rest later',
        text: 'In Summary, open Timeline and tap any play or possession to change it.',
      },
    ],
  },
];

export function HowToTrackScreen(): ReactNode {
  const styles = useStyles();
  return (
    <Screen testID="howToTrack">
      <StackTitleBar title="How to track" right={<DoneButton testID="howToTrack.done" />} />
      <ScreenScrollView>
        {TOPICS.map((topic) => (
          <Card key={topic.title} title={topic.title}>
            {topic.tips.map(({ icon, title, text }) => (
              <View key={title} accessible style={styles.tip}>
                <View style={styles.icon}>
                  <Icon glyph={icon} size={20} />
                </View>
                <View style={styles.text}>
                  <Text variant="label">{title}</Text>
                  <Text size={14} isMuted>
                    {text}
                  </Text>
                </View>
              </View>
            ))}
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  tip: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingTop: SPACING.xs },
  icon: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: 1 },
}));
