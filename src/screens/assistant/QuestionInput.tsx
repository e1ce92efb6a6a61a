import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';

import { MIN_TOUCH_SIZE, radius, typography } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

type QuestionInputProps = {
  value: string;
  onChangeText?: (text: string) => void;
  /** Disables the input and replaces its placeholder. */
  disabledReason?: string;
};

export function QuestionInput({ value, onChangeText, disabledReason }: QuestionInputProps) {
  const { t } = useTranslation('assistant');
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  // A multiline input does not reliably shrink when its text is cleared in code.
  const emptyStyle = { height: MIN_TOUCH_SIZE * useWindowDimensions().fontScale };
  return (
    <TextInput
      multiline
      aria-label={t('chat.inputLabel')}
      aria-disabled={disabledReason !== undefined}
      editable={disabledReason === undefined}
      placeholder={disabledReason ?? t('chat.placeholder')}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      value={value}
      onChangeText={onChangeText}
      style={[styles.input, value === '' && emptyStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: radius.card,
    fontSize: typography.body.fontSize,
    lineHeight: typography.body.lineHeight,
    color: colors.text,
    backgroundColor: colors.surfaceRaised,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
