import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { TeamToggle } from '../../../components/team/TeamToggle';
import { getEventCounts } from '../../../domain/game/eventCounts';
import { hasTwoColumns } from '../../../domain/setup/setupOptions';
import { setSelectedSide } from '../../../state/actions/live/liveActions';
import { useGameStore, useLiveGame, useStores } from '../../../state/StoresContext';
import { MaxFontScaleContext } from '../../../ui/theme/Text';
import type { LiveLayout } from '../liveLayout';
import { useLiveSides } from '../useLiveSides';
import { listPadButtons, type PadButton } from './padButtons';
import { PadHeading } from './PadHeading';
import { hasLoneOpponentButton } from './padSlots';
import { StatButton } from './StatButton';
import { getStatButtonValues } from './statButtonValues';

/** The only part of the pad that subscribes to the counts. */
function StatButtons({ buttons }: { buttons: PadButton[] }): ReactNode {
  const periodCounts = useLiveGame((game) => game.periodCounts);
  const counts = getEventCounts({ periodCounts });
  return buttons.map((button, index) => {
    const { count, detail } = getStatButtonValues(button.metrics, counts[button.side]);
    // Keyed by position, so that a press in progress survives a change of team.
    return <StatButton key={index} button={button} count={count} detail={detail} />;
  });
}

export function StatPad({ layout }: { layout: LiveLayout }): ReactNode {
  const stores = useStores();
  const sides = useLiveSides();
  const setup = useLiveGame(({ teams, scoringSystemId, buttonLayout, counters }) => ({
    teams,
    scoringSystemId,
    buttonLayout,
    counters,
  }));
  const { teams, buttonLayout } = setup;
  const loneSide = useGameStore((state) => (buttonLayout === 'oneTeam' ? state.selectedSide : 1));
  const buttons = useMemo(
    () => listPadButtons(setup, layout, hasTwoColumns(setup.buttonLayout) ? sides : [loneSide]),
    [setup, layout, sides, loneSide],
  );

  return (
    // The buttons' sizes decide their text sizes, so the system's text size does not apply.
    <MaxFontScaleContext value={1}>
      <View style={layout.padSize}>
        {buttonLayout === 'oneTeam' && (
          <TeamToggle
            teams={teams}
            sides={sides}
            selectedSide={loneSide}
            onSelect={(side) => setSelectedSide(stores, side)}
            testIDPrefix="live.selectTeam"
          />
        )}
        {hasTwoColumns(buttonLayout) && <PadHeading teams={teams} sides={sides} layout={layout} />}
        {buttonLayout === 'myTeam' && !hasLoneOpponentButton(setup) && (
          <PadHeading teams={teams} sides={[2]} layout={layout} suffix=" scored" />
        )}
        <StatButtons buttons={buttons} />
      </View>
    </MaxFontScaleContext>
  );
}
