import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import {
  colors,
  CONTROL_HEIGHT,
  fonts,
  MAX_FONT_SCALE,
  spacing,
  textColors,
  typography,
} from '@/theme';

import { Text } from '../basics/Text';
import { FocusedInputContext } from '../overlays/PanelScroll';
import { getControlStyle, InputFrame, type InputProps } from './InputFrame';

export interface TextInputProps
  extends InputProps, Omit<NativeTextInputProps, 'onChange' | 'onChangeText' | 'onBlur' | 'style'> {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  /** The return key moves to the next input instead of closing the keyboard. */
  hasNextInput?: boolean;
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

/** The props that make a bare text input match the theme. */
export const themedInputProps = {
  placeholderTextColor: textColors.muted,
  selectionColor: colors.accent,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  keyboardAppearance: 'dark',
  style: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: textColors.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
} as const satisfies NativeTextInputProps;

const NEXT_INPUT_PROPS: NativeTextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function TextInput({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  disabled,
  onChange,
  onFocus,
  onBlur,
  hasNextInput,
  unit,
  leading,
  trailing,
  ...props
}: TextInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const controlRef = useRef<View>(null);
  const reportFocus = useContext(FocusedInputContext);
  return (
    <InputFrame {...{ label, isLabelHidden, isOptional, hint, error }}>
      <View ref={controlRef} style={[getControlStyle({ isFocused, error, disabled }), styles.row]}>
        {leading}
        <NativeTextInput
          {...themedInputProps}
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          aria-disabled={disabled}
          readOnly={disabled}
          autoCorrect={false}
          // An iOS number keypad gets a return key only when its type is set.
          returnKeyType={props.multiline ? undefined : 'done'}
          {...(hasNextInput && NEXT_INPUT_PROPS)}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(!disabled);
            reportFocus(controlRef.current);
            onFocus?.(event);
          }}
          onBlur={() => {
            setIsFocused(false);
            reportFocus(null);
            onBlur?.();
          }}
          style={[
            themedInputProps.style,
            props.multiline && styles.multiline,
            disabled && styles.disabled,
          ]}
          {...props}
        />
        {!!unit && (
          <Text variant="detail" tone="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  disabled: { color: textColors.secondary },
  unit: { flexShrink: 0, paddingRight: spacing.md },
});
