import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function CompetitionScreen({ initialName }: { initialName: string }): ReactNode {
  return <Screen key={initialName} testID="competition" />;
}
