import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Metric } from '../../../domain/statistics/metrics';
import { useNavigation } from '../../../navigation/NavigationContext';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { SheetHeading } from '../../../ui/layout/SheetHeading';
import { Text } from '../../../ui/theme/Text';

interface DefinitionsProps {
  title: string;
  definitions: Pick<Metric, 'label' | 'definition'>[];
}

function DefinitionsSheet({ title, definitions }: DefinitionsProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SheetHeading title={title} />
      {definitions.map(({ label, definition }) => (
        <View key={label} accessible>
          <Text variant="labelMedium">{label}</Text>
          <Text variant="bodySmall" isMuted>
            {definition}
          </Text>
        </View>
      ))}
      <Button
        label="Done"
        variant="secondary"
        onPress={navigation.closeSheet}
        testID="dialog.cancel"
      />
    </>
  );
}

export function DefinitionsButton(props: DefinitionsProps): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Info}
      variant="plain"
      label={`About ${props.title}`}
      onPress={() => navigation.openSheet(<DefinitionsSheet {...props} />)}
    />
  );
}
