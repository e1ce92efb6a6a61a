import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFooter } from '@/components/form/EditorFooter';
import { FormScreen } from '@/components/form/FormScreen';
import { PhoneField, TextField } from '@/components/form/TextField';
import { useEditor } from '@/hooks/useEditor';
import { useMapAvailability } from '@/hooks/useMapAvailability';
import { useDeleteAddress, useSaveAddress, type Address } from '@/lib/api/addresses';
import { getCoordinates } from '@/lib/geo/coordinates';
import { useSession } from '@/state/session';

import { DeleteButton } from '../DeleteButton';
import { PinField } from '../PinField';
import { createAddressSchema, MAX_DETAIL_LENGTH } from './addressSchema';

type AddressFormProps = { address: Address | undefined; onSaved: (address: Address) => void };

export function AddressForm({ address, onSaved }: AddressFormProps) {
  const { t } = useTranslation(['food', 'common']);

  const accountPhone = useSession((session) => session.user?.phone);
  const isPinRequired = useMapAvailability();
  const saving = useSaveAddress();
  const deletion = useDeleteAddress();
  const form = useForm({
    resolver: zodResolver(createAddressSchema({ isPinRequired })),
    defaultValues: {
      pin: getCoordinates(address ?? {}),
      detail: address?.detail ?? '',
      contactName: address?.contactName ?? '',
      phone: address?.phone ?? accountPhone ?? '',
    },
  });
  const editor = useEditor({
    form,
    save: async (body, idempotencyKey) =>
      onSaved(await saving.mutateAsync({ id: address?.id, body, idempotencyKey })),
    successMessage: t('common:states.saved'),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(address ? 'addresses.edit' : 'addresses.add')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={<EditorFooter label={t('common:actions.save')} editor={editor} />}
    >
      <PinField
        control={control}
        name="pin"
        label={t('addresses.location')}
        required={isPinRequired}
      />
      <TextField
        control={control}
        name="detail"
        label={t('addresses.detail')}
        placeholder={t('addresses.detailPlaceholder')}
        autoComplete="street-address"
        characterLimit={MAX_DETAIL_LENGTH}
      />
      <TextField
        control={control}
        name="contactName"
        label={t('addresses.contactName')}
        placeholder={t('addresses.contactNamePlaceholder')}
        autoComplete="name"
      />
      <PhoneField control={control} name="phone" label={t('addresses.phone')} />
      {address && (
        <DeleteButton
          label={t('addresses.delete')}
          confirmation={{ title: t('addresses.deleteTitle'), message: address.detail }}
          loading={deletion.isPending}
          onConfirm={() =>
            editor.finishWith(() => deletion.mutateAsync(address.id), t('common:states.deleted'))
          }
        />
      )}
    </FormScreen>
  );
}
