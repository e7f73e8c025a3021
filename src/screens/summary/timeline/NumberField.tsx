import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { Text } from '../../../ui/Text';
import type { TextFieldProps } from '../../../ui/TextField';
import { createStylesHook } from '../../../ui/theme';
import { FONTS, RADIUS } from '../../../ui/tokens';

interface NumberFieldProps extends Pick<
  TextFieldProps,
  'label' | 'value' | 'onChangeText' | 'onSubmitEditing' | 'inputRef' | 'testID'
> {
  unit: string;
}

export function NumberField({ label, unit, inputRef, ...props }: NumberFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <>
      <TextInput
        {...props}
        ref={inputRef}
        aria-label={label}
        inputMode="numeric"
        maxLength={3}
        disableFullscreenUI
        selectTextOnFocus
        submitBehavior={props.onSubmitEditing ? 'submit' : 'blurAndSubmit'}
        maxFontSizeMultiplier={1.3}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput]}
      />
      <Text aria-hidden variant="label" maxFontSizeMultiplier={1.3}>
        {unit}
      </Text>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    width: 58,
    height: 52,
    padding: 0,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: FONTS.numberSemiBold,
    fontSize: 25,
    textAlign: 'center',
  },
  focusedInput: { borderColor: colors.primary },
}));
