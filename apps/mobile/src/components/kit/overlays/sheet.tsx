import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../content/text';
import { IconButton } from '../controls/button';
import { Actions } from '../layout/action-bar';
import { ConfirmHost } from './confirm';
import { SheetFrame } from './sheet-frame';
import { useIsNarrow } from '@/hooks';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void | Promise<void>;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  /** Buttons, the main one last. */
  footer?: ReactNode;
  wide?: boolean;
  /** Keeps one height while its content changes. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog on anything wider. It is open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  onClose,
  pinned,
  footer,
  wide,
  tall,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  // With large text the subtitle scrolls, or the fixed header would fill the sheet.
  const subtitleText = subtitle ? <Text variant="secondary">{subtitle}</Text> : null;
  return (
    <SheetFrame
      title={title}
      size={wide ? 'wide' : 'regular'}
      tall={tall}
      onClose={onClose}
      header={
        <View className="gap-2 bg-card px-5 pb-2 pt-3">
          <View className="flex-row items-start gap-2">
            <View className="flex-1 pt-2">
              <Text variant="heading" role="heading" numberOfLines={3} className="text-xl">
                {title}
              </Text>
              {!isNarrow && subtitleText}
            </View>
            <IconButton
              icon="close"
              label={t('actions.close')}
              className="-mr-2.5"
              onPress={() => void onClose()}
            />
          </View>
          {pinned}
        </View>
      }
      footer={
        footer ? (
          <View className="border-t border-line px-5 py-3">
            <Actions>{footer}</Actions>
          </View>
        ) : null
      }
    >
      <View className="gap-4 px-5 pb-5 pt-2">
        {isNarrow && subtitleText}
        {children}
      </View>
      <ConfirmHost />
    </SheetFrame>
  );
}
