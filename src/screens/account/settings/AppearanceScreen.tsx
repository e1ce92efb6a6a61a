import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { updatePreferences, usePreferences } from '@/state/preferences';

import { SelectionMark, ThemeOption } from './ThemeOption';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'zh-CN', 'en'] as const;

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_NAMES = { 'zh-CN': '简体中文', en: 'English' };

export function AppearanceScreen() {
  const { t } = useTranslation('account');
  const preferences = usePreferences();

  return (
    <Screen title={t('appearance.title')} scroll>
      <ListSection title={t('appearance.theme')}>
        <View style={styles.themes}>
          {THEMES.map((theme) => (
            <ThemeOption
              key={theme}
              preference={theme}
              isSelected={theme === preferences.theme}
              onPress={() => updatePreferences({ theme })}
            />
          ))}
        </View>
      </ListSection>
      <ListSection title={t('appearance.language')} footer={t('appearance.systemHint')}>
        {LANGUAGES.map((language) => (
          <Touchable
            key={language}
            role="radio"
            aria-checked={language === preferences.language}
            onPress={() => updatePreferences({ language })}
          >
            <ListRow
              title={language === 'system' ? t('appearance.system') : LANGUAGE_NAMES[language]}
              trailing={<SelectionMark isSelected={language === preferences.language} />}
            />
          </Touchable>
        ))}
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  themes: { flexDirection: 'row', gap: spacing.md, padding: 14 },
});
