import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/kit';

interface HeaderOptions {
  title?: string;
  headerTitle?: unknown;
  headerRight?(props: { canGoBack: boolean }): ReactNode;
}

export function titleOf({ title, headerTitle }: HeaderOptions = {}): string | undefined {
  return typeof headerTitle === 'string' ? headerTitle : title;
}

export function Header({ options, onBack }: { options: HeaderOptions; onBack?(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="bg-night" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-[56px] flex-row items-center gap-1 px-1.5 desk:px-3">
        <View className="grow basis-[44px] flex-row">
          {onBack && (
            <IconButton variant="onDark" icon="arrow-back" label={t('actions.back')} onPress={onBack} />
          )}
        </View>
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          numberOfLines={2}
          className="shrink text-center text-white native:max-w-[52%]"
        >
          {titleOf(options)}
        </Text>
        <View className="grow basis-[44px] flex-row items-center justify-end web:min-w-fit">
          {options.headerRight?.({ canGoBack: Boolean(onBack) })}
        </View>
      </View>
    </View>
  );
}
