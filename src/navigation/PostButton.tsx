import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createThemedStyles } from '@/hooks/useTheme';

/** The raised "+" in the middle of the tab bar. */
export function PostButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('app');
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={styles.column}>
      <Touchable
        aria-label={t('tabs.post')}
        accessibilityHint={isOnline ? undefined : t('postOfflineHint')}
        disabled={!isOnline}
        onPress={onPress}
        style={[styles.button, isOnline ? styles.enabled : styles.disabled]}
      >
        <Icon name="add" size={30} color={isOnline ? 'onFill' : 'textMuted'} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'center' },
  button: {
    width: 56,
    height: 56,
    marginTop: -14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  enabled: { backgroundColor: colors.accentFill, boxShadow: `0 6px 16px ${colors.shadow}` },
  disabled: { backgroundColor: colors.border },
}));
