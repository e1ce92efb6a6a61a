import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast, showToast } from '@/components/overlay/toast';
import { StoreImage } from '@/components/store/StoreImage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { useSetStoreOpen } from '@/lib/api/stores';
import { joinDetails } from '@/lib/text';

function getStatus({ takenDownAt }: Schemas['StoreDetail'], isOpen: boolean) {
  if (takenDownAt) return { label: 'merchant.isTakenDown', color: 'danger' } as const;
  if (isOpen) return { label: 'merchant.isOpen', color: 'success' } as const;
  return { label: 'merchant.isClosed', color: 'textMuted' } as const;
}

export function StoreBar({ store }: { store: Schemas['StoreDetail'] }) {
  const { t } = useTranslation(['consoles', 'food']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const setStoreOpen = useSetStoreOpen();
  const isOpen = setStoreOpen.isPending ? setStoreOpen.variables.open : store.open;
  const status = getStatus(store, isOpen);
  const soldOutCount = store.items.filter((item) => !item.available).length;

  function changeOpen(open: boolean) {
    setStoreOpen.mutate(
      { id: store.id, open },
      {
        onSuccess: () => showToast(t(open ? 'merchant.opened' : 'merchant.closed')),
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <Card style={styles.bar}>
        <StoreImage url={store.imageUrl} name={store.name} size={44} />
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={1}>
            {store.name}
          </Text>
          <Text variant="caption" weight="semibold" color={status.color}>
            {joinDetails(
              t(status.label),
              soldOutCount > 0 && t('merchant.soldOutCount', { count: soldOutCount }),
            )}
          </Text>
        </View>
        <Button
          label={t('merchant.menu')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('MenuManagement')}
        />
        <Switch
          label={t('merchant.openSwitch')}
          value={isOpen}
          disabled={!isOnline || setStoreOpen.isPending}
          onValueChange={changeOpen}
        />
      </Card>
      {store.takenDownAt && <Notice tone="danger" message={t('merchant.takenDown')} />}
      {store.items.length === 0 && (
        <Notice
          tone="accent"
          message={t('merchant.emptyMenu')}
          action={{
            label: t('food:item.add'),
            onPress: () => navigation.navigate('MenuItemEditor'),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
