import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function RosterScreen({ teamName }: { teamName: string }): ReactNode {
  return <Screen key={teamName} testID="roster" />;
}
