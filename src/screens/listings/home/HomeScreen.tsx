import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { PagedList } from '@/components/query/PagedList';
import { IconButton } from '@/components/ui/IconButton';
import { SearchButton } from '@/components/ui/SearchBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { fonts } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/hooks/useLanguage';
import { useConfig } from '@/lib/api/config';
import { useListings, type ListingSummary } from '@/lib/api/listings';
import { useUnreadNotificationCount } from '@/lib/api/notifications';

import { HomeShortcuts } from './HomeShortcuts';
import { ListingCard, ListingGridSkeleton } from '../components/ListingCard';

export function HomeScreen() {
  const { t } = useTranslation(['listings', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const language = useLanguage();
  const townName = useConfig().data?.town.name;
  const listingsQuery = useListings({});
  const listRef = useRef<FlashListRef<ListingSummary>>(null);
  useScrollToTop(listRef);

  return (
    <Screen
      isTabRoot
      header={
        <TabHeader
          title={t('common:appName')}
          titleStyle={language === 'en' && styles.latinWordmark}
          subtitle={townName}
          right={<InboxButton />}
        />
      }
    >
      <PagedList
        ref={listRef}
        query={listingsQuery}
        numColumns={2}
        keyExtractor={(listing) => listing.id}
        renderItem={(listing) => <ListingCard listing={listing} />}
        skeleton={<ListingGridSkeleton />}
        empty={{
          icon: 'megaphone',
          title: t('list.empty'),
          action: {
            label: t('list.emptyAction'),
            disabled: !isOnline,
            onPress: () => navigation.navigate('PostEditor'),
          },
        }}
        header={
          <>
            <SearchButton
              placeholder={t('home.searchPlaceholder')}
              onPress={() => navigation.navigate('Search')}
            />
            <HomeShortcuts />
            <SectionHeader title={t('home.latest')} />
          </>
        }
      />
    </Screen>
  );
}

function InboxButton() {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t('home.inboxUnread', { count: unreadCount }) : t('home.inbox')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

const styles = StyleSheet.create({
  latinWordmark: { fontFamily: fonts.numericBold, fontWeight: 'normal' },
});
