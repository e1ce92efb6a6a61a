import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useHasRole, useSession } from '@/state/session';

import { useActionAfterSignIn } from './useActionAfterSignIn';
import { useSafetyActions, type SafetyAction, type SafetyTarget } from './useSafetyActions';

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
  const target = { targetType, targetId, owner, onHidden };
  const viewerId = useSession((session) => session.user?.id);
  // A recycled list cell gets new props, so the menu keeps the target that it was opened for.
  const [openedTarget, setOpenedTarget] = useState<SafetyTarget>();
  const [isVisible, setIsVisible] = useState(false);
  const { startAction, reasonSheet } = useSafetyActions();
  const signInBeforeAction = useActionAfterSignIn(targetId, (action) => {
    if (viewerId && viewerId !== owner.id) startAction(action, target);
  });
  if (owner.id === viewerId) return null;

  function openMenu() {
    setOpenedTarget(target);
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
        <SafetyOptionSheet
          target={openedTarget}
          visible={isVisible}
          onClose={() => setIsVisible(false)}
          onSelect={(action) =>
            viewerId
              ? startAction(action, openedTarget)
              : signInBeforeAction(action, openedTarget.targetId)
          }
        />
      )}
      {reasonSheet}
    </>
  );
}

type SafetyOptionSheetProps = {
  target: SafetyTarget;
  visible: boolean;
  onClose: () => void;
  onSelect: (action: SafetyAction) => void;
};

function SafetyOptionSheet({ target, ...sheetProps }: SafetyOptionSheetProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const isOnline = useIsOnline();
  const isModerator = useHasRole('moderator');
  const { targetType } = target;
  const name = target.owner.nickname;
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
    <OptionSheet
      {...sheetProps}
      title={t('safety.open')}
      message={isOnline ? undefined : t('common:offline.writeDisabled')}
      options={options
        .filter((option) => option !== false)
        .map((option) => ({ ...option, disabled: !isOnline }))}
    />
  );
}
