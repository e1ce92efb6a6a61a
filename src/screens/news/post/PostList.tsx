import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/query/PagedList';
import type { ListQueryState } from '@/components/query/PagedListFooter';
import type { NewsPost } from '@/lib/api/news';

import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

type PostListProps = {
  query: ListQueryState<NewsPost>;
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

export function PostList(props: PostListProps) {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<NewsPost>>(null);
  useScrollToTop(listRef);

  return (
    <PagedList
      {...props}
      ref={listRef}
      keyExtractor={(post) => post.id}
      getItemType={(post) => String(post.imageUrls.length)}
      renderItem={(post) => <PostCard post={post} />}
      skeleton={<PostSkeleton />}
      empty={{
        icon: 'newspaper',
        title: t('feed.empty'),
        action: { label: t('composer.title'), onPress: () => navigation.navigate('NewsComposer') },
      }}
    />
  );
}
