import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { QueryView } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import { useAddRiskKeyword, useRemoveRiskKeyword, useRiskKeywords } from '@/lib/api/riskKeywords';
import { createTextSchema } from '@/lib/fieldSchemas';

const keywordSchema = z.object({ keyword: createTextSchema({ min: 2, max: 20 }) });
const SKELETON_CHIP_WIDTHS = [96, 72, 110, 84, 68, 104];

export function RiskKeywordsScreen() {
  const { t } = useTranslation(['moderation', 'common']);
  const isOnline = useIsOnline();
  const keywords = useRiskKeywords();
  const addKeyword = useAddRiskKeyword();
  const removeKeyword = useRemoveRiskKeyword();
  const form = useForm({ resolver: zodResolver(keywordSchema), defaultValues: { keyword: '' } });

  const submitKeyword = form.handleSubmit(({ keyword }) =>
    addKeyword.mutate(keyword, {
      onSuccess: () => {
        form.reset();
        showToast(t('keywords.added'));
      },
      onError: (error) => form.setError('keyword', { message: getErrorMessage(error) }),
    }),
  );

  async function confirmRemoval({ id, keyword }: Schemas['RiskKeyword']) {
    const isConfirmed = await confirmAction({
      title: t('keywords.removeTitle', { keyword }),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) removeKeyword.mutate(id, { onError: showErrorToast });
  }

  return (
    <Screen title={t('keywords.title')} scroll>
      <Notice tone="accent" message={t('keywords.intro')} />
      <TextField
        control={form.control}
        name="keyword"
        label={t('keywords.label')}
        placeholder={t('keywords.placeholder')}
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={() => void submitKeyword()}
        accessory={
          <Button
            size="small"
            variant="text"
            label={t('common:actions.add')}
            disabled={!isOnline}
            loading={addKeyword.isPending}
            onPress={() => void submitKeyword()}
          />
        }
      />
      <QueryView
        query={keywords}
        skeleton={<KeywordSkeletons />}
        empty={{
          icon: 'warning',
          hue: 'amber',
          title: t('keywords.emptyTitle'),
          message: t('keywords.emptyMessage'),
        }}
      >
        {(items) => (
          <>
            <SectionHeader size="small" title={t('keywords.count', { count: items.length })} />
            <ChipGroup>
              {items.map((item) => (
                <Chip
                  key={item.id}
                  label={item.keyword}
                  accessibilityLabel={t('keywords.remove', { keyword: item.keyword })}
                  trailingIcon="close"
                  disabled={!isOnline}
                  onPress={() => void confirmRemoval(item)}
                />
              ))}
            </ChipGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function KeywordSkeletons() {
  return (
    <SkeletonGroup>
      <ChipGroup>
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} borderRadius={radius.full} />
        ))}
      </ChipGroup>
    </SkeletonGroup>
  );
}
