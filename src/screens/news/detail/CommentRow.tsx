import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ContentStatusTag } from '@/components/ui/ContentStatusTag';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Comment } from '@/lib/api/comments';
import { formatRelativeTime } from '@/lib/time';

import { isPublic } from '../newsRules';
import { CommentMenu } from './CommentMenu';
import { ReviewNotice } from '../post/ReviewNotice';

type CommentRowProps = { comment: Comment; postAuthorId: string };

export const CommentRow = memo(function CommentRow({ comment, postAuthorId }: CommentRowProps) {
  const { t } = useTranslation('news');
  const { author } = comment;
  return (
    <View style={styles.row} testID={`comment-${comment.id}`}>
      <Avatar name={author.nickname} url={author.avatarUrl} size={32} />
      <Card style={styles.bubble}>
        <View style={styles.header}>
          <View style={styles.byline}>
            <Text variant="secondary" weight="semibold" numberOfLines={1}>
              {author.nickname}
            </Text>
            {author.id === postAuthorId && <Tag tone="accent" label={t('comments.postAuthor')} />}
            {!isPublic(comment) && (
              <ContentStatusTag status={comment.status} isTakenDown={comment.takenDown} />
            )}
            <Text variant="caption" color="textMuted">
              {formatRelativeTime(comment.createdAt)}
            </Text>
          </View>
          <View style={styles.menu}>
            <CommentMenu key={comment.id} comment={comment} />
          </View>
        </View>
        <Text selectable>{comment.text}</Text>
        {comment.status !== 'pending' && <ReviewNotice {...comment} />}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  bubble: { flex: 1, gap: spacing.xs, paddingVertical: 10, borderTopLeftRadius: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  byline: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  menu: { marginVertical: -10, marginRight: -10 },
});
