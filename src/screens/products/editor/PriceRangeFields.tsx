import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldLayout } from '@/components/form/FieldLayout';
import { PriceField } from '@/components/form/TextField';
import { spacing } from '@/constants/theme';

import type { ProductFormMethods } from './useProductSubmission';

export function PriceRangeFields({ form: { control } }: { form: ProductFormMethods }) {
  const { t } = useTranslation('products');
  return (
    <FieldLayout hint={t('editor.priceHint')}>
      <View style={styles.row}>
        <PriceField
          control={control}
          name="minPrice"
          label={t('editor.minPrice')}
          style={styles.field}
        />
        <PriceField
          control={control}
          name="maxPrice"
          label={t('editor.maxPrice')}
          style={styles.field}
        />
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
