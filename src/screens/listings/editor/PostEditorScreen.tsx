import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { EditableContent } from '@/components/content/EditableContent';
import { parseCategory, type ListingCategory } from '@/constants/categories';
import { createIdempotencyKey } from '@/lib/api/idempotency';
import { useListing } from '@/lib/api/listings';
import { convertListingToValues, createEmptyValues } from '@/lib/listingForm';
import type { ScreenProps } from '@/navigation/types';
import { findListingDraft } from '@/state/listingDrafts';
import { useSession } from '@/state/session';

import { CategoryStep } from './CategoryStep';
import type { EditorDraft } from './editorTypes';
import { ListingForm } from './ListingForm';

export function PostEditorScreen({ route }: ScreenProps<'PostEditor'>) {
  const { listingId, draftId, category } = route.params ?? {};
  if (listingId) return <ExistingListingEditor key={listingId} listingId={listingId} />;
  return <NewListingEditor initialDraftId={draftId} initialCategory={parseCategory(category)} />;
}

function NewListingEditor({
  initialDraftId,
  initialCategory,
}: {
  initialDraftId?: string;
  initialCategory?: ListingCategory;
}) {
  const navigation = useNavigation<ScreenProps<'PostEditor'>['navigation']>();
  const accountPhone = useSession((session) => session.user?.phone ?? '');
  const createDraft = (category: ListingCategory) => ({
    id: createIdempotencyKey(),
    values: createEmptyValues(category, accountPhone),
  });
  const [draft, setDraft] = useState<EditorDraft | undefined>(
    () => findListingDraft(initialDraftId) ?? (initialCategory && createDraft(initialCategory)),
  );

  // Sign-in or the terms gate can replace this screen, which then remounts from its route params.
  const draftId = draft?.id;
  useEffect(() => {
    if (draftId) navigation.setParams({ draftId });
  }, [navigation, draftId]);

  if (!draft)
    return (
      <CategoryStep
        onSelectCategory={(category) => setDraft(createDraft(category))}
        onResumeDraft={setDraft}
      />
    );
  return <ListingForm key={draft.id} draft={draft} onResumeDraft={setDraft} />;
}

function ExistingListingEditor({ listingId }: { listingId: string }) {
  const listingQuery = useListing(listingId);
  return (
    <EditableContent
      query={listingQuery}
      namespace="listings"
      renderForm={(listing) => {
        const draft = findListingDraft(listingId) ?? {
          id: listingId,
          editedVersion: listing.contentVersion,
          values: convertListingToValues(listing),
        };
        // An untouched form restarts from a newer version of the listing; a saved draft keeps its own.
        return <ListingForm key={draft.editedVersion} draft={draft} editedListing={listing} />;
      }}
    />
  );
}
