import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ICONS } from '../../components/game/icons';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { DoneButton, StackTitleBar } from '../../components/TitleBar';
import { getUsualPeriodCount } from '../../domain/setup/setupOptions';
import { DEFAULT_SYSTEM_ID, SCORING_SYSTEMS } from '../../domain/sports/scoringSystems';
import { findSport } from '../../domain/sports/sportLabels';
import { suggestSports } from '../../domain/sports/sportSuggestions';
import { isLiveGameInStack } from '../../navigation/navigation';
import { useNavigationState } from '../../navigation/NavigationContext';
import { useGameList } from '../../state/queries/useGameList';
import { useGameStore } from '../../state/StoresContext';
import { ChipChoice } from '../../ui/controls/Chip';
import { Card } from '../../ui/layout/Card';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { listTopics, type GuideSetup } from './topics';

/** Every sport, then each system that has none of its own. */
const SPORT_OPTIONS = [
  ...suggestSports('', []),
  ...SCORING_SYSTEMS.filter(({ sports }) => sports.length === 0).map(({ id, name }) => ({
    name,
    icon: 'point' as const,
    scoringSystemId: id,
  })),
].map(({ name, icon, scoringSystemId }) => ({
  value: name,
  label: name,
  icon: ICONS[icon],
  scoringSystemId,
}));

function Topics({ setup }: { setup: GuideSetup }): ReactNode {
  const styles = useStyles();
  return listTopics(setup).map((topic) => (
    <Card key={topic.title} title={topic.title}>
      {topic.tips.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.tip}>
          <View style={styles.icon}>
            <Icon glyph={icon} size={20} />
          </View>
          <View style={styles.text}>
            <Text variant="label">{title}</Text>
            <Text variant="bodySmall" isMuted>
              {text}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  ));
}

/** Opens on the sport of the latest game. */
function SelectableTopics(): ReactNode {
  const [latestGame] = useGameList(1).listings;
  const [sport, setSport] = useState(() => findSport(latestGame?.sport ?? null)?.name);
  const option =
    SPORT_OPTIONS.find(({ value }) => value === sport) ??
    SPORT_OPTIONS.find(
      ({ scoringSystemId }) =>
        scoringSystemId === (latestGame?.scoringSystemId ?? DEFAULT_SYSTEM_ID),
    );
  const choice = {
    sport: option?.value ?? null,
    scoringSystemId: option?.scoringSystemId ?? DEFAULT_SYSTEM_ID,
  };
  return (
    <>
      <ChipChoice
        label="Sports"
        options={SPORT_OPTIONS}
        value={option?.value}
        onChange={setSport}
        testIDPrefix="howToTrack.sport"
      />
      <Topics
        setup={{ ...choice, regulationPeriodCount: getUsualPeriodCount(choice), counters: [] }}
      />
    </>
  );
}

export function HowToTrackScreen(): ReactNode {
  const isOverLiveGame = useNavigationState(isLiveGameInStack);
  const liveGame = useGameStore((state) => (isOverLiveGame ? state.liveGame : null));
  return (
    <Screen testID="howToTrack">
      <StackTitleBar title="How to track" right={<DoneButton testID="howToTrack.done" />} />
      <ScreenScrollView>
        {liveGame ? <Topics setup={liveGame} /> : <SelectableTopics />}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  tip: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingTop: SPACING.xs },
  icon: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: 1 },
}));
