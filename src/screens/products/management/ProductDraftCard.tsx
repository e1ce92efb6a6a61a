import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { PostActions, PostSummary } from '@/components/content/PostSummary';
import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { confirmAction } from '@/components/overlay/confirmAction';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { trimText } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';
import { useProductDraftWriter, type ProductDraft } from '@/state/productDrafts';

import { ProductThumbnail } from './ProductThumbnail';

export function ProductDraftCard({ draft }: { draft: ProductDraft }) {
  const { t } = useTranslation(['products', 'common']);
  const navigation = useNavigation();
  const { photos } = useAdapters();
  const { deleteDraft } = useProductDraftWriter();
  const deleteImageFiles = useDeleteImageFiles();
  const { name, images } = draft.values;
  const cover = images[0];
  const isEdit = draft.editedVersion !== undefined;

  function openDraft() {
    navigation.navigate('ProductEditor', isEdit ? { productId: draft.id } : { draftId: draft.id });
  }

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteDraft(draft.id);
    deleteImageFiles(images);
  }

  return (
    <Card testID="product-draft" style={styles.card}>
      <PostSummary
        cover={
          <ProductThumbnail
            url={cover?.fileName ? photos.getPhotoUri(cover.fileName) : cover?.url}
          />
        }
        title={trimText(name) || t('drafts.untitled')}
        details={formatRelativeTime(draft.savedAt)}
        tag={<Tag tone="accent" label={t(isEdit ? 'drafts.editTag' : 'drafts.tag')} />}
        onPress={openDraft}
      />
      <PostActions>
        <Button
          size="small"
          variant="secondary"
          label={t('common:actions.discard')}
          onPress={discardDraft}
        />
        <Button size="small" variant="tinted" label={t('drafts.continue')} onPress={openDraft} />
      </PostActions>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
