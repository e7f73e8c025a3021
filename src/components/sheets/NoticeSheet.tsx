import type { ReactNode } from 'react';
import { useNavigation } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { SheetHeading, type SheetHeadingProps } from '../../ui/layout/SheetHeading';

export function NoticeSheet(heading: SheetHeadingProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SheetHeading {...heading} />
      <Button label="OK" onPress={navigation.closeSheet} testID="dialog.confirm" />
    </>
  );
}
