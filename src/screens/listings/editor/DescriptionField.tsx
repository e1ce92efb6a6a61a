import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PolishButton } from '@/components/assistant/PolishButton';
import { TextField } from '@/components/form/TextField';
import { CATEGORIES, type ListingCategory } from '@/constants/categories';
import { spacing } from '@/constants/theme';
import { DESCRIPTION_LIMITS } from '@/lib/listingForm';

import type { ListingFormMethods } from './editorTypes';

export function DescriptionField({
  form,
  category,
}: {
  form: ListingFormMethods;
  category: ListingCategory;
}) {
  const { t } = useTranslation('listings');
  const description = useWatch({ control: form.control, name: 'description' });
  return (
    <View style={styles.field}>
      <TextField
        control={form.control}
        name="description"
        label={t(CATEGORIES[category].isIndustry ? 'editor.intro' : 'editor.description')}
        placeholder={t(`editor.descriptionExample.${category}`)}
        characterLimit={DESCRIPTION_LIMITS.max}
        multiline
      />
      <View style={styles.polish}>
        <PolishButton
          text={description}
          onApply={(text) => form.setValue('description', text, { shouldValidate: true })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  polish: { alignItems: 'flex-end' },
});
