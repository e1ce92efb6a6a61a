import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/overlay/OptionSheet';

import type { PhotoSource } from './usePhotoPicker';

type PhotoSourceSheetProps = {
  visible: boolean;
  onClose: () => void;
  onSelect: (source: PhotoSource) => void;
};

export function PhotoSourceSheet(props: PhotoSourceSheetProps) {
  const { t } = useTranslation('media');
  return (
    <OptionSheet<PhotoSource>
      {...props}
      title={t('picker.title')}
      options={[
        { value: 'camera', label: t('picker.camera'), icon: 'camera-outline' },
        { value: 'library', label: t('picker.library'), icon: 'images-outline' },
      ]}
    />
  );
}
