import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldError } from '../../domain/fieldErrors';
import { getOpponent, SIDES, type BySide, type Side } from '../../domain/game/sides';
import { filterByName } from '../../domain/search';
import { FALLBACK_NAMES, isBlankName, isSameName } from '../../domain/teams/names';
import { pickRecentTeam } from '../../domain/teams/recentTeams';
import type { TeamIdentity } from '../../domain/teams/team';
import { InlineError } from '../../ui/controls/InlineError';
import { TextField, type TextFieldRef } from '../../ui/controls/TextField';
import { Card } from '../../ui/layout/Card';
import { SPACING } from '../../ui/theme/tokens';
import { CrestButton } from './CrestButton';
import { RecentTeamChips } from './RecentTeamChips';

const ROW_CHIP_COUNT = 14;
/** The chips that match `query` come first. The others are hidden while it is being typed. */
const NO_SEARCH = { query: '', hidesOthers: false };

interface TeamsCardProps {
  /** Both teams, with their names as typed. */
  teams: BySide<TeamIdentity>;
  onChange(teams: BySide<TeamIdentity>): void;
  error: FieldError | null;
  /** In the order of their chips. */
  recentTeams: TeamIdentity[];
  /** Shows this many chips on several lines, instead of a row that scrolls. */
  wrappedChipCount?: number;
  /** Is called by Return in the second name. */
  onSubmitNames(): void;
  /** Is called when a chip fills the last blank name. */
  onPickLastName?(): void;
  /** Draws a field after a side's name. */
  renderAccessory?(side: Side): ReactNode;
  autoFocus?: boolean;
  testIDPrefix: string;
}

/** Two names with their crests, then `children`, then the recent teams. Only typing moves a chip. */
export function TeamsCard({
  teams,
  onChange,
  error,
  recentTeams,
  wrappedChipCount,
  onSubmitNames,
  onPickLastName,
  renderAccessory,
  autoFocus = false,
  testIDPrefix,
  children,
}: PropsWithChildren<TeamsCardProps>): ReactNode {
  // The opponent changes most often, so a chip fills that name unless the first is blank.
  const [chipSide, setChipSide] = useState<Side>(isBlankName(teams[1].name) ? 1 : 2);
  const [search, setSearch] = useState(NO_SEARCH);
  const [recoloredSides, setRecoloredSides] = useState<Side[]>([]);
  const team2InputRef: TextFieldRef = useRef(null);
  const matches = filterByName(recentTeams, search.query);
  const offeredTeams = search.hidesOthers
    ? matches
    : Array.from(new Set([...matches, ...recentTeams]));

  function changeName(side: Side, name: string): void {
    const knownTeam = recentTeams.find((identity) => isSameName(identity.name, name));
    const { color } = knownTeam && !recoloredSides.includes(side) ? knownTeam : teams[side];
    setChipSide(side);
    setSearch(knownTeam ? NO_SEARCH : { query: name, hidesOthers: true });
    onChange(pickRecentTeam(teams, side, { name, color }));
  }

  function offerAllTeams(side: Side): void {
    setChipSide(side);
    setSearch(({ query }) => ({ query, hidesOthers: false }));
  }

  function selectChip(identity: TeamIdentity): void {
    const opponentSide = getOpponent(chipSide);
    const needsOpponent = isBlankName(teams[opponentSide].name);
    onChange(pickRecentTeam(teams, chipSide, identity));
    offerAllTeams(needsOpponent ? opponentSide : chipSide);
    if (!needsOpponent) {
      onPickLastName?.();
    } else if (search.hidesOthers && opponentSide === 2) {
      // The user was typing, so the keyboard moves on too.
      team2InputRef.current?.focus();
    }
  }

  return (
    <Card style={styles.card}>
      {SIDES.map((side) => (
        <View key={side} style={styles.row}>
          <CrestButton
            side={side}
            teams={teams}
            onChange={(recoloredTeams) => {
              setRecoloredSides([...recoloredSides, side]);
              onChange(recoloredTeams);
            }}
            testID={`${testIDPrefix}.team${side}Color`}
          />
          <View style={styles.field}>
            <TextField
              label={`Team ${side} name`}
              placeholder={FALLBACK_NAMES[side]}
              value={teams[side].name}
              onChangeText={(name) => changeName(side, name)}
              onFocus={() => offerAllTeams(side)}
              autoFocus={autoFocus && side === 1}
              inputRef={side === 2 ? team2InputRef : undefined}
              returnKeyType="next"
              onSubmitEditing={side === 1 ? () => team2InputRef.current?.focus() : onSubmitNames}
              hasError={error?.sides.includes(side)}
              hasClearButton={renderAccessory === undefined}
              isOnSurface
              testID={`${testIDPrefix}.team${side}Name`}
            />
          </View>
          {renderAccessory?.(side)}
        </View>
      ))}
      <InlineError message={error?.message ?? null} />
      {children}
      <RecentTeamChips
        recentTeams={offeredTeams.slice(0, wrappedChipCount ?? ROW_CHIP_COUNT)}
        opponentName={teams[getOpponent(chipSide)].name}
        isWrapped={wrappedChipCount !== undefined}
        onSelect={selectChip}
        testID={`${testIDPrefix}.recentTeam.${chipSide}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginLeft: -SPACING.sm,
    marginRight: -SPACING.xs,
  },
});
