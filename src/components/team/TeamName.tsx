import { memo, useMemo, type ReactNode } from 'react';
import { FittedText, type FittedTextProps } from '../../ui/text/FittedText';

interface TeamNameProps extends Omit<FittedTextProps, 'text' | 'siblingTexts'> {
  name: string;
  opponentName: string;
}

/** A team's name in a game. If it is truncated, it keeps what tells it from `opponentName`. */
export const TeamName = memo(function TeamName({
  name,
  opponentName,
  ...props
}: TeamNameProps): ReactNode {
  const siblingTexts = useMemo(() => [opponentName], [opponentName]);
  return <FittedText {...props} text={name} siblingTexts={siblingTexts} />;
});
