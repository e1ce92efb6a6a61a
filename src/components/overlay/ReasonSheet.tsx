import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createTextSchema } from '@/lib/fieldSchemas';
import { appendPreset } from '@/lib/reasonPresets';

import { confirmDiscard } from './confirmDiscard';
import { Sheet } from './Sheet';

const MAX_REASON_LENGTH = 200;

const reasonSchema = z.object({ reason: createTextSchema({ min: 1, max: MAX_REASON_LENGTH }) });

type ReasonSheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** A pressed preset replaces another preset in the text field, and is appended to typed text. */
  presets: readonly string[];
  submitLabel: string;
  /** Receives the trimmed reason. The caller closes the sheet once it is saved. */
  onSubmit: (reason: string) => void;
  destructive?: boolean;
  loading?: boolean;
  /** The message of a failed submission. */
  error?: string;
};

export function ReasonSheet({
  message,
  presets,
  submitLabel,
  onSubmit,
  onClose,
  destructive,
  loading,
  error,
  ...sheetProps
}: ReasonSheetProps) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  useAnnouncement(error);
  const { control, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  const presetOptions = presets.map((preset) => ({ value: preset, label: preset }));

  function hasTypedText(): boolean {
    const reason = getValues('reason').trim();
    return reason !== '' && !presets.includes(reason);
  }

  async function requestClose() {
    if (!hasTypedText() || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      {!isOnline && <Notice icon="cloud-offline" message={t('offline.writeDisabled')} />}
      <Button
        label={submitLabel}
        variant={destructive ? 'destructive' : 'primary'}
        loading={loading}
        disabled={!isOnline}
        onPress={handleSubmit(({ reason }) => onSubmit(reason))}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} onClose={requestClose} onClosed={() => reset()} footer={footer}>
      {message ? (
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      ) : null}
      <Controller
        control={control}
        name="reason"
        render={({ field }) => (
          <ChipRow
            wrap
            options={presetOptions}
            value={field.value}
            onChange={(preset) =>
              field.onChange(hasTypedText() ? appendPreset(field.value, preset) : preset)
            }
          />
        )}
      />
      <TextField
        control={control}
        name="reason"
        label={t('reason.label')}
        placeholder={t('reason.placeholder')}
        multiline
        characterLimit={MAX_REASON_LENGTH}
      />
    </Sheet>
  );
}
