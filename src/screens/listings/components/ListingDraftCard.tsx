import { useTranslation } from 'react-i18next';

import { DraftCard } from '@/components/content/DraftCard';
import { POST_COVER_SIZE } from '@/components/content/PostSummary';
import { trimText } from '@/lib/text';
import { useListingDraftWriter, type ListingDraft } from '@/state/listingDrafts';

import { ListingCover } from './ListingCover';

export function ListingDraftCard({ draft, onOpen }: { draft: ListingDraft; onOpen: () => void }) {
  const { t } = useTranslation(['listings', 'common']);
  const { deleteDraft } = useListingDraftWriter();
  const { category, title } = draft.values;
  return (
    <DraftCard
      draft={draft}
      title={trimText(title) || t('drafts.untitled')}
      details={t(`common:category.${category}`)}
      renderCover={(url) => (
        <ListingCover size={POST_COVER_SIZE} category={category} title={title} url={url} />
      )}
      onOpen={onOpen}
      onDiscard={deleteDraft}
    />
  );
}
