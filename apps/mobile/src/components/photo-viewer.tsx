import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FullScreen, IconButton, Text } from '@/components/kit';

interface PhotoViewerProps {
  label: string;
  ids: readonly string[];
  firstId: string;
  renderPhoto(id: string): ReactNode;
  onClose(): void;
}

export function PhotoViewer({ label, ids, firstId, renderPhoto, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation(['technician', 'common']);
  const [index, setIndex] = useState(ids.indexOf(firstId));
  return (
    <FullScreen label={label} onClose={onClose}>
      <View className="flex-1">{renderPhoto(ids[index])}</View>
      <View className="flex-row items-center justify-center gap-6 py-3">
        <IconButton
          variant="onDark"
          icon="chevron-left"
          label={t('common:actions.previous')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Text variant="label" tabular aria-live="polite" className="text-white">
          {t('photos.position', { position: index + 1, total: ids.length })}
        </Text>
        <IconButton
          variant="onDark"
          icon="chevron-right"
          label={t('common:actions.next')}
          disabled={index === ids.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </FullScreen>
  );
}
