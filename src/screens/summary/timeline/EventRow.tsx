import { memo, type ReactNode } from 'react';
import { CARD_COLORS, ICONS } from '../../../components/game/icons';
import { formatScoreParts } from '../../../domain/formatting/formatScore';
import type { StatEvent } from '../../../domain/game/events';
import type { Game } from '../../../domain/game/game';
import { getEventDefinition } from '../../../domain/sports/eventDefinitions';
import type { EventDefinition, IconName } from '../../../domain/sports/scoringSystem';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { findSport } from '../../../domain/sports/sportLabels';
import type { RunningScore } from '../../../domain/timeline/timeline';
import { useNavigation } from '../../../navigation/NavigationContext';
import { putBackEvent } from '../../../state/actions/corrections/putBackActions';
import { usePlayerDirectory } from '../../../state/queries/usePlayers';
import { useStores } from '../../../state/StoresContext';
import { Text } from '../../../ui/theme/Text';
import { useTeamPalette } from '../../../ui/theme/theme';
import { describeEvent } from './describeEvent';
import { EventSheet } from './EventSheet';
import { RemovedRow } from './RemovedRow';
import { RowMarker } from './RowMarker';
import { ScorePill } from './ScorePill';
import { TimelineRow, useRowLayout } from './TimelineRow';

interface EventRowProps {
  game: Game;
  event: StatEvent;
  /** The score after the event. Null for a voided one. */
  score: RunningScore | null;
}

/** A goal shows its sport's ball, if the label names a sport of the game's scoring system. */
function getIconName(game: Game, { icon }: EventDefinition): IconName {
  const sport = icon === 'goal' ? findSport(game.sport) : null;
  return sport?.scoringSystemId === game.scoringSystemId ? sport.icon : icon;
}

export const EventRow = memo(function EventRow({ game, event, score }: EventRowProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const { canFitInlineScore } = useRowLayout();
  const teamColor = game.teams[event.side].color;
  const palette = useTeamPalette(teamColor);
  const system = getScoringSystem(game);
  const definition = getEventDefinition(system, event.type);
  const scoreText =
    score && definition.role === 'score' ? formatScoreParts(score[1], score[2]) : null;

  const rowProps = {
    ...describeEvent(game, event, scoreText, usePlayerDirectory()),
    side: event.side,
    marker: (
      <RowMarker
        glyph={ICONS[getIconName(game, definition)]}
        teamColor={teamColor}
        isHighlighted={scoreText !== null}
        cardColor={CARD_COLORS[definition.icon]}
      />
    ),
  };
  if (event.isVoided) {
    return (
      <RemovedRow {...rowProps} onPress={() => putBackEvent(stores, game.id, event.sequence)} />
    );
  }

  // A score in points is too wide to share a line with a name.
  const isScoreInline = canFitInlineScore && system.scoreNoun === 'goal';
  return (
    <TimelineRow
      {...rowProps}
      isTitleLarge={scoreText !== null}
      titleSuffix={
        scoreText !== null &&
        isScoreInline && (
          <Text variant="label" color={palette.text}>
            {scoreText}
          </Text>
        )
      }
      accessory={
        scoreText !== null && !isScoreInline && <ScorePill text={scoreText} teamColor={teamColor} />
      }
      onPress={() => navigation.openSheet(<EventSheet game={game} event={event} />)}
    />
  );
});
