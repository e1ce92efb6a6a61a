import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DraftCard } from '@/components/content/DraftCard';
import { trimText } from '@/lib/text';
import { useProductDraftWriter, type ProductDraft } from '@/state/productDrafts';

import { ProductThumbnail } from './ProductThumbnail';

export function ProductDraftCard({ draft }: { draft: ProductDraft }) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const { deleteDraft } = useProductDraftWriter();
  const params =
    draft.editedVersion === undefined ? { draftId: draft.id } : { productId: draft.id };
  return (
    <DraftCard
      draft={draft}
      title={trimText(draft.values.name) || t('drafts.untitled')}
      renderCover={(url) => <ProductThumbnail url={url} />}
      onOpen={() => navigation.navigate('ProductEditor', params)}
      onDiscard={deleteDraft}
    />
  );
}
