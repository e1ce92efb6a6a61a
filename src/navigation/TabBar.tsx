import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/hooks/useTheme';
import { useViewer } from '@/hooks/useViewer';
import { findUnmetRequirement } from '@/lib/access';

import { PostButton } from './PostButton';
import { tabRoutes } from './routes';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  NewsFeed: { active: 'newspaper', inactive: 'newspaper-outline' },
  FoodHome: { active: 'restaurant', inactive: 'restaurant-outline' },
  Me: { active: 'person', inactive: 'person-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('app');
  const styles = useStyles();
  const viewer = useViewer();
  const activeName = state.routeNames[state.index] as keyof TabParamList;

  // The terms gate fills the screen.
  if (findUnmetRequirement(tabRoutes[activeName].requires ?? {}, viewer)) return null;

  const tabs = state.routes.map((route) => {
    const name = route.name as keyof TabParamList;
    const isActive = name === activeName;
    const color = isActive ? 'accent' : 'textMuted';

    function selectTab() {
      // Lists scroll to the top on this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={t(`tabs.${name}`)}
        aria-selected={isActive}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[name][isActive ? 'active' : 'inactive']} size={24} color={color} />
        <Text
          variant="caption"
          color={color}
          weight={isActive ? 'bold' : 'regular'}
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
        >
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabPair}>
        {tabs.slice(0, 2)}
      </View>
      <PostButton onPress={() => navigation.navigate('PostEditor')} />
      <View role="tablist" style={styles.tabPair}>
        {tabs.slice(2)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabPair: { flex: 2, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 54, paddingTop: 6 },
}));
