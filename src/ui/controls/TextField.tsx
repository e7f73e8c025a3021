import CircleX from 'lucide-react-native/icons/circle-x';
import { use, useEffect, useRef, type ComponentRef, type ReactNode, type RefObject } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './IconButton';
import { MaxFontScaleContext } from '../theme/Text';
import { createStylesHook, useColors } from '../theme/theme';
import { FONTS, MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { useFieldFocus } from './useFieldFocus';

export type TextFieldRef = RefObject<ComponentRef<typeof TextInput> | null>;

export interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing' | 'testID'
> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
  hasError?: boolean;
  hasClearButton?: boolean;
  /** True inside a card or a sheet, where the default background would not show. */
  isOnSurface?: boolean;
  inputRef?: TextFieldRef;
}

export function TextField({
  label,
  autoFocus = false,
  onFocus,
  hasError = false,
  hasClearButton = true,
  isOnSurface = false,
  inputRef,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { isFocused, selectTextOnFocus, frameRef, handleFocus, handleBlur } = useFieldFocus(
    props.value,
    onFocus,
  );
  const ownRef: TextFieldRef = useRef(null);
  const ref = inputRef ?? ownRef;

  // TextInput's own autoFocus does not select the text on iOS.
  useEffect(() => {
    if (autoFocus) {
      ref.current?.focus();
    }
  }, [autoFocus, ref]);

  function clearText(): void {
    props.onChangeText('');
    ref.current?.focus();
  }

  return (
    <View
      ref={frameRef}
      style={[
        styles.field,
        isOnSurface && styles.fieldOnSurface,
        isFocused && styles.focusedField,
        hasError && styles.invalidField,
      ]}
    >
      <TextInput
        returnKeyType="done"
        {...props}
        ref={ref}
        aria-label={label}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        selectTextOnFocus={selectTextOnFocus}
        submitBehavior={props.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
        maxFontSizeMultiplier={use(MaxFontScaleContext)}
        placeholderTextColor={colors.textMuted}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={styles.input}
      />
      {hasClearButton && props.value !== '' && (
        <IconButton icon={CircleX} variant="plain" label={`Clear ${label}`} onPress={clearText} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  fieldOnSurface: { backgroundColor: colors.background },
  focusedField: { borderColor: colors.primary },
  invalidField: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: SPACING.md,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONTS.semiBold,
    fontSize: 17,
  },
}));
