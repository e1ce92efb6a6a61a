import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { MenuItem } from '@/lib/api/stores';

export function DishTitle({ item }: { item: MenuItem }) {
  const { t } = useTranslation('food');
  return (
    <View style={styles.title}>
      <Text weight="semibold" color={item.available ? 'text' : 'textMuted'} style={styles.name}>
        {item.name}
      </Text>
      {item.isSetMeal && <Tag label={t('menu.setMeal')} tone="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
});
