import { useState, type ReactNode } from 'react';
import { ICONS } from '../../components/game/icons';
import { SportChips } from '../../components/setup/SportChips';
import { NameForm } from '../../components/sheets/NameForm';
import type { GameSetup } from '../../domain/game/game';
import { findSport } from '../../domain/sports/sportLabels';
import { suggestSports } from '../../domain/sports/sportSuggestions';
import { findNameError } from '../../domain/teams/names';
import type { SportSetup } from '../../domain/teams/recordSport';
import { useNavigation, useSubmitSheet } from '../../navigation/NavigationContext';
import { ChipGroup } from '../../ui/controls/Chip';
import { ValueRow } from '../../ui/controls/ListRow';
import { SheetHeading } from '../../ui/layout/SheetHeading';

interface SportRowProps {
  setup: SportSetup;
  earlierGames: GameSetup[];
  onChange(labelText: string): void;
}

function SportSheet({ setup, earlierGames, onChange }: SportRowProps): ReactNode {
  const submitSheet = useSubmitSheet();
  const [text, setText] = useState(setup.sport ?? '');

  function saveLabel(labelText: string): boolean {
    const isValid = findNameError(labelText) === null;
    if (isValid && labelText !== (setup.sport ?? '')) {
      onChange(labelText);
    }
    return isValid;
  }

  return (
    <>
      <SheetHeading title="Sport" />
      <NameForm
        label="Sport"
        placeholder="Type one or pick below"
        value={text}
        onChangeText={setText}
        error={findNameError(text)}
        onSave={() => saveLabel(text)}
      />
      <ChipGroup label="Sports" role="radiogroup">
        <SportChips
          sports={suggestSports(text, earlierGames)}
          text={text}
          onSelect={(label) => submitSheet(() => saveLabel(label))}
          isOnSurface
        />
      </ChipGroup>
    </>
  );
}

export function SportRow(props: SportRowProps): ReactNode {
  const navigation = useNavigation();
  const { sport } = props.setup;
  return (
    <ValueRow
      icon={ICONS[findSport(sport)?.icon ?? 'goal']}
      title="Sport"
      value={sport ?? 'None'}
      onPress={() => navigation.openSheet(<SportSheet {...props} />)}
      testID="result.sport"
    />
  );
}
