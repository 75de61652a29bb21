import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/kit';

export function StepButtons({ onBack, ...next }: ButtonProps & { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="neutral" className="grow" label={t('actions.previous')} onPress={onBack} />
      <Button {...next} className="shrink grow-[99]" />
    </View>
  );
}
