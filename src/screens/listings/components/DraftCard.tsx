import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { POST_COVER_SIZE, PostActions, PostSummary } from '@/components/content/PostSummary';
import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { confirmAction } from '@/components/overlay/confirmAction';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { joinDetails, trimText } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';
import { useListingDraftWriter, type ListingDraft } from '@/state/listingDrafts';

import { ListingCover } from './ListingCover';

export function DraftCard({ draft, onOpen }: { draft: ListingDraft; onOpen: () => void }) {
  const { t } = useTranslation(['listings', 'common']);
  const { photos } = useAdapters();
  const { deleteDraft } = useListingDraftWriter();
  const deleteImageFiles = useDeleteImageFiles();
  const { category, title, images } = draft.values;
  const cover = images[0];
  const coverUrl = cover?.fileName ? photos.getPhotoUri(cover.fileName) : cover?.url;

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
    <Card testID="draft-card" style={styles.card}>
      <PostSummary
        cover={
          <ListingCover size={POST_COVER_SIZE} category={category} title={title} url={coverUrl} />
        }
        title={trimText(title) || t('drafts.untitled')}
        details={joinDetails(t(`common:category.${category}`), formatRelativeTime(draft.savedAt))}
        tag={
          <Tag
            tone="accent"
            label={t(draft.editedVersion === undefined ? 'drafts.tag' : 'drafts.editTag')}
          />
        }
        onPress={onOpen}
      />
      <PostActions>
        <Button
          size="small"
          variant="secondary"
          label={t('common:actions.discard')}
          onPress={discardDraft}
        />
        <Button size="small" variant="tinted" label={t('drafts.continue')} onPress={onOpen} />
      </PostActions>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
