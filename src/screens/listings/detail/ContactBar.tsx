import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useDialPhone } from '@/hooks/useDialPhone';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Listing } from '@/lib/api/listings';
import { formatPhone } from '@/lib/phone';

import { FavoriteButton } from './FavoriteButton';

/** The poster and a visitor's actions. */
export function ContactBar({ listing }: { listing: Listing }) {
  const { t } = useTranslation(['listings', 'common']);
  const navigation = useNavigation();
  const dialPhone = useDialPhone();
  const isNarrow = useIsNarrow();
  const { owner, contactPhone } = listing;

  function renderMainAction() {
    if (listing.isPhoneMasked) {
      return (
        <Button
          label={t('detail.signInToCall')}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.action}
        />
      );
    }
    return (
      <Button
        icon="call"
        label={t('common:actions.call')}
        onPress={() => dialPhone(contactPhone)}
        style={styles.action}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityHint={t('detail.posterListings', { name: owner.nickname })}
        onPress={() => navigation.dispatch(StackActions.push('ListingList', { ownerId: owner.id }))}
        style={styles.poster}
      >
        {!isNarrow && <Avatar name={owner.nickname} url={owner.avatarUrl} />}
        <View style={styles.posterTexts}>
          <Text variant="secondary" weight="semibold" numberOfLines={1}>
            {owner.nickname}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatPhone(contactPhone)}
          </Text>
        </View>
      </Touchable>
      <FavoriteButton listing={listing} />
      {renderMainAction()}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  poster: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  posterTexts: { flex: 1 },
  action: { minWidth: '36%', maxWidth: '50%' },
});
