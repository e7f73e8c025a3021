import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AutomaticPossessionRow } from '../../components/setup/AutomaticPossessionRow';
import { CompetitionRow } from '../../components/setup/CompetitionRow';
import { CountersRow } from '../../components/setup/CountersRow';
import { PeriodsRow } from '../../components/setup/PeriodsRow';
import { ScoringRow } from '../../components/setup/ScoringRow';
import type { GameSetup } from '../../domain/game/game';
import type { SetupChoices } from '../../domain/setup/newGameForm';
import { supportsAutomaticPossession } from '../../domain/setup/setupOptions';
import { Card, Divider } from '../../ui/layout/Card';

interface OptionsCardProps {
  setup: GameSetup;
  competitionError: string | null;
  onChange(choices: SetupChoices): void;
}

export function OptionsCard({ setup, competitionError, onChange }: OptionsCardProps): ReactNode {
  // The space of a removed row is kept. A scrolled form would otherwise move under the finger.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      <Card>
        {setup.buttonLayout === 'bothTeams' && supportsAutomaticPossession(setup) && (
          <>
            <AutomaticPossessionRow setup={setup} onChange={onChange} />
            <Divider />
          </>
        )}
        <ScoringRow setup={setup} onChange={onChange} testID="newGame.scoring" />
        <Divider />
        <PeriodsRow
          setup={setup}
          onChange={(regulationPeriodCount) => onChange({ regulationPeriodCount })}
          testID="newGame.periods"
        />
        <Divider />
        <CountersRow setup={setup} onChange={onChange} testID="newGame.counters" />
        <Divider />
        <CompetitionRow
          setup={setup}
          onChange={(competition) => onChange({ competition })}
          error={competitionError}
          testID="newGame.competition"
        />
      </Card>
    </View>
  );
}
