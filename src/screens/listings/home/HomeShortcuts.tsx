import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CATEGORIES, LISTING_CATEGORIES, type ListingCategory } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';
import { useConfig } from '@/lib/api/config';

import { CategoryGrid } from '../components/CategoryGrid';

const TRADE_CATEGORIES: ListingCategory[] = ['kidswear', 'processing', 'surplus'];
const EVERYDAY_CATEGORIES = LISTING_CATEGORIES.filter(
  (category) => !TRADE_CATEGORIES.includes(category),
);

/** Every category, the courier directory and the assistant. */
export function HomeShortcuts() {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const hasAssistant = useConfig().data?.features.assistant ?? false;
  const openCategory = (category: ListingCategory) =>
    navigation.navigate('ListingList', { category });

  return (
    <>
      <CategoryGrid categories={EVERYDAY_CATEGORIES} onSelect={openCategory} />
      <View style={styles.row}>
        {TRADE_CATEGORIES.map((category) => (
          <TradeTile key={category} category={category} onPress={() => openCategory(category)} />
        ))}
      </View>
      <View style={styles.row}>
        <ServiceTile
          icon="car"
          label={t('home.couriers')}
          onPress={() => navigation.navigate('CourierDirectory')}
        />
        {hasAssistant && (
          <ServiceTile
            icon="sparkles"
            label={t('home.assistant')}
            onPress={() => navigation.navigate('Assistant')}
          />
        )}
      </View>
    </>
  );
}

function TradeTile({ category, onPress }: { category: ListingCategory; onPress: () => void }) {
  const { t } = useTranslation(['listings', 'common']);
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const label = t(`common:category.${category}`);
  return (
    <Card padded={false} accessibilityLabel={label} onPress={onPress} style={styles.tradeTile}>
      <LinearGradient
        colors={[colors.accentFill, colors.accentDeep]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.watermark}>
        <Icon name={CATEGORIES[category].icon} size={42} color="onFill" />
      </View>
      <Text variant="secondary" weight="bold" color="onFill" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
      {!isNarrow && (
        <Text variant="caption" color="onFill" maxFontSizeMultiplier={1.15}>
          {t(`tagline.${category}`)}
        </Text>
      )}
    </Card>
  );
}

function ServiceTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Card padded={false} accessibilityLabel={label} onPress={onPress} style={styles.serviceTile}>
      <Icon name={icon} color="accent" />
      <Text variant="secondary" weight="medium" style={styles.serviceLabel}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tradeTile: {
    flex: 1,
    minHeight: 64,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  watermark: { position: 'absolute', right: -6, bottom: -9, opacity: 0.2 },
  serviceTile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 46,
    paddingHorizontal: 14,
  },
  serviceLabel: { flex: 1 },
});
