import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';

type DeleteButtonProps = {
  label: string;
  confirmation: { title: string; message: string };
  loading: boolean;
  onConfirm: () => void;
};

export function DeleteButton({ label, confirmation, loading, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  async function confirmDeletion() {
    if (
      await confirmAction({ ...confirmation, confirmLabel: t('actions.delete'), destructive: true })
    )
      onConfirm();
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={label}
      loading={loading}
      disabled={!isOnline}
      onPress={confirmDeletion}
    />
  );
}
