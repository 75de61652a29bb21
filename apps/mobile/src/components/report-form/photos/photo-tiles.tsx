import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { KeptPhoto } from './kept-photo';
import { Icon, Text, Touchable, useAction } from '@/components/kit';
import type { PhotoSource } from '@/device/photo-picker';
import { colors } from '@/theme';

interface ThumbnailProps {
  id: string;
  name: string;
  onOpen(): void;
  onRemove?(): void;
}

export function Thumbnail({ id, name, onOpen, onRemove }: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Touchable
        aria-label={name}
        onPress={onOpen}
        className="h-[72px] w-[72px] overflow-hidden rounded-input bg-muted active:opacity-70"
      >
        <KeptPhoto id={id} label={name} fit="cover" />
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('form.remove', { name })}
          onPress={onRemove}
          className="absolute -right-3 -top-4 h-[44px] w-[44px] items-end justify-center rounded-full pr-1.5 active:opacity-70"
        >
          <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-white bg-night">
            <Icon name="close" size={14} color={colors.white} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

interface AddTileProps {
  source: PhotoSource;
  fieldLabel: string;
  onPress(): Promise<void>;
}

export function AddTile({ source, fieldLabel, onPress }: AddTileProps): ReactNode {
  const { t } = useTranslation('technician');
  const { run, isRunning } = useAction(onPress);
  const color = colors.primary.pressed;
  return (
    <Touchable
      aria-label={`${fieldLabel}, ${t(`photos.${source}`)}`}
      aria-busy={isRunning}
      onPress={run}
      className="min-h-[72px] min-w-[72px] items-center justify-center gap-1 rounded-input border border-dashed border-primary-edge bg-primary-faint px-2 active:bg-primary-tint"
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden className="h-6" color={color} />
      ) : (
        <Icon name={source === 'camera' ? 'photo-camera' : 'photo-library'} size={24} color={color} />
      )}
      <Text variant="caption" className="font-semibold text-primary-pressed">
        {t(`photos.${source}`)}
      </Text>
    </Touchable>
  );
}
