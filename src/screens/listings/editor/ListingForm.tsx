import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFooter } from '@/components/form/EditorFooter';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ImageUploadGrid } from '@/components/media/ImageUploadGrid';
import { CATEGORIES } from '@/constants/categories';
import { useConfig } from '@/lib/api/config';
import type { Listing } from '@/lib/api/listings';
import { listingFormSchema, TITLE_LIMITS } from '@/lib/listingForm';

import { CategoryFields } from './CategoryFields';
import { DescriptionField } from './DescriptionField';
import { DraftStatus, EditNotices, ResumeDraftNotice } from './EditorNotices';
import type { EditorDraft } from './editorTypes';
import { ListingLocationField } from './ListingLocationField';
import { PriceAndPhoneFields } from './PriceAndPhoneFields';
import { useListingSubmission } from './useListingSubmission';

type ListingFormProps = {
  draft: EditorDraft;
  editedListing?: Listing;
  onResumeDraft?: (draft: EditorDraft) => void;
};

/** Each field subscribes to its own value, so a keystroke does not render this component. */
export function ListingForm({ draft, editedListing, onResumeDraft }: ListingFormProps) {
  const { t } = useTranslation(['listings', 'common']);
  const areas = useConfig().data?.town.areas ?? [];
  const form = useForm({ resolver: zodResolver(listingFormSchema), defaultValues: draft.values });
  const { control } = form;
  const submission = useListingSubmission(form, draft, editedListing);
  const category = useWatch({ control, name: 'category' });
  const { allowsImages, isIndustry } = CATEGORIES[category];

  return (
    <FormScreen
      title={t(editedListing ? 'editor.editTitle' : 'editor.createTitle')}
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
      {editedListing && <EditNotices listing={editedListing} draft={draft} />}
      {onResumeDraft && <ResumeDraftNotice currentDraft={draft} onResume={onResumeDraft} />}
      <CategoryFields form={form} />
      {allowsImages && (
        <ImageUploadGrid
          control={control}
          name="images"
          label={t('editor.photos')}
          hint={isIndustry ? t('editor.storefrontPhotosHint') : undefined}
          hasCover
          keepsFiles
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t(isIndustry ? 'editor.storefrontName' : 'editor.title')}
        placeholder={t(`editor.titleExample.${category}`)}
        characterLimit={TITLE_LIMITS.max}
      />
      <DescriptionField form={form} category={category} />
      <PriceAndPhoneFields form={form} category={category} />
      {areas.length > 0 && (
        <SelectField
          control={control}
          name="areaName"
          label={t('editor.area')}
          icon="map-outline"
          options={areas.map((area) => ({ value: area, label: area }))}
          optional
        />
      )}
      <ListingLocationField form={form} />
    </FormScreen>
  );
}
