import type { ReactNode } from 'react';
import { Text } from '../../../ui/theme/Text';

export function CardNote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" isMuted testID="summary.note">
      {text}
    </Text>
  );
}
