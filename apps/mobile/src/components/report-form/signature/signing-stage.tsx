import { isSigned, type Signature } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAD_RATIO, SignaturePad } from './signature-pad';
import { Button, FullScreen, Icon, Text } from '@/components/kit';
import { colors, widths } from '@/theme';

const WIDEST_PAD = 760;
const SIDE_MARGINS = 24;
const TITLE_AND_BUTTONS = 136;

interface SigningStageProps {
  label: string;
  value: Signature;
  onDraw(path: string): void;
  onClose(): void;
}

/** The pad has the screen to itself, so signing never scrolls the form, and scrolling never marks a signature. */
export function SigningStage({ label, value, onDraw, onClose }: SigningStageProps): ReactNode {
  const { t } = useTranslation(['technician', 'common']);
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padWidth = Math.min(
    WIDEST_PAD,
    width - left - right - SIDE_MARGINS,
    (height - top - bottom - TITLE_AND_BUTTONS) * PAD_RATIO,
  );

  const [earlierPath] = useState(value.path);

  // The signer may have left by now, so only Done removes a signature.
  function leave(): void {
    if (!isSigned(value)) onDraw(earlierPath);
    onClose();
  }

  return (
    <FullScreen label={label} onClose={leave}>
      <View className="flex-1 items-center justify-center gap-5">
        <SignaturePad
          width={padWidth}
          path={value.path}
          caption={value.signerName.trim() || t('signature.here')}
          onChange={onDraw}
        />
        {width < Math.min(height, widths.tablet) && (
          <View className="flex-row items-center gap-2 px-4">
            <Icon name="screen-rotation" size={18} color={colors.night.subtle} />
            <Text variant="secondary" className="shrink text-night-text">
              {t('signature.turn')}
            </Text>
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap gap-3 self-center py-3" style={{ width: padWidth }}>
        <Button
          variant="onDark"
          icon="undo"
          label={t('common:actions.clear')}
          disabled={value.path === ''}
          onPress={() => onDraw('')}
        />
        <Button icon="check" label={t('common:actions.done')} className="grow" onPress={onClose} />
      </View>
    </FullScreen>
  );
}
