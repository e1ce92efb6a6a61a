import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SearchBarProps = {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
  keyboardType?: 'default' | 'phone-pad';
  style?: StyleProp<ViewStyle>;
};

export function SearchBar({ onSubmit, style, ...inputProps }: SearchBarProps) {
  const { t } = useTranslation('common');
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.bar, style]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onSubmitEditing={() => onSubmit?.()}
        placeholderTextColor={colors.textMuted}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textMuted"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like a SearchBar and opens a search screen. */
export function SearchButton({
  placeholder,
  onPress,
}: {
  placeholder: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={placeholder} onPress={() => onPress()} style={styles.bar}>
      <Icon name="search" size={18} color="textMuted" />
      <Text color="textMuted" numberOfLines={1} style={styles.placeholder}>
        {placeholder}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingLeft: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  placeholder: { flex: 1, fontSize: 15 },
}));
