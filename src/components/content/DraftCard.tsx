import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { confirmAction } from '@/components/overlay/confirmAction';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import type { DraftImage } from '@/lib/draftImages';
import { joinDetails } from '@/lib/text';
import { formatRelativeTime } from '@/lib/time';
import type { Draft } from '@/state/createDraftStore';

import { PostActions, PostSummary } from './PostSummary';

type DraftCardProps = {
  draft: Draft<{ images: DraftImage[] }>;
  title: string;
  /** Precedes the time of the last save. */
  details?: string;
  renderCover: (url: string | undefined) => ReactElement;
  onOpen: () => void;
  /** Deletes the draft from its store. The card deletes its image files. */
  onDiscard: (draftId: string) => void;
};

export function DraftCard({
  draft,
  title,
  details,
  renderCover,
  onOpen,
  onDiscard,
}: DraftCardProps) {
  const { t } = useTranslation('common');
  const { photos } = useAdapters();
  const deleteImageFiles = useDeleteImageFiles();
  const { images } = draft.values;
  const cover = images[0];
  const isEdit = draft.editedVersion !== undefined;

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('actions.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    onDiscard(draft.id);
    deleteImageFiles(images);
  }

  return (
    <Card testID="draft-card" style={styles.card}>
      <PostSummary
        cover={renderCover(cover?.fileName ? photos.getPhotoUri(cover.fileName) : cover?.url)}
        title={title}
        details={joinDetails(details, formatRelativeTime(draft.savedAt))}
        tag={<Tag tone="accent" label={t(isEdit ? 'drafts.editTag' : 'drafts.tag')} />}
        onPress={onOpen}
      />
      <PostActions>
        <Button
          size="small"
          variant="secondary"
          label={t('actions.discard')}
          onPress={discardDraft}
        />
        <Button size="small" variant="tinted" label={t('drafts.continue')} onPress={onOpen} />
      </PostActions>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
