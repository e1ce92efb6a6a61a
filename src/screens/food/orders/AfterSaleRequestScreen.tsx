import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { EditorFooter } from '@/components/form/EditorFooter';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { ImageUploadGrid } from '@/components/media/ImageUploadGrid';
import { OrderItems } from '@/components/orders/OrderItems';
import { QueryFallback } from '@/components/query/QueryFallback';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Price } from '@/components/ui/Price';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useEditor } from '@/hooks/useEditor';
import { useOrder, useRequestAfterSale, type Order } from '@/lib/api/orders';
import { imageListSchema } from '@/lib/draftImages';
import { createTextSchema } from '@/lib/fieldSchemas';
import { appendPreset } from '@/lib/reasonPresets';
import type { ScreenProps } from '@/navigation/types';

import { StoreTitleRow } from '../StoreTitleRow';

const MAX_REASON_LENGTH = 500;
const MAX_PHOTO_COUNT = 6;
const PICKUP_PRESETS = ['missing', 'wrong', 'spilled', 'quality'] as const;
const PRESETS = { pickup: PICKUP_PRESETS, delivery: [...PICKUP_PRESETS, 'late'] } as const;

const requestSchema = z.object({
  reason: createTextSchema({ min: 2, max: MAX_REASON_LENGTH }),
  imageUrls: imageListSchema,
});

export function AfterSaleRequestScreen({ route }: ScreenProps<'AfterSaleRequest'>) {
  const { t } = useTranslation('food');
  const query = useOrder(route.params.orderId);
  if (query.data) return <RequestForm order={query.data} />;
  return (
    <Screen scroll title={t('afterSale.request')}>
      <QueryFallback
        query={query}
        removedTitle={t('order.removed')}
        skeleton={<SkeletonRows count={3} imageSize={0} />}
      />
    </Screen>
  );
}

function RequestForm({ order }: { order: Order }) {
  const { t } = useTranslation(['food', 'common']);
  const request = useRequestAfterSale();
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { reason: '', imageUrls: [] },
  });
  const editor = useEditor({
    form,
    save: (body, idempotencyKey) => request.mutateAsync({ id: order.id, body, idempotencyKey }),
    successMessage: t('afterSale.submitted'),
  });

  function appendReason(preset: string) {
    form.setValue('reason', appendPreset(form.getValues('reason'), preset), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormScreen
      title={t('afterSale.request')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={<EditorFooter label={t('afterSale.submit')} editor={editor} />}
    >
      <Card style={styles.order}>
        <StoreTitleRow store={order.store} trailing={<Price fen={order.totalFen} />} />
        <OrderItems items={order.items} />
      </Card>
      <TextField
        control={form.control}
        name="reason"
        multiline
        label={t('afterSale.reason')}
        placeholder={t('afterSale.reasonPlaceholder')}
        characterLimit={MAX_REASON_LENGTH}
      />
      <ChipGroup>
        {PRESETS[order.mode].map((preset) => (
          <Chip
            key={preset}
            icon="add"
            label={t(`afterSale.presets.${preset}`)}
            onPress={() => appendReason(t(`afterSale.presets.${preset}`))}
          />
        ))}
      </ChipGroup>
      <ImageUploadGrid
        control={form.control}
        name="imageUrls"
        optional
        maxCount={MAX_PHOTO_COUNT}
        label={t('afterSale.photos')}
        hint={t('afterSale.photosHint')}
      />
      <Notice tone="neutral" message={t('afterSale.process')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ order: { gap: spacing.sm } });
