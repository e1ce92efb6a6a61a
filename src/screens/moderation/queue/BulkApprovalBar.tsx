import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/layout/BottomBar';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useApproveComments } from '@/lib/api/moderation';

import type { CommentSelection } from './useCommentSelection';

export function BulkApprovalBar({ selection }: { selection: CommentSelection }) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const approveComments = useApproveComments();
  const { selectedComments, flaggedCount } = selection;

  // Approving the last comments unmounts the bar, which would drop the callbacks of `mutate`.
  async function approveSelection() {
    try {
      const { approvedIds, skippedIds } = await approveComments.mutateAsync(
        selectedComments.map(({ targetId, contentVersion }) => ({ targetId, contentVersion })),
      );
      const counts = { count: approvedIds.length, skippedCount: skippedIds.length };
      if (skippedIds.length > 0) showToast(t('bulk.partlyApproved', counts), 'info');
      else showToast(t('bulk.approved', counts));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <BottomBar>
      {flaggedCount > 0 && <Notice message={t('bulk.flagged', { count: flaggedCount })} />}
      <View style={styles.row}>
        <Checkbox
          label={t('bulk.selectAll')}
          checked={selection.isFull}
          onChange={selection.setAllSelected}
        >
          <Text>{t('bulk.selectAll')}</Text>
        </Checkbox>
        <Button
          label={
            selectedComments.length > 0
              ? t('bulk.approve', { count: selectedComments.length })
              : t('bulk.approveSelected')
          }
          disabled={!isOnline || selectedComments.length === 0}
          loading={approveComments.isPending}
          onPress={() => void approveSelection()}
          style={styles.button}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  button: { flex: 1 },
});
