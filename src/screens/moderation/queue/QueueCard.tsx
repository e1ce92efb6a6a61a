import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';

import { ProductManagerOffer } from './ProductManagerOffer';
import { RiskFlagsNotice } from './RiskFlagsNotice';
import type { CommentSelection } from './useCommentSelection';
import { AuthorRecord } from '../components/AuthorRecord';
import { CardHeader } from '../components/CardHeader';
import { cardStyles } from '../components/cardStyles';
import { ChangeList } from '../components/ChangeList';
import { formatWaitingTime } from '../components/formatWaitingTime';
import { findSnapshotChanges } from '../components/snapshotChanges';
import { isIndustryEntry, SnapshotView } from '../components/SnapshotView';

type QueueCardProps = {
  item: Schemas['ModerationQueueItem'];
  isApproving: boolean;
  onApprove: () => void;
  onReject: () => void;
  /** Given while comments are approved in bulk: the card gets a checkbox and smaller buttons. */
  selection?: CommentSelection;
};

export function QueueCard({ item, isApproving, onApprove, onReject, selection }: QueueCardProps) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const { targetType, content, approvedContent, parentExcerpt, author, flags } = item;
  const buttonProps = selection ? ({ size: 'small' } as const) : { style: cardStyles.action };

  return (
    <Card style={cardStyles.card} testID={`queue-item-${item.targetId}`}>
      <CardHeader
        targetType={targetType}
        content={content}
        caption={formatWaitingTime(item.submittedAt)}
      >
        {approvedContent && <Tag label={t('queue.edited')} />}
      </CardHeader>
      <SnapshotView
        targetType={targetType}
        content={content}
        flaggedPassages={flags.keywordMatches}
      />
      {parentExcerpt ? (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {t(targetType === 'product' ? 'queue.parent.product' : 'queue.parent.comment', {
            excerpt: parentExcerpt,
          })}
        </Text>
      ) : null}
      {approvedContent && (
        <ChangeList
          title={t('changes.title')}
          changes={findSnapshotChanges(approvedContent, content)}
        />
      )}
      <RiskFlagsNotice flags={flags} />
      {isIndustryEntry(content) && !author.roles.includes('productManager') && (
        <ProductManagerOffer userId={author.id} />
      )}
      <AuthorRecord user={author} />
      {item.canDecide ? (
        <View style={cardStyles.actions}>
          {selection && (
            <View style={cardStyles.action}>
              <Checkbox
                label={t('bulk.select')}
                checked={selection.isSelected(item)}
                disabled={selection.isFull && !selection.isSelected(item)}
                onChange={(isChecked) => selection.setSelected(item, isChecked)}
              >
                <Text variant="secondary" color="textMuted">
                  {t('bulk.select')}
                </Text>
              </Checkbox>
            </View>
          )}
          <Button
            {...buttonProps}
            variant="danger"
            label={t('actions.reject')}
            disabled={!isOnline || isApproving}
            onPress={onReject}
          />
          <Button
            {...buttonProps}
            label={t('actions.approve')}
            disabled={!isOnline}
            loading={isApproving}
            onPress={onApprove}
          />
        </View>
      ) : (
        <Notice tone="neutral" message={t('ownContent')} />
      )}
    </Card>
  );
}
