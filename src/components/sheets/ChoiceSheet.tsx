import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import { ControlGroup } from '../../ui/controls/ControlGroup';
import { OptionRow } from '../../ui/controls/ListRow';
import type { Option } from '../../ui/controls/SegmentedControl';
import { Divider } from '../../ui/layout/Card';
import { SheetHeading, type SheetHeadingProps } from '../../ui/layout/SheetHeading';

export interface SheetOption<Value> extends Option<Value> {
  description?: string;
  /** Drawn in place of an icon, such as a crest. */
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface ChoiceSheetProps<Value> extends SheetHeadingProps {
  options: SheetOption<Value>[];
  value: Value;
  /** Can return false to keep the sheet open, so that the user can try again. */
  onSelect(value: NoInfer<Value>): boolean | void;
  /** Each option's testID is this prefix, a dot and the option's value, or "none" for null. */
  testIDPrefix: string;
}

/** Picks one option of a list and closes. `children` are drawn below the list. */
export function ChoiceSheet<Value extends string | number | null>({
  options,
  value: selectedValue,
  onSelect,
  testIDPrefix,
  children,
  ...heading
}: PropsWithChildren<ChoiceSheetProps<Value>>): ReactNode {
  const submitSheet = useSubmitSheet();
  return (
    <>
      <SheetHeading {...heading} />
      <ControlGroup role="radiogroup" label={heading.title}>
        {options.map(({ value, label, description, ...rowProps }, index) => (
          <Fragment key={String(value)}>
            {index > 0 && <Divider />}
            <OptionRow
              {...rowProps}
              title={label}
              subtitle={description}
              isSelected={value === selectedValue}
              onPress={() => submitSheet(() => onSelect(value) !== false)}
              testID={`${testIDPrefix}.${value ?? 'none'}`}
            />
          </Fragment>
        ))}
      </ControlGroup>
      {children}
    </>
  );
}
