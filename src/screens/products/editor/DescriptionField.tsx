import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PolishButton } from '@/components/assistant/PolishButton';
import { VoiceNoteButton } from '@/components/assistant/VoiceNoteButton';
import { TextField } from '@/components/form/TextField';
import { spacing } from '@/constants/theme';
import { joinLines } from '@/lib/joinLines';
import { DESCRIPTION_LIMITS, suggestProductName } from '@/lib/productForm';
import { trimText } from '@/lib/text';

import type { ProductFormMethods } from './useProductSubmission';

export function DescriptionField({ form }: { form: ProductFormMethods }) {
  const { t } = useTranslation('products');
  const description = useWatch({ control: form.control, name: 'description' });

  function setDescription(text: string) {
    form.setValue('description', text, { shouldValidate: true });
  }

  function appendTranscript(transcript: string) {
    setDescription(joinLines(form.getValues('description'), transcript));
    const name = suggestProductName(transcript);
    if (name && trimText(form.getValues('name')) === '')
      form.setValue('name', name, { shouldValidate: true });
  }

  return (
    <View style={styles.field}>
      <TextField
        control={form.control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionExample')}
        characterLimit={DESCRIPTION_LIMITS.max}
        multiline
        optional
      />
      <View style={styles.tools}>
        <VoiceNoteButton onTranscript={appendTranscript} />
        <PolishButton text={description} onApply={setDescription} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
