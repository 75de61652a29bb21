import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StoredImage } from './stored-image';
import { Icon, Text, Touchable } from '@/components/kit';
import { PhotoViewer } from '@/components/photo-viewer';
import { colors } from '@/theme';

interface StoredPhotosProps {
  label: string;
  photos: { id: string; pending?: boolean }[];
}

/** Thumbnails, each of which opens at full size. */
export function StoredPhotos({ label, photos }: StoredPhotosProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const [openId, setOpenId] = useState<string | null>(null);
  const arrived = photos.filter(({ pending }) => !pending).map(({ id }) => id);
  const caption = (id: string): string =>
    t('report.photoOf', { position: arrived.indexOf(id) + 1, total: arrived.length });

  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {photos.map(({ id, pending }) =>
        pending ? (
          <View
            key={id}
            className="min-h-[72px] min-w-[72px] items-center justify-center gap-1 rounded-input bg-amber-tint p-1.5"
          >
            <Icon name="cloud-upload" color={colors.amber.DEFAULT} />
            <Text variant="caption" tone="amber">
              {t('report.pending')}
            </Text>
          </View>
        ) : (
          <Touchable
            key={id}
            aria-label={`${label}, ${caption(id)}`}
            onPress={() => setOpenId(id)}
            className="h-[72px] w-[72px] overflow-hidden rounded-input bg-muted active:opacity-70"
          >
            <StoredImage id={id} label={caption(id)} fit="cover" />
          </Touchable>
        ),
      )}
      {openId && (
        <PhotoViewer
          label={label}
          ids={arrived}
          firstId={openId}
          renderPhoto={(id) => <StoredImage id={id} label={caption(id)} fit="contain" />}
          onClose={() => setOpenId(null)}
        />
      )}
    </View>
  );
}
