import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditorFooter } from '@/components/form/EditorFooter';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { PriceField, TextField } from '@/components/form/TextField';
import { SingleImageField } from '@/components/media/ImageUploadGrid';
import { useEditor } from '@/hooks/useEditor';
import { useDeleteMenuItem, useSaveMenuItem, type MenuItem } from '@/lib/api/stores';
import { singleImageSchema, toDraftImages } from '@/lib/draftImages';
import { createTextSchema, priceSchema } from '@/lib/fieldSchemas';
import { formatPriceInput } from '@/lib/money';

import { DeleteButton } from '../DeleteButton';

const MAX_NAME_LENGTH = 30;
const MAX_DESCRIPTION_LENGTH = 100;

const itemSchema = z.object({
  imageUrl: singleImageSchema,
  name: createTextSchema({ min: 1, max: MAX_NAME_LENGTH }),
  priceFen: priceSchema,
  description: createTextSchema({ max: MAX_DESCRIPTION_LENGTH }),
  isSetMeal: z.boolean(),
});

export function MenuItemForm({ storeId, item }: { storeId: string; item: MenuItem | undefined }) {
  const { t } = useTranslation(['food', 'common']);

  const saving = useSaveMenuItem();
  const deletion = useDeleteMenuItem();
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: {
      imageUrl: toDraftImages([item?.imageUrl]),
      name: item?.name ?? '',
      priceFen: formatPriceInput(item?.priceFen),
      description: item?.description ?? '',
      isSetMeal: item?.isSetMeal ?? false,
    },
  });
  const editor = useEditor({
    form,
    save: (body, idempotencyKey) =>
      saving.mutateAsync({ id: item?.id, storeId, body, idempotencyKey }),
    successMessage: t('common:states.saved'),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(item ? 'item.edit' : 'item.add')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={<EditorFooter label={t('common:actions.save')} editor={editor} />}
    >
      <SingleImageField control={control} name="imageUrl" optional label={t('item.image')} />
      <TextField
        control={control}
        name="name"
        label={t('item.name')}
        characterLimit={MAX_NAME_LENGTH}
      />
      <PriceField control={control} name="priceFen" label={t('item.price')} />
      <TextField
        control={control}
        name="description"
        optional
        multiline
        label={t('item.description')}
        placeholder={t('item.descriptionPlaceholder')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <SwitchField
        control={control}
        name="isSetMeal"
        icon="fast-food-outline"
        label={t('menu.setMeal')}
        description={t('item.setMealHint')}
      />
      {item && (
        <DeleteButton
          label={t('item.delete')}
          confirmation={{
            title: t('item.deleteTitle', { name: item.name }),
            message: t('item.deleteMessage'),
          }}
          loading={deletion.isPending}
          onConfirm={() =>
            editor.finishWith(() => deletion.mutateAsync(item.id), t('common:states.deleted'))
          }
        />
      )}
    </FormScreen>
  );
}
