import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/text';
import { IconButton } from '../controls/button';
import { ModalLayer, type ModalLayerProps } from './modal-layer';

/** A dark stage over the whole app, for one thing to look at or draw on. Nothing in it scrolls. */
export function FullScreen({ label, onClose, children }: ModalLayerProps): ReactNode {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <ModalLayer label={label} onClose={onClose}>
      <View
        className="flex-1 bg-night"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View className="min-h-14 flex-row items-center gap-2 pl-4 pr-1.5">
          <Text variant="heading" role="heading" numberOfLines={2} className="min-w-0 flex-1 text-white">
            {label}
          </Text>
          <IconButton variant="onDark" icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </ModalLayer>
  );
}
