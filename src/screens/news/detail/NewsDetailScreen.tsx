import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/query/PagedList';
import { getUsableData } from '@/components/query/queryState';
import { QueryView } from '@/components/query/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useComments } from '@/lib/api/comments';
import { useNewsPost } from '@/lib/api/news';
import { joinDetails } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/state/session';

import { isPublic } from '../newsRules';
import { CommentBar } from './CommentBar';
import { CommentRow } from './CommentRow';
import { PostCard } from '../post/PostCard';
import { PostSkeleton } from '../post/PostSkeleton';

export function NewsDetailScreen({ route, navigation }: ScreenProps<'NewsDetail'>) {
  const { t } = useTranslation('news');
  const { postId } = route.params;
  const postQuery = useNewsPost(postId);
  const commentsQuery = useComments(postId);
  // Read with the post, which a sign-in reloads, so that the input appears once instead of flashing first.
  const isSignedIn = useSession((session) => session.user !== null);
  const inputRef = useRef<TextInput>(null);
  const loadedPost = getUsableData(postQuery);
  const acceptsComments = loadedPost !== undefined && isPublic(loadedPost);

  return (
    <Screen
      avoidKeyboard
      title={t('detail.title')}
      footer={
        acceptsComments && (
          <CommentBar isSignedIn={isSignedIn} postId={postId} inputRef={inputRef} />
        )
      }
    >
      <QueryView
        inset
        query={postQuery}
        skeleton={<PostSkeleton count={1} />}
        removedTitle={t('detail.removed')}
      >
        {(post) => (
          <PagedList
            query={commentsQuery}
            keyExtractor={(comment) => comment.id}
            renderItem={(comment) => <CommentRow comment={comment} postAuthorId={post.authorId} />}
            onRefresh={() => Promise.all([postQuery.refetch(), commentsQuery.refetch()])}
            skeleton={<SkeletonRows count={2} imageSize={32} />}
            empty={{
              icon: 'chatbubbles',
              title: t('comments.empty'),
              message: t(acceptsComments ? 'comments.emptyMessage' : 'comments.closed'),
            }}
            header={
              <>
                <PostCard
                  post={post}
                  detail={{
                    onComment: () => inputRef.current?.focus(),
                    onRemoved: navigation.goBack,
                  }}
                />
                <SectionHeader
                  size="small"
                  title={joinDetails(
                    t('comments.heading'),
                    post.commentCount > 0 && String(post.commentCount),
                  )}
                />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
