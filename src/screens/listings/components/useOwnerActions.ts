import { useTranslation } from 'react-i18next';

import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { CATEGORIES } from '@/constants/categories';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import {
  useCloseListing,
  useDeleteListing,
  useRenewListing,
  type Listing,
} from '@/lib/api/listings';
import { findListingDraft, useListingDraftWriter } from '@/state/listingDrafts';

/** The press handler and progress of each of the owner's buttons. */
export function useOwnerActions({ id, category }: Listing, onDeleted?: () => void) {
  const { t } = useTranslation(['listings', 'common']);
  const runGuarded = useGuardedAction();
  const closeListing = useCloseListing();
  const renewListing = useRenewListing();
  const deleteListing = useDeleteListing();
  const { deleteDraft } = useListingDraftWriter();
  const deleteImageFiles = useDeleteImageFiles();

  // These await `mutateAsync`, because a live update can unmount the card before the response arrives.
  async function confirmClose() {
    const isConfirmed = await confirmAction({
      title: t('mine.closeTitle'),
      message: t('mine.closeMessage'),
      confirmLabel: t('common:actions.close'),
    });
    if (isConfirmed)
      await closeListing.mutateAsync(id).then(() => showToast(t('mine.closed')), showErrorToast);
  }

  function requestRenewal() {
    runGuarded({ terms: true }, () =>
      renewListing.mutateAsync(id).then(() => showToast(t('mine.renewed')), showErrorToast),
    );
  }

  function finishDeletion() {
    deleteImageFiles(findListingDraft(id)?.values.images ?? []);
    deleteDraft(id);
    showToast(t('common:states.deleted'));
    onDeleted?.();
  }

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t('mine.deleteTitle'),
      message: t(
        CATEGORIES[category].isIndustry ? 'mine.deleteStorefrontMessage' : 'mine.deleteMessage',
      ),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await deleteListing.mutateAsync(id).then(finishDeletion, showErrorToast);
  }

  return {
    close: { onPress: confirmClose, loading: closeListing.isPending },
    renew: { onPress: requestRenewal, loading: renewListing.isPending },
    delete: { onPress: confirmDelete, loading: deleteListing.isPending },
  };
}
