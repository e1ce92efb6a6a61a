import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { darkTheme, lightTheme, radius, spacing, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ThemePreference } from '@/state/preferences';

const PREVIEWED_THEMES: Record<ThemePreference, Theme[]> = {
  system: [lightTheme, darkTheme],
  light: [lightTheme],
  dark: [darkTheme],
};

function MiniatureScreen({ colors }: Theme) {
  return (
    <View style={[styles.miniature, { backgroundColor: colors.background }]}>
      <View style={[styles.miniatureTitle, { backgroundColor: colors.text }]} />
      <View style={[styles.miniatureCard, { backgroundColor: colors.border }]} />
      <View style={[styles.miniatureCard, { backgroundColor: colors.border }]} />
      <View style={[styles.miniatureButton, { backgroundColor: colors.accentFill }]} />
    </View>
  );
}

interface ThemeOptionProps {
  preference: ThemePreference;
  isSelected: boolean;
  onPress: () => void;
}

export function ThemeOption({ preference, isSelected, onPress }: ThemeOptionProps) {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <View style={[styles.frame, { borderColor: isSelected ? colors.accent : colors.border }]}>
        {PREVIEWED_THEMES[preference].map((theme) => (
          <MiniatureScreen key={String(theme.isDark)} {...theme} />
        ))}
      </View>
      <Text variant="secondary" align="center" weight={isSelected ? 'semibold' : 'regular'}>
        {t(`appearance.${preference}`)}
      </Text>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textMuted" />
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: 6 },
  frame: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: 124,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.card,
  },
  miniature: { flex: 1, gap: 6, padding: spacing.sm, paddingTop: spacing.md },
  miniatureTitle: { width: '50%', height: 6, borderRadius: radius.full },
  miniatureCard: { flex: 1, borderRadius: 5 },
  miniatureButton: { height: 12, borderRadius: 4 },
});
