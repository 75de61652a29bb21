import { useQuery } from '@tanstack/react-query';
import { useOffline } from './offline-provider';

/** Null while it loads, and for a photo that is neither on the device nor within reach. */
export function usePhotoUri(photoId: string): string | null {
  const { photos } = useOffline();
  const { data } = useQuery({
    queryKey: ['keptPhoto', photoId],
    queryFn: () => photos.uriOf(photoId),
    staleTime: Infinity,
  });
  return data ?? null;
}
