import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInputField } from '@/components/form/TextInputField';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createTextSchema } from '@/lib/fieldSchemas';

import { Sheet } from './Sheet';

type ReasonFormProps = {
  message?: string;
  /** Pressing a preset copies it into the text field, where it can be edited. */
  presets: readonly string[];
  submitLabel: string;
  /** Receives the trimmed reason. The caller closes the sheet once it is saved. */
  onSubmit: (reason: string) => void;
  maxLength?: number;
  destructive?: boolean;
  loading?: boolean;
  /** The message of a failed submission. */
  error?: string;
};

type ReasonSheetProps = ReasonFormProps & {
  visible: boolean;
  onClose: () => void;
  onClosed?: () => void;
  title: string;
};

export function ReasonSheet({ visible, onClose, onClosed, title, ...formProps }: ReasonSheetProps) {
  return (
    <Sheet visible={visible} onClose={onClose} onClosed={onClosed} title={title}>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}

function ReasonForm({
  message,
  presets,
  submitLabel,
  onSubmit,
  maxLength = 200,
  destructive,
  loading,
  error,
}: ReasonFormProps) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = createTextSchema({ min: 1, max: maxLength }).safeParse(reason);

  function submitReason() {
    setHasSubmitted(true);
    if (result.success) onSubmit(result.data);
  }

  return (
    <>
      {message ? (
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      ) : null}
      <ChipRow
        wrap
        options={presets.map((preset) => ({ value: preset, label: preset }))}
        value={reason}
        onChange={setReason}
      />
      <TextInputField
        label={t('reason.label')}
        placeholder={t('reason.placeholder')}
        multiline
        characterLimit={maxLength}
        value={reason}
        onChangeText={setReason}
        error={hasSubmitted ? result.error?.issues[0]?.message : undefined}
      />
      {error ? <Notice tone="danger" message={error} /> : null}
      {!isOnline && <Notice icon="cloud-offline" message={t('offline.writeDisabled')} />}
      <Button
        label={submitLabel}
        variant={destructive ? 'destructive' : 'primary'}
        loading={loading}
        disabled={!isOnline}
        onPress={submitReason}
      />
    </>
  );
}
