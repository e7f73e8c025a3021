import { useMemo, type ReactNode } from 'react';
import {
  DEFAULT_TEAM_FILTER,
  listFilterOptions,
  narrowFilter,
  resolveFilter,
  type TeamFilter,
} from '../../domain/teams/teamFilter';
import type { TeamGame } from '../../domain/teams/teamHistory';
import { Chip, ChipChoice, ChipRow } from '../../ui/controls/Chip';

interface TeamFilterChipsProps {
  /** All of the team's games, newest first. */
  games: TeamGame[];
  filter: TeamFilter;
  onChange(filter: TeamFilter): void;
}

/**
 * Draws only the chips that offer a choice. Sports have their own row, because a sport decides which
 * competitions and years there are, and no chip may move under the finger that tapped it.
 */
export function TeamFilterChips({
  games,
  filter: chosenFilter,
  onChange,
}: TeamFilterChipsProps): ReactNode {
  const filter = useMemo(() => resolveFilter(games, chosenFilter), [games, chosenFilter]);
  const { sportKey } = filter;
  const { sports, competitions, years } = useMemo(
    () => listFilterOptions(games, sportKey),
    [games, sportKey],
  );

  function toggleCompetition(name: string): void {
    onChange(
      narrowFilter(games, filter, { competition: name === filter.competition ? null : name }),
    );
  }

  function toggleYear(year: number): void {
    onChange(narrowFilter(games, filter, { year: year === filter.year ? null : year }));
  }

  return (
    <>
      {sports.length > 0 && (
        <ChipChoice<string | null>
          label="Sport"
          options={sports.map(({ key, label }) => ({ value: key, label }))}
          value={sportKey}
          onChange={(key) => onChange({ ...DEFAULT_TEAM_FILTER, sportKey: key })}
          testIDPrefix="filter.sport"
        />
      )}
      {competitions.length + years.length > 0 && (
        <ChipRow key={sportKey} label="Games to count">
          <Chip
            label="All games"
            isSelected={filter.competition === null && filter.year === null}
            onPress={() => onChange({ ...DEFAULT_TEAM_FILTER, sportKey })}
            testID="filter.all"
          />
          {competitions.map((name) => (
            <Chip
              key={name}
              role="switch"
              label={name}
              isSelected={name === filter.competition}
              onPress={() => toggleCompetition(name)}
              testID="filter.competition"
            />
          ))}
          {years.map((year) => (
            <Chip
              key={year}
              role="switch"
              label={String(year)}
              isSelected={year === filter.year}
              onPress={() => toggleYear(year)}
              testID="filter.year"
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
