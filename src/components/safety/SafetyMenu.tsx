import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { IconButton } from '@/components/ui/IconButton';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { useTakeDownTarget } from '@/lib/api/moderation';
import { useBlockUser, useCreateReport } from '@/lib/api/safety';
import { useHasRole, useSession } from '@/state/session';

import { useReasonPrompt } from './useReasonPrompt';

type SafetyAction = 'reportContent' | 'reportUser' | 'block' | 'takeDown' | 'manageUser';

type SafetyTarget = {
  targetType: Schemas['ReportTargetType'];
  targetId: string;
  /** The author, or the user themselves when `targetType` is "user". */
  owner: { id: string; nickname: string };
  /** Called once a block or a takedown has hidden the target, so that a detail screen can go back. */
  onHidden?: () => void;
};

type SafetyMenuProps = SafetyTarget &
  Pick<ComponentProps<typeof IconButton>, 'variant' | 'color' | 'size' | 'style'>;

/** A "more" button with report and block, and takedown for moderators. Absent on the viewer's own content. */
export function SafetyMenu({
  targetType,
  targetId,
  owner,
  onHidden,
  ...buttonProps
}: SafetyMenuProps) {
  const { t } = useTranslation('moderation');
  const viewerId = useSession((session) => session.user?.id);
  // A recycled list cell gets new props, so the menu keeps the target that it was opened for.
  const [openedTarget, setOpenedTarget] = useState<SafetyTarget>();
  const [isVisible, setIsVisible] = useState(false);
  if (owner.id === viewerId) return null;

  function openMenu() {
    setOpenedTarget({ targetType, targetId, owner, onHidden });
    setIsVisible(true);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('safety.open')}
        onPress={openMenu}
        {...buttonProps}
      />
      {openedTarget && (
        <SafetySheets {...openedTarget} visible={isVisible} onClose={() => setIsVisible(false)} />
      )}
    </>
  );
}

function SafetySheets({
  targetType,
  targetId,
  owner,
  onHidden,
  visible,
  onClose,
}: SafetyTarget & { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['moderation', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isModerator = useHasRole('moderator');
  const runGuarded = useGuardedAction();
  const { promptForReason, reasonSheet } = useReasonPrompt();
  const createReport = useCreateReport();
  const blockUser = useBlockUser();
  const takeDown = useTakeDownTarget();
  const name = owner.nickname;

  async function confirmBlock() {
    const isConfirmed = await confirmAction({
      title: t('safety.blockTitle', { name }),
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
    showToast(t('safety.blocked', { name }));
    onHidden?.();
  }

  const handlers: Record<SafetyAction, () => void> = {
    reportContent: () =>
      promptForReason(targetType === 'store' ? 'reportStore' : 'report', (reason) =>
        createReport.mutateAsync({ targetType, targetId, reason }),
      ),
    reportUser: () =>
      promptForReason('reportUser', (reason) =>
        createReport.mutateAsync({ targetType: 'user', targetId: owner.id, reason }),
      ),
    block: () => void confirmBlock(),
    takeDown: () => {
      if (targetType === 'user') return;
      promptForReason('takeDown', (reason) =>
        takeDown.mutateAsync({ targetType, targetId, reason }).then(onHidden),
      );
    },
    manageUser: () => navigation.navigate('ManagedUser', { userId: owner.id }),
  };

  const isContent = targetType !== 'user';
  const options: (SheetOption<SafetyAction> | false)[] = [
    isContent && {
      value: 'reportContent',
      icon: 'flag-outline',
      label: t(`safety.reportContent.${targetType}`),
    },
    { value: 'reportUser', icon: 'person-outline', label: t('safety.reportUser', { name }) },
    {
      value: 'block',
      icon: 'ban-outline',
      label: t('safety.block', { name }),
      description: t('safety.blockHint'),
      destructive: true,
    },
    isModerator &&
      isContent && {
        value: 'takeDown',
        icon: 'eye-off-outline',
        label: t('actions.takeDown'),
        description: t('safety.moderatorOnly'),
        destructive: true,
      },
    isModerator && {
      value: 'manageUser',
      icon: 'shield-checkmark-outline',
      label: t('safety.manageUser'),
      description: t('safety.moderatorOnly'),
    },
  ];

  return (
    <>
      <OptionSheet
        visible={visible}
        onClose={onClose}
        title={t('safety.open')}
        message={isOnline ? undefined : t('common:offline.writeDisabled')}
        options={options
          .filter((option) => option !== false)
          .map((option) => ({ ...option, disabled: !isOnline }))}
        onSelect={(action) => runGuarded({ signIn: true }, handlers[action])}
      />
      {reasonSheet}
    </>
  );
}
