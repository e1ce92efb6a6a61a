import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeleteCourierPoint, type CourierPoint } from '@/lib/api/couriers';

export function ModeratorActions({ point }: { point: CourierPoint }) {
  const { t } = useTranslation(['couriers', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deletion = useDeleteCourierPoint();

  async function deletePoint() {
    const isConfirmed = await confirmAction({
      title: t('editor.deleteTitle', { name: point.name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      // The reloaded directory unmounts this component, which would drop the callbacks of `mutate`.
      await deletion.mutateAsync(point.id);
    } catch (error) {
      return showErrorToast(error);
    }
    showToast(t('common:states.deleted'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ListSection>
      <ListRow
        icon="create-outline"
        title={t('editor.editTitle')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('CourierEditor', { pointId: point.id })}
      />
      <ListRow
        destructive
        icon="trash-outline"
        title={t('editor.delete')}
        showChevron={false}
        disabled={!isOnline || deletion.isPending}
        onPress={deletePoint}
      />
    </ListSection>
  );
}
