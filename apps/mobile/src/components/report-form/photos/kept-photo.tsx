import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/kit';
import { usePhotoUri } from '@/offline';

export function KeptPhoto({
  id,
  label,
  fit,
}: {
  id: string;
  label: string;
  fit: 'cover' | 'contain';
}): ReactNode {
  const uri = usePhotoUri(id);
  if (uri) return <Image source={{ uri }} accessibilityLabel={label} contentFit={fit} style={{ flex: 1 }} />;
  return (
    <View className="flex-1 items-center justify-center">
      <Icon name="image" size={28} />
    </View>
  );
}
