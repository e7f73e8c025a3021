import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '../../components/team/Crest';
import type { TeamIdentity } from '../../domain/teams/team';
import { FittedText } from '../../ui/text/FittedText';

const POSITION_WIDTH = 20;
const CREST_SIZE = 22;

export const POSITION_CREST_WIDTH = POSITION_WIDTH + CREST_SIZE;

interface PositionCrestProps {
  position: number;
  identity: TeamIdentity;
}

/** The start of a ranked row. */
export function PositionCrest({ position, identity }: PositionCrestProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.position}>
        <FittedText
          text={String(position)}
          variant="valueSmall"
          width={POSITION_WIDTH - 2}
          isMuted
        />
      </View>
      <Crest identity={identity} size={CREST_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  position: { width: POSITION_WIDTH },
});
