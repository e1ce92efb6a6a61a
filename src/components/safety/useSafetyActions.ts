import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import type { Schemas } from '@/lib/api/client';
import { useTakeDownTarget } from '@/lib/api/moderation';
import { useBlockUser, useCreateReport } from '@/lib/api/safety';

import { useReasonPrompt } from './useReasonPrompt';

export type SafetyAction = 'reportContent' | 'reportUser' | 'block' | 'takeDown' | 'manageUser';

export type SafetyTarget = {
  targetType: Schemas['ReportTargetType'];
  targetId: string;
  /** The author, or the user themselves when `targetType` is "user". */
  owner: { id: string; nickname: string };
  /** Called once a block or a takedown has hidden the target, so that a detail screen can go back. */
  onHidden?: () => void;
};

/** Returns a function that starts an action for a signed-in user, and the sheet that it needs rendered. */
export function useSafetyActions() {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { promptForReason, reasonSheet } = useReasonPrompt();
  const createReport = useCreateReport();
  const blockUser = useBlockUser();
  const takeDown = useTakeDownTarget();

  async function confirmBlock({ owner, onHidden }: SafetyTarget) {
    const isConfirmed = await confirmAction({
      title: t('safety.blockTitle', { name: owner.nickname }),
      message: t('safety.blockMessage'),
      confirmLabel: t('safety.blockConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await blockUser.mutateAsync(owner.id);
    } catch (error) {
      return showErrorToast(error);
    }
    showToast(t('safety.blocked', { name: owner.nickname }));
    onHidden?.();
  }

  function startAction(action: SafetyAction, target: SafetyTarget): void {
    const { targetType, targetId, owner, onHidden } = target;
    switch (action) {
      case 'reportContent':
        return promptForReason(targetType === 'store' ? 'reportStore' : 'report', (reason) =>
          createReport.mutateAsync({ targetType, targetId, reason }),
        );
      case 'reportUser':
        return promptForReason('reportUser', (reason) =>
          createReport.mutateAsync({ targetType: 'user', targetId: owner.id, reason }),
        );
      case 'block':
        return void confirmBlock(target);
      case 'takeDown':
        if (targetType === 'user') return;
        return promptForReason('takeDown', (reason) =>
          takeDown.mutateAsync({ targetType, targetId, reason }).then(() => onHidden?.()),
        );
      case 'manageUser':
        return navigation.navigate('ManagedUser', { userId: owner.id });
    }
  }

  return { startAction, reasonSheet };
}
