import type { ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '../theme/Text';
import type { TextFieldProps } from './TextField';
import { createStylesHook, useColors } from '../theme/theme';
import { FONTS, RADIUS } from '../theme/tokens';
import { useFieldFocus } from './useFieldFocus';

/** The default number pad of iOS types the digits of the keyboard's language, such as Arabic. */
const NUMBER_PAD_PROPS: TextInputProps =
  Platform.OS === 'ios' ? { keyboardType: 'ascii-capable-number-pad' } : { inputMode: 'numeric' };

interface NumberFieldProps extends Pick<
  TextFieldProps,
  | 'label'
  | 'value'
  | 'onChangeText'
  | 'returnKeyType'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'hasError'
  | 'inputRef'
  | 'testID'
> {
  unit?: string;
  /** A larger field with no length limit, so that an oversized score is reported, not truncated. */
  isScore?: boolean;
}

export function NumberField({
  label,
  unit,
  isScore = false,
  hasError = false,
  inputRef,
  ...props
}: NumberFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { isFocused, selectTextOnFocus, frameRef, handleFocus, handleBlur } = useFieldFocus(
    props.value,
  );
  return (
    <View ref={frameRef} style={styles.field}>
      <TextInput
        // An iOS number pad gets a return button only if this is set.
        returnKeyType="done"
        {...props}
        {...NUMBER_PAD_PROPS}
        ref={inputRef}
        aria-label={label}
        maxLength={isScore ? undefined : 3}
        placeholderTextColor={colors.textMuted}
        disableFullscreenUI
        selectTextOnFocus={selectTextOnFocus}
        submitBehavior={props.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
        maxFontSizeMultiplier={1.3}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          isScore && styles.scoreInput,
          isFocused && styles.focusedInput,
          hasError && styles.invalidInput,
        ]}
      />
      {unit !== undefined && (
        <Text aria-hidden variant="label" maxFontSizeMultiplier={1.3}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { flexDirection: 'row', alignItems: 'center', gap: 6 },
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
  scoreInput: { width: 72, fontFamily: FONTS.numberBold, fontSize: 30 },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.danger },
}));
