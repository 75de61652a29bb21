import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/kit';
import { openSettings } from '@/device/other-apps';
import { pickPhotos, type PhotoSource } from '@/device/photo-picker';
import { shrinkPhoto } from '@/device/shrink-photo';
import { useOffline } from '@/offline';

export interface PhotoDestination {
  /** How many more it takes. */
  room: number;
  /** Lets a photo find its way here if the app is closed while the camera is open. */
  purpose?: string;
  beforePicking?(): Promise<void>;
  whileAdding?(adding: Promise<void>): Promise<void>;
  onAdd(photoId: string): void;
}

export function useAddPhotos({
  room,
  purpose = '',
  beforePicking,
  whileAdding = (adding) => adding,
  onAdd,
}: PhotoDestination): (source: PhotoSource) => Promise<void> {
  const { t } = useTranslation('technician');
  const { photos } = useOffline();

  async function offerSettings(): Promise<void> {
    if (await confirm(t('photos.refused', { returnObjects: true }))) await openSettings();
  }

  async function add(uris: string[]): Promise<void> {
    for (const uri of uris)
      await shrinkPhoto(uri)
        .then(photos.keep)
        .then(onAdd, () => toast.error(t('photos.notAdded')));
  }

  return async (source) => {
    await beforePicking?.();
    const uris = await pickPhotos(source, { limit: room, purpose });
    if (uris === 'refused') return offerSettings();
    // Browsers and older Android pickers ignore the limit.
    if (uris.length > room) toast.info(t('photos.leftOut', { count: uris.length - room }));
    await whileAdding(add(uris.slice(0, room)));
  };
}
