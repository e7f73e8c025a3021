import type { ReactNode } from 'react';
import { useNavigation } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { SheetHeading, type SheetHeadingProps } from '../../ui/layout/SheetHeading';

export function NoticeSheet({ title, message }: SheetHeadingProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SheetHeading title={title} message={message} />
      <Button label="OK" onPress={navigation.closeSheet} testID="dialog.confirm" />
    </>
  );
}
