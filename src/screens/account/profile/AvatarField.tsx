import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { UploadTile } from '@/components/media/UploadTile';
import { useDraftImages } from '@/components/media/useDraftImages';
import { usePhotoPicker } from '@/components/media/usePhotoPicker';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { getDraftImageKey, type DraftImage } from '@/lib/draftImages';

const AVATAR_SIZE = 112;

interface AvatarFieldProps {
  /** At most one image. */
  images: DraftImage[];
  onChange: (images: DraftImage[]) => void;
  nickname: string;
  error?: string;
}

export function AvatarField({ images, onChange, nickname, error }: AvatarFieldProps) {
  const { t } = useTranslation(['account', 'media']);
  const styles = useStyles();
  const { colors } = useTheme();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const draft = useDraftImages({ images, onChange, maxCount: 1, keepsFiles: false });
  const { pickPhotos, isProcessing } = usePhotoPicker(draft.addImage);
  const [image] = images;
  const openSourceSheet = () => setIsSourceSheetOpen(true);

  return (
    <View style={styles.field}>
      <View>
        <View style={styles.circle}>
          {image ? (
            <UploadTile
              key={getDraftImageKey(image)}
              image={image}
              label={t('profile.avatar')}
              isCover={false}
              onUploaded={draft.markUploaded}
              actions={[
                { label: t('media:upload.replace'), icon: 'camera-outline', run: openSourceSheet },
                {
                  label: t('media:upload.remove'),
                  icon: 'trash-outline',
                  destructive: true,
                  run: () => draft.removeImage(image),
                },
              ]}
            />
          ) : (
            <Touchable aria-label={t('profile.avatar')} onPress={openSourceSheet}>
              <Avatar name={nickname} size={AVATAR_SIZE} />
            </Touchable>
          )}
        </View>
        <View style={styles.badge}>
          {isProcessing ? (
            <ActivityIndicator size="small" color={colors.onFill} />
          ) : (
            <Icon name="camera" size={18} color="onFill" />
          )}
        </View>
      </View>
      {error ? (
        <Text role="alert" variant="secondary" color="danger" align="center">
          {error}
        </Text>
      ) : null}
      <PhotoSourceSheet
        title={t('profile.avatar')}
        visible={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        onSelect={(source) => pickPhotos(source, 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  circle: { width: AVATAR_SIZE, overflow: 'hidden', borderRadius: radius.full },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accentFill,
    pointerEvents: 'none',
  },
}));
