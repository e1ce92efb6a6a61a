import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DISABLED_OPACITY, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const PROMPTS = [
  { name: 'jobAd', icon: 'briefcase', hue: 'violet' },
  { name: 'renting', icon: 'home', hue: 'green' },
  { name: 'pricing', icon: 'shirt', hue: 'pink' },
  { name: 'wages', icon: 'wallet', hue: 'amber' },
] as const;

type SuggestedPromptsProps = { disabled: boolean; onSelect: (prompt: string) => void };

/** The empty conversation. */
export function SuggestedPrompts({ disabled, onSelect }: SuggestedPromptsProps) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        <IconTile icon="sparkles" size={72} style={styles.tile} />
        <Text role="heading" variant="section" align="center">
          {t('welcome.title')}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          {t('welcome.text')}
        </Text>
      </View>
      {PROMPTS.map(({ name, icon, hue }) => {
        const prompt = t(`welcome.prompts.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={prompt}
            disabled={disabled}
            onPress={() => onSelect(prompt)}
            style={[styles.prompt, disabled && styles.disabled]}
          >
            <IconTile icon={icon} hue={hue} size={36} />
            <Text style={styles.promptText}>{prompt}</Text>
            <Icon name="arrow-forward" size={16} color="textMuted" />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  greeting: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.lg },
  tile: { marginBottom: spacing.md },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  promptText: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
}));
