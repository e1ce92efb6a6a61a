import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImageViewer } from '@/components/media/ImageViewer';
import { Avatar } from '@/components/ui/Avatar';
import { Touchable } from '@/components/ui/Touchable';

const AVATAR_SIZE = 56;

/** An avatar that opens its whole image, of which the circle shows only a part. */
export function ZoomableAvatar({ name, url }: { name: string; url?: string }) {
  const { t } = useTranslation('moderation');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const avatar = <Avatar name={name} url={url} size={AVATAR_SIZE} />;
  if (!url) return avatar;
  return (
    <>
      <Touchable aria-label={t('snapshot.viewAvatar')} onPress={() => setIsViewerOpen(true)}>
        {avatar}
      </Touchable>
      {isViewerOpen && (
        <ImageViewer urls={[url]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
