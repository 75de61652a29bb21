import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OtherLanguages } from './language-choice';
import { RoundPicture } from './round-picture';
import { Brand, Icon, Text } from '@/components/kit';
import { useTextScale } from '@/device/use-text-scale';
import { useIsDesk } from '@/hooks';
import { colors } from '@/theme';

const MAX_TEXT_SCALE_WITH_PICTURE = 1.5;

interface EntranceProps {
  title: string;
  hint: string;
  children: ReactNode;
}

/** The dark page that signing in and choosing a first password share. */
export function Entrance({ title, hint, children }: EntranceProps): ReactNode {
  const { t } = useTranslation('shell');
  const { top, bottom } = useSafeAreaInsets();
  const canFitPicture = useTextScale() <= MAX_TEXT_SCALE_WITH_PICTURE;
  return (
    <View role="main" className="flex-1 flex-row bg-night">
      <KeyboardAvoidingView behavior="padding" className="flex-[5]" style={{ paddingTop: top }}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <View className="flex-row flex-wrap items-center justify-between py-4 pl-6 pr-3 desk:px-10 desk:py-8">
            <Brand />
            <OtherLanguages />
          </View>
          <View
            className="w-full max-w-md grow justify-center gap-4 self-center px-6 pb-12 pt-4 desk:pb-28"
            style={{ marginBottom: bottom }}
          >
            <View className="mb-3 gap-2">
              <Text role="heading" aria-level={1} variant="display" className="text-white">
                {title}
              </Text>
              <Text className="text-night-subtle">{hint}</Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      {useIsDesk() && (
        <View className="m-4 flex-[6] items-center justify-center overflow-hidden rounded-panel bg-night-raised p-12">
          <View className="w-full max-w-xl gap-3">
            {canFitPicture && <RoundPicture />}
            <Text variant="display" className="mt-6 text-4xl text-white">
              {t('signIn.headline')}
            </Text>
            <Text className="text-lg text-night-text">{t('signIn.pitch')}</Text>
          </View>
        </View>
      )}
    </View>
  );
}

export function EntranceAlert({ message }: { message: string | null }): ReactNode {
  if (!message) return null;
  return (
    <View
      role="alert"
      className="flex-row gap-2.5 rounded-input border border-danger-edge/40 bg-danger-edge/10 p-3"
    >
      <Icon name="error-outline" color={colors.night.danger} />
      <Text variant="label" className="flex-1 font-medium text-night-danger">
        {message}
      </Text>
    </View>
  );
}
