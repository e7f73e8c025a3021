import type { ReactNode } from 'react';
import { findSport, type KnownSport } from '../../domain/sports/sportLabels';
import { Chip } from '../../ui/controls/Chip';
import { ICONS } from '../game/icons';

interface SportChipsProps {
  sports: KnownSport[];
  /** The sport label as typed. */
  text: string;
  /** Receives `text` itself if that already names the sport, so that "U10 soccer" is kept. */
  onSelect(label: string): void;
  isOnSurface?: boolean;
}

/** The chips alone, for a ChipRow or a ChipGroup. */
export function SportChips({ sports, text, onSelect, isOnSurface }: SportChipsProps): ReactNode {
  const selectedSport = findSport(text);
  return sports.map((sport) => (
    <Chip
      key={sport.name}
      label={sport.name}
      icon={ICONS[sport.icon]}
      isSelected={sport === selectedSport}
      isOnSurface={isOnSurface}
      onPress={() => onSelect(sport === selectedSport ? text : sport.name)}
      testID={`sport.${sport.name}`}
    />
  ));
}
