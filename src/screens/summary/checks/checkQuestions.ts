import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { findPeriodAfterBreak } from '../../../domain/checks/breakAnswer';
import type { GameCheck } from '../../../domain/checks/gameChecks';
import type { IdleSpell } from '../../../domain/checks/idleSpells';
import {
  formatCount,
  formatDuration,
  formatDurationInWords,
} from '../../../domain/formatting/format';
import type { Game, GameRecord } from '../../../domain/game/game';
import { getDurationMs, sumDurations } from '../../../domain/game/possession';
import { getOpponent, type Side } from '../../../domain/game/sides';
import {
  getPeriodElapsedMs,
  getPeriodPhrase,
  isHalfTimeAfter,
} from '../../../domain/periods/periods';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { getDistinctName } from '../../../domain/teams/names';
import type { Navigation } from '../../../navigation/navigation';
import {
  answerShotsCheck,
  confirmScoreless,
  keepIdleTime,
  markIdleTimeAsBreak,
  removeIdleTime,
} from '../../../state/actions/corrections/checkActions';
import type { Stores } from '../../../state/stores';

export interface CheckAnswer {
  label: string;
  testID: string;
  onPress(stores: Stores, navigation: Navigation): void;
}

interface CheckQuestion {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The most likely one is first. */
  answers: CheckAnswer[];
}

function describeSpell(game: Game, { segment, startedAt }: IdleSpell): string {
  const time = formatDuration(getPeriodElapsedMs(game, segment.period, startedAt));
  const teamName = getDistinctName(game.teams, segment.side);
  return `for ${teamName} from ${time} in ${getPeriodPhrase(game, segment.period)}`;
}

function describeBreakBefore(game: Game, period: number): string {
  if (period === 1) {
    return 'before the game';
  }
  return isHalfTimeAfter(game, period - 1) ? 'half-time' : 'the break';
}

function listBreakAnswers(record: GameRecord, spell: IdleSpell, subject: string): CheckAnswer[] {
  const { game } = record;
  const nextPeriod = findPeriodAfterBreak(record, spell);
  if (nextPeriod === null) {
    return [];
  }
  return [
    {
      label: `${subject} was ${describeBreakBefore(game, nextPeriod)}`,
      testID: 'gameCheck.break',
      onPress: (stores) => markIdleTimeAsBreak(stores, game.id, spell),
    },
  ];
}

function buildIdleTimeQuestion(
  record: GameRecord,
  spells: [IdleSpell, ...IdleSpell[]],
): CheckQuestion {
  const { game } = record;
  const [longest] = spells;
  const longestDuration = formatDurationInWords(getDurationMs(longest));
  const pronoun = spells.length === 1 ? 'it' : 'them';
  const answers: CheckAnswer[] = [
    {
      label: `Remove ${pronoun}`,
      testID: 'gameCheck.remove',
      onPress: (stores) => removeIdleTime(stores, game.id, spells),
    },
    {
      label: `Keep ${pronoun}`,
      testID: 'gameCheck.keep',
      onPress: (stores) => keepIdleTime(stores, game.id, spells),
    },
  ];
  if (spells.length === 1) {
    return {
      icon: Timer,
      title: `${longestDuration} with no tap`,
      message: `The clock ran ${describeSpell(game, longest)}.`,
      answers: [...listBreakAnswers(record, longest, 'It'), ...answers],
    };
  }
  const totalMs = sumDurations(spells);
  return {
    icon: Timer,
    title: `${spells.length} spells with no tap`,
    message: `The clock ran for ${formatDurationInWords(totalMs)} in all. The longest was ${longestDuration}, ${describeSpell(game, longest)}.`,
    answers: [...answers, ...listBreakAnswers(record, longest, 'The longest')],
  };
}

function buildMissingShotsQuestion(
  game: Game,
  side: Side,
  opponentShotCount: number,
): CheckQuestion {
  const noun = getScoringSystem(game).attemptNoun ?? 'shot';
  const teamName = getDistinctName(game.teams, side);
  const opponentName = getDistinctName(game.teams, getOpponent(side));
  return {
    icon: Target,
    title: `Did you track both teams’ ${noun}s?`,
    message: `${opponentName} had ${formatCount(opponentShotCount, noun)} that didn’t score, and ${teamName} had none.`,
    answers: [
      {
        label: 'They had none',
        testID: 'gameCheck.keep',
        onPress: (stores) => answerShotsCheck(stores, game.id, side, true),
      },
      {
        label: "I didn't track them",
        testID: 'gameCheck.remove',
        onPress: (stores) => answerShotsCheck(stores, game.id, side, false),
      },
    ],
  };
}

function buildMissingScoreQuestion(game: Game): CheckQuestion {
  return {
    icon: CircleQuestionMark,
    title: 'Did nobody score?',
    message: 'You tracked only possession, so this game counts as a 0–0 draw.',
    answers: [
      {
        label: 'It was 0–0',
        testID: 'gameCheck.keep',
        onPress: (stores) => confirmScoreless(stores, game.id),
      },
      {
        label: 'Enter the score',
        testID: 'gameCheck.enterScore',
        onPress: (_stores, navigation) =>
          navigation.pushRoute({ name: 'editGame', gameId: game.id }),
      },
    ],
  };
}

export function buildCheckQuestion(record: GameRecord, check: GameCheck): CheckQuestion {
  switch (check.kind) {
    case 'idleTime':
      return buildIdleTimeQuestion(record, check.spells);
    case 'missingShots':
      return buildMissingShotsQuestion(record.game, check.side, check.opponentShotCount);
    case 'missingScore':
      return buildMissingScoreQuestion(record.game);
  }
}
