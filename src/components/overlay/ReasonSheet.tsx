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

import { Sheet } from './Sheet';

const MAX_REASON_LENGTH = 200;

const reasonSchema = z.object({ reason: createTextSchema({ min: 1, max: MAX_REASON_LENGTH }) });

type ReasonSheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Pressing a preset copies it into the text field, where it can be edited. */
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
  destructive,
  loading,
  error,
  ...sheetProps
}: ReasonSheetProps) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  useAnnouncement(error);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  const presetOptions = presets.map((preset) => ({ value: preset, label: preset }));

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
    <Sheet {...sheetProps} onClosed={() => reset()} footer={footer}>
      {message ? (
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      ) : null}
      <Controller
        control={control}
        name="reason"
        render={({ field }) => (
          <ChipRow wrap options={presetOptions} value={field.value} onChange={field.onChange} />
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
