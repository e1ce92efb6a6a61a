import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageGrid } from '@/components/media/ImageGrid';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ContentStatusTag } from '@/components/ui/ContentStatusTag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { NewsPost } from '@/lib/api/news';
import { formatRelativeTime } from '@/lib/time';

import { getExcerpt, getPostTime, isPublic } from '../newsRules';
import { CountButton } from './CountButton';
import { LikeButton } from './LikeButton';
import { PostMenu } from './PostMenu';
import { ReviewNotice } from './ReviewNotice';

type PostCardProps = {
  post: NewsPost;
  /** Given on the post's own screen, where the card shows the whole text. */
  detail?: { onComment: () => void; onRemoved: () => void };
};

export const PostCard = memo(function PostCard({ post, detail }: PostCardProps) {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const openDetail = () => navigation.navigate('NewsDetail', { postId: post.id });
  const excerpt = getExcerpt(post.text);

  return (
    <Card style={styles.card} testID={`news-post-${post.id}`}>
      <View style={styles.header}>
        <Avatar name={post.author.nickname} url={post.author.avatarUrl} />
        <View style={styles.author}>
          <Text weight="semibold" numberOfLines={1}>
            {post.author.nickname}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatRelativeTime(getPostTime(post))}
          </Text>
        </View>
        {!isPublic(post) && (
          <View>
            <ContentStatusTag status={post.status} isTakenDown={post.takenDown} />
          </View>
        )}
        <View style={styles.menu}>
          <PostMenu key={post.id} post={post} onRemoved={detail?.onRemoved} />
        </View>
      </View>
      {detail ? (
        <Text selectable>{post.text}</Text>
      ) : (
        <Touchable onPress={openDetail} hitSlop={spacing.sm}>
          <Text>
            {excerpt}
            {excerpt !== post.text && (
              <>
                {'… '}
                <Text color="accent" weight="semibold">
                  {t('post.readMore')}
                </Text>
              </>
            )}
          </Text>
        </Touchable>
      )}
      <ImageGrid urls={post.imageUrls} />
      {isPublic(post) ? (
        <View style={styles.actions}>
          <LikeButton key={post.id} post={post} />
          <CountButton
            icon="chatbubble-outline"
            count={post.commentCount}
            zeroText={t('post.comment')}
            label={t('post.commentsLabel', { total: post.commentCount })}
            onPress={detail?.onComment ?? openDetail}
          />
        </View>
      ) : (
        <ReviewNotice
          {...post}
          onRevise={() => navigation.navigate('NewsComposer', { postId: post.id })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  author: { flex: 1 },
  menu: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.lg, marginTop: -6, marginBottom: -10 },
});
