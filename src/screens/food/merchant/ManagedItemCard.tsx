import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/overlay/toast';
import { Card } from '@/components/ui/Card';
import { Price } from '@/components/ui/Price';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSetMenuItemAvailability, type MenuItem } from '@/lib/api/stores';

import { DishImage } from '../DishImage';
import { DishTitle } from '../DishTitle';

/** A dish that opens its editor, with a switch that marks it sold out. */
export function ManagedItemCard({ item }: { item: MenuItem }) {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const availability = useSetMenuItemAvailability();
  const isAvailable = availability.isPending ? availability.variables.available : item.available;
  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={t('management.editNamed', { name: item.name })}
        onPress={() => navigation.navigate('MenuItemEditor', { itemId: item.id })}
        style={[styles.row, styles.flexible]}
      >
        <DishImage url={item.imageUrl} size={56} isSoldOut={!isAvailable} />
        <View style={styles.flexible}>
          <DishTitle item={item} />
          <Price fen={item.priceFen} size="small" color={isAvailable ? 'price' : 'textMuted'} />
        </View>
      </Touchable>
      <View style={styles.availability}>
        <Switch
          label={t('management.availability', { name: item.name })}
          value={isAvailable}
          disabled={!isOnline || availability.isPending}
          onValueChange={(available) =>
            availability.mutate({ id: item.id, available }, { onError: showErrorToast })
          }
        />
        <Text variant="caption" color={isAvailable ? 'textMuted' : 'danger'}>
          {t(isAvailable ? 'management.available' : 'menu.soldOut')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1, rowGap: spacing.xs },
  availability: { alignItems: 'center', gap: spacing.xs, minWidth: 52 },
});
