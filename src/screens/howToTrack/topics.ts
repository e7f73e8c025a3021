import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Zap from 'lucide-react-native/icons/zap';
import { ICONS } from '../../components/game/icons';
import type { EventType } from '../../domain/game/events';
import type { GameSetup } from '../../domain/game/game';
import { getPeriodName, getPeriodNoun } from '../../domain/periods/periods';
import { listOfferedCounterTypes, listShownCounterTypes } from '../../domain/setup/gameCounters';
import { supportsAutomaticPossession } from '../../domain/setup/setupOptions';
import { MAX_COUNTER_COUNT } from '../../domain/sports/counters';
import { getCounterDefinition, getEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { findSport } from '../../domain/sports/sportLabels';

export type GuideSetup = Pick<
  GameSetup,
  'sport' | 'scoringSystemId' | 'regulationPeriodCount' | 'counters'
>;

interface Tip {
  icon: LucideIcon;
  title: string;
  text: string;
}

interface Topic {
  title: string;
  tips: Tip[];
}

function createCounterTip(setup: GuideSetup): Tip {
  const shownTypes = listShownCounterTypes(setup);
  const listLabels = (types: EventType[]): string[] =>
    types.map((type) => getCounterDefinition(type).pluralLabel);
  const examples = listLabels(listOfferedCounterTypes(setup).slice(0, 2))
    .join(' or ')
    .toLowerCase();
  return {
    icon: ICONS.tally,
    title: shownTypes.length > 0 ? listLabels(shownTypes).join(', ') : 'Extra counters',
    text:
      shownTypes.length > 0
        ? 'Each tap adds one, and the score doesn’t change. Pick others in the game menu.'
        : `Add up to ${MAX_COUNTER_COUNT} more buttons, such as ${examples}, in New Game or the game menu.`,
  };
}

function listEventTips(setup: GuideSetup): Tip[] {
  const system = getScoringSystem(setup);
  return [
    ...system.events.map(({ icon, label, description }) => ({
      icon: ICONS[icon],
      title: label,
      text: description,
    })),
    ...(system.scoreVariants ?? []).map(({ icon, label, description, baseType }) => ({
      icon: ICONS[icon],
      title: label,
      text: `${description} Tap ${getEventDefinition(system, baseType).label}, then pick it under “Who?”.`,
    })),
    createCounterTip(setup),
    {
      icon: User,
      title: 'Who scored?',
      text: system.isHighScoring
        ? 'Add players on their team’s page. Each play then offers “Who?” at the top, after it is saved.'
        : 'The play is saved first. Tap “Who?” at the top to add the player, or carry on.',
    },
  ];
}

function listPossessionTips(setup: GuideSetup): Tip[] {
  const system = getScoringSystem(setup);
  if (system.hasNoPossession) {
    return [];
  }
  const ballNoun = (findSport(setup.sport) ?? system.sports[0])?.ballNoun ?? 'ball';
  const automaticTip = {
    icon: Zap,
    title: 'Automatic possession',
    text: 'With the Both teams buttons, turn it on in the game menu and the clock follows the passes you log.',
  };
  return [
    {
      icon: Timer,
      title: `Tap the team with the ${ballNoun}`,
      text: 'Its clock starts, and the One team buttons switch to that team.',
    },
    {
      icon: Pause,
      title: 'Pause when play stops',
      text: 'Tap Resume, or the team that restarts play. If you forget to pause, Summary offers to remove that time.',
    },
    ...(supportsAutomaticPossession(setup) ? [automaticTip] : []),
  ];
}

function listPeriodTips(setup: GuideSetup): Tip[] {
  const { scoreFormat } = getScoringSystem(setup);
  if (scoreFormat.kind === 'sets') {
    const { setPoints, decidingSetPoints, winningMargin } = scoreFormat;
    return [
      {
        icon: SkipForward,
        title: 'End each set',
        text: `At ${setPoints} points (${decidingSetPoints} in the deciding set) and ${winningMargin} clear, the app offers to end it. For other rules, tap End set yourself.`,
      },
      {
        icon: Flag,
        title: 'After the last point',
        text: 'End Game ends the last set too. The result is the sets won.',
      },
    ];
  }
  return [
    {
      icon: Play,
      title: 'At the start',
      text: `Tap “Start ${getPeriodName(setup, 1)}” at the top. Your first tap on a play starts it too.`,
    },
    {
      icon: SkipForward,
      title: 'At the break',
      text: `End the ${getPeriodNoun(setup)} to see how it went. The next one starts at your next tap.`,
    },
    {
      icon: Flag,
      title: 'Level at the end?',
      text: 'Play overtime, or tap End Game and enter the shootout there. Don’t log it as plays.',
    },
  ];
}

function listRepairTips(setup: GuideSetup): Tip[] {
  return [
    {
      icon: Vibrate,
      title: 'Feel each tap',
      text: 'The phone buzzes once a tap is saved. A score feels different.',
    },
    {
      icon: Undo2,
      title: 'Wrong button?',
      text: 'Undo takes back the last play, and “Put back” returns it.',
    },
    {
      icon: Clock,
      title: 'Joined late, or ended too early?',
      text: `Tap the time at the top to set the clock, or to go back to the last ${getPeriodNoun(setup)}.`,
    },
    {
      icon: Pencil,
      title: 'Fix the rest later',
      text: 'In Summary, open Timeline and tap anything to change it. What you remove waits under Removed.',
    },
  ];
}

export function listTopics(setup: GuideSetup): Topic[] {
  return [
    { title: 'One play, one tap', tips: listEventTips(setup) },
    { title: 'Possession, if you want it', tips: listPossessionTips(setup) },
    { title: 'From start to finish', tips: listPeriodTips(setup) },
    { title: 'Eyes on the game', tips: listRepairTips(setup) },
  ].filter(({ tips }) => tips.length > 0);
}
