import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StoredImage } from './stored-image';
import { Icon, IconButton, Sheet, Text, Touchable } from '@/components/kit';
import { colors } from '@/theme';

const TILE = 'h-[72px] w-[72px] overflow-hidden rounded-input';

interface StoredPhotosProps {
  label: string;
  photos: { id: string; pending?: boolean }[];
}

/** Thumbnails, each of which opens at full size. */
export function StoredPhotos({ label, photos }: StoredPhotosProps): ReactNode {
  const { t } = useTranslation(['monthEnd', 'common']);
  const [openId, setOpenId] = useState<string | null>(null);
  const arrived = photos.filter(({ pending }) => !pending).map(({ id }) => id);
  const position = arrived.findIndex((id) => id === openId);
  const caption = (id: string): string =>
    t('report.photoOf', { position: arrived.indexOf(id) + 1, total: arrived.length });

  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {photos.map(({ id, pending }) =>
        pending ? (
          <View key={id} className={`${TILE} items-center justify-center gap-1 bg-amber-tint`}>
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
            className={`${TILE} bg-muted active:opacity-70`}
          >
            <StoredImage id={id} label={caption(id)} fit="cover" />
          </Touchable>
        ),
      )}
      {position >= 0 && (
        <Sheet wide title={label} onClose={() => setOpenId(null)}>
          <View className="aspect-square overflow-hidden rounded-card bg-night tablet:aspect-[4/3]">
            <StoredImage id={arrived[position]} label={label} fit="contain" />
          </View>
          <View className="flex-row items-center justify-center gap-4">
            <IconButton
              icon="chevron-left"
              label={t('common:actions.previous')}
              disabled={position === 0}
              onPress={() => setOpenId(arrived[position - 1])}
            />
            <Text variant="label" tabular aria-live="polite">
              {caption(arrived[position])}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('common:actions.next')}
              disabled={position === arrived.length - 1}
              onPress={() => setOpenId(arrived[position + 1])}
            />
          </View>
        </Sheet>
      )}
    </View>
  );
}
