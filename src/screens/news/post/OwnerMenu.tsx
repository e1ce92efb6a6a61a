import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/overlay/OptionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/useIsOnline';

type OwnerMenuProps = {
  title: string;
  /** Content that was taken down can only be deleted. */
  isEditable: boolean;
  onEdit: () => void;
  onDelete: () => void;
};

/** The edit and delete actions of the viewer's own post or comment. */
export function OwnerMenu({ title, isEditable, onEdit, onDelete }: OwnerMenuProps) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="textMuted"
        size={20}
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={isOnline ? undefined : t('offline.writeDisabled')}
        options={[
          {
            value: 'edit',
            label: t('actions.edit'),
            icon: 'create-outline',
            disabled: !isEditable || !isOnline,
          },
          {
            value: 'delete',
            label: t('actions.delete'),
            icon: 'trash-outline',
            destructive: true,
            disabled: !isOnline,
          },
        ]}
        onSelect={(action) => (action === 'edit' ? onEdit() : onDelete())}
      />
    </>
  );
}
