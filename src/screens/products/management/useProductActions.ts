import { useTranslation } from 'react-i18next';

import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useCloseProduct, useDeleteProduct, useReopenProduct } from '@/lib/api/products';
import { findProductDraft, useProductDraftWriter } from '@/state/productDrafts';

/** The press handler and progress of each button on the owner's card. */
export function useProductActions(productId: string) {
  const { t } = useTranslation(['products', 'common']);
  const runGuarded = useGuardedAction();
  const closeProduct = useCloseProduct();
  const reopenProduct = useReopenProduct();
  const deleteProduct = useDeleteProduct();
  const { deleteDraft } = useProductDraftWriter();
  const deleteImageFiles = useDeleteImageFiles();

  // These use `mutateAsync`, because a live update can unmount the card before the response arrives.
  async function confirmClose() {
    const isConfirmed = await confirmAction({
      title: t('management.closeTitle'),
      message: t('management.closeMessage'),
      confirmLabel: t('common:actions.close'),
    });
    if (!isConfirmed) return;
    await closeProduct
      .mutateAsync(productId)
      .then(() => showToast(t('management.closed')), showErrorToast);
  }

  function requestReopening() {
    runGuarded({ terms: true }, () =>
      reopenProduct
        .mutateAsync(productId)
        .then(() => showToast(t('management.reopened')), showErrorToast),
    );
  }

  function finishDeletion() {
    deleteImageFiles(findProductDraft(productId)?.values.images ?? []);
    deleteDraft(productId);
    showToast(t('common:states.deleted'));
  }

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t('management.deleteTitle'),
      message: t('management.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed)
      await deleteProduct.mutateAsync(productId).then(finishDeletion, showErrorToast);
  }

  return {
    close: { onPress: confirmClose, loading: closeProduct.isPending },
    reopen: { onPress: requestReopening, loading: reopenProduct.isPending },
    delete: { onPress: confirmDelete, loading: deleteProduct.isPending },
  };
}
