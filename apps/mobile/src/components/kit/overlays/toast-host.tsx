import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import type { ToastKind } from './toast';
import { TopLayer } from './top-layer';
import { colors } from '@/theme';

const BELOW_HEADER = 64;

const ICONS: Record<ToastKind, { name: IconName; color: string }> = {
  success: { name: 'check-circle', color: colors.night.success },
  info: { name: 'notifications', color: colors.night.brand },
  error: { name: 'error', color: colors.night.danger },
};

function renderToast({ type, text1, text2, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="mx-4 max-w-[92%] flex-row items-center gap-3 rounded-card border border-night-line bg-night-raised px-4 py-3 shadow-floating tablet:max-w-lg"
    >
      <Icon {...ICONS[type as ToastKind]} />
      <View className="shrink">
        <Text variant="label" className="text-white">
          {text1}
        </Text>
        {text2 ? (
          <Text variant="secondary" className="text-night-text">
            {text2}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const RENDERERS = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <TopLayer>
      <Toast config={RENDERERS} topOffset={top + BELOW_HEADER} />
    </TopLayer>
  );
}
