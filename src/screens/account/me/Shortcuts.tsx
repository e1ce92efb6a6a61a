import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

const SHORTCUTS = [
  { route: 'MyPosts', label: 'me.myPosts', icon: 'document-text', hue: 'violet' },
  { route: 'MyOrders', label: 'me.myOrders', icon: 'receipt', hue: 'orange' },
  { route: 'Favorites', label: 'me.favorites', icon: 'heart', hue: 'pink' },
  { route: 'Addresses', label: 'me.addresses', icon: 'location', hue: 'green' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Card padded={false} style={styles.card}>
      {SHORTCUTS.map(({ route, label, icon, hue }) => (
        <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <IconTile icon={icon} hue={hue} />
          <Text variant="caption" weight="medium" align="center" maxFontSizeMultiplier={1.15}>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: 14 },
});
