import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { FieldLayout } from '@/components/form/FieldLayout';
import { useFormField, type FormFieldProps } from '@/components/form/useFormField';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { getDraftImageKey, type DraftImage } from '@/lib/draftImages';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { TileGrid } from './TileGrid';
import { UploadTile, type TileAction } from './UploadTile';
import { useDraftImages } from './useDraftImages';
import { usePhotoPicker } from './usePhotoPicker';

const COLUMN_COUNT = 4;

type ImageUploadGridProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output,
  DraftImage[]
> & {
  maxCount?: number;
  optional?: boolean;
  hint?: string;
  /** Marks the first image as the cover and offers to choose another. */
  hasCover?: boolean;
  /** For a form that saves a draft: local files outlive the screen, until `useDeleteImageFiles` deletes them. */
  keepsFiles?: boolean;
};

/** A form field whose value is `DraftImage[]`. Validate it with `imageListSchema`. */
export function ImageUploadGrid<Values extends FieldValues, Output>({
  control,
  name,
  maxCount = 9,
  hasCover = false,
  keepsFiles = false,
  ...layoutProps
}: ImageUploadGridProps<Values, Output>) {
  const { t } = useTranslation('media');
  const {
    value: images,
    onChange,
    error,
    containerRef,
  } = useFormField<Values, Output, DraftImage[]>(control, name);
  const { addImage, markUploaded, moveImage, removeImage } = useDraftImages({
    images,
    onChange,
    maxCount,
    keepsFiles,
  });
  const { pickPhotos, isProcessing } = usePhotoPicker(addImage, name);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const isSingle = maxCount === 1;
  const openSourceSheet = () => setIsSourceSheetOpen(true);

  function getTileActions(image: DraftImage, index: number): TileAction[] {
    const actions: (TileAction | false)[] = [
      isSingle && { label: t('upload.replace'), icon: 'camera-outline', run: openSourceSheet },
      hasCover &&
        index > 0 && {
          label: t('upload.makeCover'),
          icon: 'star-outline',
          run: () => moveImage(image, 0),
        },
      index > 0 && {
        label: t('upload.moveEarlier'),
        icon: 'arrow-back',
        run: () => moveImage(image, index - 1),
      },
      index < images.length - 1 && {
        label: t('upload.moveLater'),
        icon: 'arrow-forward',
        run: () => moveImage(image, index + 1),
      },
      {
        label: t('upload.remove'),
        icon: 'trash-outline',
        destructive: true,
        run: () => removeImage(image),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  return (
    <FieldLayout
      {...layoutProps}
      ref={containerRef}
      error={error}
      counter={isSingle ? undefined : { count: images.length, limit: maxCount }}
    >
      <TileGrid columnCount={COLUMN_COUNT}>
        {images.map((image, index) => (
          <UploadTile
            key={getDraftImageKey(image)}
            image={image}
            label={
              isSingle
                ? layoutProps.label
                : t('photo', { position: index + 1, total: images.length })
            }
            isCover={hasCover && index === 0}
            actions={getTileActions(image, index)}
            onUploaded={markUploaded}
          />
        ))}
        {images.length < maxCount && (
          <AddTile
            label={
              isSingle ? t('upload.addNamed', { label: layoutProps.label }) : t('picker.title')
            }
            isBusy={isProcessing}
            onPress={openSourceSheet}
          />
        )}
      </TileGrid>
      <PhotoSourceSheet
        visible={isSourceSheetOpen}
        title={isSingle ? layoutProps.label : undefined}
        onClose={() => setIsSourceSheetOpen(false)}
        onSelect={(source) => pickPhotos(source, isSingle ? 1 : maxCount - images.length)}
      />
    </FieldLayout>
  );
}

/** A form field whose value is a `DraftImage[]` of at most one image. Validate it with `singleImageSchema`. */
export function SingleImageField<Values extends FieldValues, Output>(
  props: Omit<ImageUploadGridProps<Values, Output>, 'maxCount' | 'hasCover'>,
) {
  return <ImageUploadGrid {...props} maxCount={1} />;
}

function AddTile({
  label,
  isBusy,
  onPress,
}: {
  label: string;
  isBusy: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.addTile}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      ) : (
        <Icon name="camera-outline" size={26} color="textMuted" />
      )}
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
        {t('upload.add')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
}));
