import type { ReactNode } from 'react';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import { ControlGroup } from '../../ui/controls/ControlGroup';
import { OptionRow } from '../../ui/controls/ListRow';
import type { Option } from '../../ui/controls/SegmentedControl';
import { DividedRows } from '../../ui/layout/DividedRows';
import { SheetHeading, type SheetHeadingProps } from '../../ui/layout/SheetHeading';

interface SheetOption<Value> extends Option<Value> {
  description?: string;
}

interface ChoiceSheetProps<Value> extends SheetHeadingProps {
  options: SheetOption<Value>[];
  value: Value;
  /** Can return false to keep the sheet open, so that the user can try again. */
  onSelect(value: NoInfer<Value>): boolean | void;
  /** Each option's testID is this prefix, a dot and the option's value. */
  testIDPrefix: string;
}

/** Picks one option of a list and closes. */
export function ChoiceSheet<Value extends string | number>({
  options,
  value: selectedValue,
  onSelect,
  testIDPrefix,
  ...heading
}: ChoiceSheetProps<Value>): ReactNode {
  const submitSheet = useSubmitSheet();
  return (
    <>
      <SheetHeading {...heading} />
      <ControlGroup role="radiogroup" label={heading.title}>
        <DividedRows>
          {options.map(({ value, label, description, icon }) => (
            <OptionRow
              key={value}
              icon={icon}
              title={label}
              subtitle={description}
              isSelected={value === selectedValue}
              onPress={() => submitSheet(() => onSelect(value) !== false)}
              testID={`${testIDPrefix}.${value}`}
            />
          ))}
        </DividedRows>
      </ControlGroup>
    </>
  );
}
