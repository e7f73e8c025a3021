import { useMemo, type ReactNode } from 'react';
import { CompetitionRow } from '../../components/setup/CompetitionRow';
import { DateRow } from '../../components/setup/DateRow';
import type { GameSetup } from '../../domain/game/game';
import { getCompetitionSport } from '../../domain/setup/resultForm';
import { getSportDefaults } from '../../domain/setup/sportDefaults';
import { getNameKey } from '../../domain/teams/names';
import { listRecentTeams } from '../../domain/teams/recentTeams';
import { useCompetitions } from '../../state/queries/useCompetitions';
import { Card, Divider } from '../../ui/layout/Card';
import { ScoreFields, type TeamOffer } from './ScoreFields';
import { SportRow } from './SportRow';
import type { ResultFormState } from './useResultForm';

const MIN_WRAPPED_CHIP_COUNT = 6;
const MAX_WRAPPED_CHIP_COUNT = 20;

/** A competition's teams come first, in alphabetical order, and show without scrolling sideways. */
function createTeamOffer(games: GameSetup[], competition: string | null): TeamOffer {
  const recentTeams = listRecentTeams(games);
  if (competition === null) {
    return { recentTeams };
  }
  const members = listRecentTeams(games.filter((game) => game.competition === competition)).sort(
    (first, second) => (getNameKey(first.name) < getNameKey(second.name) ? -1 : 1),
  );
  const memberKeys = new Set(members.map(({ name }) => getNameKey(name)));
  return {
    recentTeams: [
      ...members,
      ...recentTeams.filter(({ name }) => !memberKeys.has(getNameKey(name))),
    ],
    wrappedChipCount: Math.min(
      MAX_WRAPPED_CHIP_COUNT,
      Math.max(MIN_WRAPPED_CHIP_COUNT, members.length),
    ),
  };
}

interface ResultFormFieldsProps {
  state: ResultFormState;
  /** The games that supply the recent teams and sports, in the order of their chips. */
  earlierGames: GameSetup[];
  autoFocus?: boolean;
}

export function ResultFormFields({
  state,
  earlierGames,
  autoFocus = false,
}: ResultFormFieldsProps): ReactNode {
  const { form, errors, competitionError, updateForm } = state;
  const competitions = useCompetitions();
  const teamOffer = useMemo(
    () => createTeamOffer(earlierGames, form.competition),
    [earlierGames, form.competition],
  );

  function changeSport(labelText: string): void {
    const { sport, scoringSystemId, hasScoringOverride } = getSportDefaults(
      labelText,
      earlierGames,
    );
    updateForm({ sport, scoringSystemId, hasScoringOverride });
  }

  function changeCompetition(name: string | null): void {
    const competition = competitions.find((candidate) => candidate.name === name);
    updateForm({
      ...(competition?.sport ? getCompetitionSport(competition) : {}),
      competition: name,
    });
  }

  return (
    <>
      <ScoreFields
        {...teamOffer}
        form={form}
        errors={errors}
        autoFocus={autoFocus}
        onChange={updateForm}
      />
      <Card>
        <DateRow
          playedAt={form.playedAt}
          onChange={(playedAt) => updateForm({ playedAt })}
          testID="result.date"
        />
        <Divider />
        <CompetitionRow
          setup={form}
          onChange={changeCompetition}
          error={competitionError}
          testID="result.competition"
        />
        <Divider />
        <SportRow setup={form} earlierGames={earlierGames} onChange={changeSport} />
      </Card>
    </>
  );
}
