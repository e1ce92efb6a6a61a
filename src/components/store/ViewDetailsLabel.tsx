import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** The link beside a storefront's name. Its parent handles the press. */
export function ViewDetailsLabel() {
  const { t } = useTranslation('listings');
  return (
    <View style={styles.label}>
      <Text variant="secondary" weight="medium" color="accent">
        {t('viewDetails')}
      </Text>
      <Icon name="chevron-forward" size={14} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', minHeight: 24 },
});
