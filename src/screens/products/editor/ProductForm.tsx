import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftSavedLabel } from '@/components/content/DraftSavedLabel';
import { EditorFooter } from '@/components/form/EditorFooter';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ImageUploadGrid } from '@/components/media/ImageUploadGrid';
import { Notice } from '@/components/ui/Notice';
import type { IndustryEntry, Product } from '@/lib/api/products';
import { NAME_LIMITS, productFormSchema } from '@/lib/productForm';
import { useProductDrafts } from '@/state/productDrafts';

import { ProductStatusNotice } from '../ProductStatusNotice';
import { DescriptionField } from './DescriptionField';
import { PriceRangeFields } from './PriceRangeFields';
import { useProductSubmission, type EditorDraft } from './useProductSubmission';

type ProductFormProps = { draft: EditorDraft; entries: IndustryEntry[]; editedProduct?: Product };

/** Each field subscribes to its own value, so a keystroke does not render this component. */
export function ProductForm({ draft, entries, editedProduct }: ProductFormProps) {
  const { t } = useTranslation(['products', 'common']);
  const form = useForm({ resolver: zodResolver(productFormSchema), defaultValues: draft.values });
  const { control } = form;
  const submission = useProductSubmission(form, draft, editedProduct);

  return (
    <FormScreen
      title={t(editedProduct ? 'editor.editTitle' : 'editor.createTitle')}
      headerRight={<DraftStatus draftId={draft.id} />}
      offlineMessage={t('editor.offline')}
      footer={
        <EditorFooter
          label={t(
            submission.isWaitingForUploads ? 'common:drafts.submitAfterUpload' : 'editor.submit',
          )}
          editor={submission}
        />
      }
    >
      {editedProduct ? (
        <EditNotices product={editedProduct} editedVersion={draft.editedVersion} />
      ) : (
        <SelectField
          control={control}
          name="listingId"
          label={t('editor.storefront')}
          options={entries.map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
      <ImageUploadGrid
        control={control}
        name="images"
        label={t('editor.photos')}
        hasCover
        keepsFiles
      />
      <TextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.nameExample')}
        characterLimit={NAME_LIMITS.max}
      />
      <DescriptionField form={form} />
      <PriceRangeFields form={form} />
    </FormScreen>
  );
}

function DraftStatus({ draftId }: { draftId: string }) {
  const isSaved = useProductDrafts().some(({ id }) => id === draftId);
  return isSaved && <DraftSavedLabel />;
}

function EditNotices({ product, editedVersion }: { product: Product; editedVersion?: number }) {
  const { t } = useTranslation('products');
  return (
    <>
      {product.status === 'rejected' && <ProductStatusNotice product={product} />}
      {product.status === 'approved' && <Notice tone="accent" message={t('editor.reviewAgain')} />}
      {editedVersion !== product.contentVersion && (
        <Notice message={t('editor.changedElsewhere')} />
      )}
    </>
  );
}
