import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { getErrorMessage } from '@/lib/api/errors';
import type { DraftImage } from '@/lib/draftImages';
import { joinDetails } from '@/lib/text';

import { RemoteImage } from './RemoteImage';
import { useImageUpload, type UploadStatus } from './useImageUpload';

export type TileAction = Omit<SheetOption<string>, 'value'> & { run: () => void };

type UploadTileProps = {
  image: DraftImage;
  label: string;
  isCover: boolean;
  /** The entries of the menu that pressing the tile opens. */
  actions: TileAction[];
  onUploaded: (fileName: string, url: string) => void;
};

export function UploadTile({ image, label, isCover, actions, onUploaded }: UploadTileProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { photos } = useAdapters();
  const { status, progress, error, retryUpload } = useImageUpload(image, onUploaded);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasFailed = status === 'failed';
  const menuActions: TileAction[] = hasFailed
    ? [{ label: t('upload.retry'), icon: 'refresh', run: retryUpload }, ...actions]
    : actions;

  return (
    <>
      <Touchable
        aria-label={joinDetails(
          label,
          isCover && t('upload.cover'),
          status !== 'uploaded' && t(`upload.${status}`),
        )}
        onPress={() => setIsMenuOpen(true)}
        style={styles.tile}
      >
        {!image.picked && (
          <RemoteImage
            url={image.fileName ? photos.getPhotoUri(image.fileName) : image.url}
            fallback={
              image.fileName && image.url ? (
                <RemoteImage url={image.url} style={StyleSheet.absoluteFill} />
              ) : undefined
            }
            style={StyleSheet.absoluteFill}
          />
        )}
        {status !== 'uploaded' && <UploadOverlay status={status} progress={progress} />}
        {status === 'uploaded' && isCover && (
          <Tag tone="overlay" label={t('upload.cover')} style={styles.coverTag} />
        )}
      </Touchable>
      <OptionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={label}
        message={hasFailed ? getErrorMessage(error) : undefined}
        options={menuActions.map((action) => ({ ...action, value: action.label }))}
        onSelect={(chosenLabel) =>
          menuActions.find((action) => action.label === chosenLabel)?.run()
        }
      />
    </>
  );
}

function UploadOverlay({
  status,
  progress,
}: {
  status: Exclude<UploadStatus, 'uploaded'>;
  progress: number;
}) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {status === 'processing' && <ActivityIndicator aria-hidden color={colors.onFill} />}
      {status === 'uploading' && (
        <View style={styles.progressTrack}>
          <View style={[styles.progressBar, { width: `${percent}%` }]} />
        </View>
      )}
      {(status === 'failed' || status === 'waiting') && (
        <Icon
          name={status === 'failed' ? 'refresh-circle' : 'cloud-offline'}
          size={26}
          color="onFill"
        />
      )}
      <Text variant="caption" color="onFill" align="center" maxFontSizeMultiplier={1.2}>
        {status === 'uploading' ? `${percent}%` : t(`upload.${status}`)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.card },
  coverTag: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.scrim,
  },
  progressTrack: {
    width: '72%',
    height: 5,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.backdrop,
  },
  progressBar: { flex: 1, minWidth: 5, backgroundColor: colors.onFill },
}));
