import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { countCharacters } from '@/lib/text';

import { FieldLayout, type FieldLayoutProps } from './FieldLayout';

// `maxLength` is omitted because iOS counts uncommitted pinyin against it and breaks composition.
export type TextInputFieldProps = Omit<TextInputProps, 'maxLength' | 'style'> &
  Pick<FieldLayoutProps, 'optional' | 'hint' | 'error' | 'style'> & {
    label: string;
    value: string;
    /** Shows a code-point counter. The form's schema enforces the limit. */
    characterLimit?: number;
    prefix?: string;
    /** A control at the end of the input, such as a unit picker. */
    accessory?: ReactNode;
    containerRef?: Ref<View>;
    inputRef?: Ref<TextInput>;
  };

/** A labelled, controlled text input. Inside a react-hook-form form, use TextField. */
export function TextInputField({
  label,
  optional,
  hint,
  error,
  style,
  characterLimit,
  prefix,
  accessory,
  containerRef,
  inputRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    characterLimit === undefined
      ? undefined
      : { count: countCharacters(inputProps.value), limit: characterLimit };

  return (
    <FieldLayout
      ref={containerRef}
      label={label}
      optional={optional}
      counter={counter}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {prefix ? <Text style={styles.prefix}>{prefix}</Text> : null}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            prefix !== undefined && styles.afterPrefix,
          ]}
        />
        {accessory}
      </View>
    </FieldLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  prefix: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterPrefix: { paddingLeft: 6 },
  multiline: { minHeight: 112, maxHeight: 260, paddingTop: spacing.md, textAlignVertical: 'top' },
}));
