import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftSavedLabel } from '@/components/content/DraftSavedLabel';
import { Notice } from '@/components/ui/Notice';
import type { Listing } from '@/lib/api/listings';
import { trimText } from '@/lib/text';
import { findListingDraft, useListingDrafts } from '@/state/listingDrafts';

import type { EditorDraft } from './editorTypes';
import { ListingStatusNotice } from '../components/ListingStatusNotice';

export function DraftStatus({ draftId }: { draftId: string }) {
  const isSaved = useListingDrafts().some(({ id }) => id === draftId);
  return isSaved && <DraftSavedLabel />;
}

type ResumeDraftNoticeProps = { currentDraft: EditorDraft; onResume: (draft: EditorDraft) => void };

/** Offers an earlier draft of the same category in a form that was opened empty. */
export function ResumeDraftNotice({ currentDraft, onResume }: ResumeDraftNoticeProps) {
  const { t } = useTranslation(['listings', 'common']);
  const [wasOpenedEmpty] = useState(() => findListingDraft(currentDraft.id) === undefined);
  const earlierDraft = useListingDrafts().find(
    ({ id, editedVersion, values }) =>
      id !== currentDraft.id &&
      editedVersion === undefined &&
      values.category === currentDraft.values.category,
  );
  if (!wasOpenedEmpty || !earlierDraft) return null;
  return (
    <Notice
      tone="accent"
      icon="document-text"
      message={t('editor.resumeDraft', {
        title: trimText(earlierDraft.values.title) || t('drafts.untitled'),
      })}
      action={{ label: t('common:drafts.continue'), onPress: () => onResume(earlierDraft) }}
    />
  );
}

/** What the owner should know before resubmitting `listing`. */
export function EditNotices({ listing, draft }: { listing: Listing; draft: EditorDraft }) {
  const { t } = useTranslation('listings');
  return (
    <>
      {listing.status === 'rejected' && <ListingStatusNotice listing={listing} />}
      {listing.status === 'approved' && <Notice tone="accent" message={t('editor.reviewAgain')} />}
      {draft.editedVersion !== listing.contentVersion && (
        <Notice message={t('editor.changedElsewhere')} />
      )}
    </>
  );
}
