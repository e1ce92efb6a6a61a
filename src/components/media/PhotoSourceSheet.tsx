import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/overlay/OptionSheet';

import type { PhotoSource } from './usePhotoPicker';

type PhotoSourceSheetProps = {
  visible: boolean;
  onClose: () => void;
  /** Replaces "Add photos", as for a single photo. */
  title?: string;
  onSelect: (source: PhotoSource) => void;
};

export function PhotoSourceSheet({ title, ...props }: PhotoSourceSheetProps) {
  const { t } = useTranslation('media');
  return (
    <OptionSheet<PhotoSource>
      {...props}
      title={title ?? t('picker.title')}
      options={[
        { value: 'camera', label: t('picker.camera'), icon: 'camera-outline' },
        { value: 'library', label: t('picker.library'), icon: 'images-outline' },
      ]}
    />
  );
}
