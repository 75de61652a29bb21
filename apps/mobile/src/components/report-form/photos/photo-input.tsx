import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeptPhoto } from './kept-photo';
import { AddTile, Thumbnail } from './photo-tiles';
import { useAddPhotos, type PhotoDestination } from './use-add-photos';
import { confirm, Text } from '@/components/kit';
import { PhotoViewer } from '@/components/photo-viewer';

interface PhotoInputProps extends PhotoDestination {
  label: string;
  ids: readonly string[];
  disabled?: boolean;
  onRemove(photoId: string): void;
}

export function PhotoInput({ label, ids, disabled, onRemove, ...destination }: PhotoInputProps): ReactNode {
  const { t } = useTranslation('technician');
  const [openId, setOpenId] = useState<string | null>(null);
  const addFrom = useAddPhotos(destination);

  async function remove(id: string): Promise<void> {
    if (await confirm({ ...t('photos.remove', { returnObjects: true }), destructive: true })) onRemove(id);
  }

  if (disabled && ids.length === 0) return <Text variant="secondary">{t('form.noAnswer')}</Text>;
  return (
    <View className="flex-row flex-wrap gap-3 pt-1">
      {ids.map((id, index) => (
        <Thumbnail
          key={id}
          id={id}
          name={`${label}, ${t('photos.position', { position: index + 1, total: ids.length })}`}
          onOpen={() => setOpenId(id)}
          onRemove={disabled ? undefined : () => remove(id)}
        />
      ))}
      {!disabled && destination.room > 0 && (
        <>
          <AddTile source="camera" fieldLabel={label} onPress={() => addFrom('camera')} />
          <AddTile source="gallery" fieldLabel={label} onPress={() => addFrom('gallery')} />
        </>
      )}
      {openId && (
        <PhotoViewer
          label={label}
          ids={ids}
          firstId={openId}
          renderPhoto={(id) => <KeptPhoto id={id} label={label} fit="contain" />}
          onClose={() => setOpenId(null)}
        />
      )}
    </View>
  );
}
