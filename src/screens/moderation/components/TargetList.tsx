import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { PagedList } from '@/components/query/PagedList';
import { useReasonPrompt } from '@/components/safety/useReasonPrompt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ContentStatusTag } from '@/components/ui/ContentStatusTag';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { useRestoreTarget, useTakeDownTarget } from '@/lib/api/moderation';
import { formatRelativeTime } from '@/lib/time';

import { CardHeader } from './CardHeader';
import { CardSkeletons } from './CardSkeletons';
import { cardStyles } from './cardStyles';
import { SnapshotView } from './SnapshotView';

type Target = Schemas['ModerationTarget'];

type TargetListProps = Pick<ComponentProps<typeof PagedList<Target>>, 'query' | 'empty'> & {
  linksToAuthor?: boolean;
};

/** Content and stores in any state, each with takedown or restore. */
export function TargetList({ query, empty, linksToAuthor = false }: TargetListProps) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { promptForReason, reasonSheet } = useReasonPrompt();
  const takeDown = useTakeDownTarget();
  const restore = useRestoreTarget();

  async function confirmRestore(targetType: Schemas['TakedownTargetType'], id: string) {
    const isConfirmed = await confirmAction({
      title: t('takedowns.restoreTitle'),
      message: t('takedowns.restoreMessage'),
      confirmLabel: t('actions.restore'),
    });
    if (!isConfirmed) return;
    restore.mutate(
      { targetType, id },
      { onSuccess: () => showToast(t('takedowns.restored')), onError: showErrorToast },
    );
  }

  function renderAction({ targetType, targetId, publishedAt, takenDownAt }: Target) {
    if (targetType === 'profile' || targetType === 'user' || !publishedAt) return null;
    return takenDownAt ? (
      <Button
        size="small"
        variant="tinted"
        label={t('actions.restore')}
        disabled={!isOnline}
        loading={restore.isPending && restore.variables.id === targetId}
        onPress={() => void confirmRestore(targetType, targetId)}
      />
    ) : (
      <Button
        size="small"
        variant="danger"
        label={t('actions.takeDown')}
        disabled={!isOnline}
        onPress={() =>
          promptForReason('takeDown', (reason) =>
            takeDown.mutateAsync({ targetType, targetId, reason }),
          )
        }
      />
    );
  }

  function renderTarget(target: Target) {
    const { targetType, content, takenDownAt } = target;
    const caption = formatRelativeTime(takenDownAt ?? target.submittedAt);
    return (
      <Card style={cardStyles.card} testID={`target-${target.targetId}`}>
        <CardHeader targetType={targetType} content={content} caption={caption}>
          <ContentStatusTag status={target.status} isTakenDown={takenDownAt !== undefined} />
        </CardHeader>
        <SnapshotView targetType={targetType} content={content} textLineLimit={4} />
        <View style={styles.actions}>
          {linksToAuthor && (
            <Button
              size="small"
              variant="secondary"
              label={t('takedowns.author')}
              onPress={() => navigation.navigate('ManagedUser', { userId: target.ownerId })}
            />
          )}
          {renderAction(target)}
        </View>
      </Card>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        keyExtractor={(target) => target.targetId}
        getItemType={(target) => target.targetType}
        renderItem={renderTarget}
        skeleton={<CardSkeletons />}
        empty={empty}
      />
      {reasonSheet}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
