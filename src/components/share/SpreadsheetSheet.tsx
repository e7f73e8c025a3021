import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextFile } from '../../services/files';
import { useStores } from '../../state/StoresContext';
import { ActionRow } from '../../ui/controls/ListRow';
import { DividedRows } from '../../ui/layout/DividedRows';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { useSystemTask } from '../useSystemTask';

export interface SpreadsheetOption {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  createFile(): TextFile;
  testID: string;
}

export function SpreadsheetRow({ createFile, ...props }: SpreadsheetOption): ReactNode {
  const { shareService } = useStores().services;
  const runTask = useSystemTask();
  return (
    <ActionRow
      {...props}
      onPress={() =>
        runTask('Couldn’t share the spreadsheet', () => shareService.shareFile(createFile()))
      }
    />
  );
}

export function SpreadsheetSheet({ options }: { options: SpreadsheetOption[] }): ReactNode {
  return (
    <>
      <SheetHeading
        title="Share a spreadsheet"
        message="A CSV file opens in Excel, Numbers and Google Sheets."
      />
      <View>
        <DividedRows>
          {options.map((option) => (
            <SpreadsheetRow key={option.testID} {...option} />
          ))}
        </DividedRows>
      </View>
    </>
  );
}
