import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import type { SheetParts } from './sheet-parts';

const SIZES = { narrow: 'max-w-md', regular: 'max-w-xl', wide: 'max-w-4xl' };

export function Dialog({
  title,
  header,
  footer,
  size,
  tall,
  docked,
  onClose,
  children,
}: SheetParts & { docked?: boolean }): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className={clsx('flex-1 items-center', docked ? 'justify-end pt-10' : 'justify-center p-6')}>
          <View
            className="absolute inset-0 bg-night/50"
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          <View
            className={clsx(
              'max-h-full w-full overflow-hidden bg-card shadow-floating web:motion-safe:animate-rise',
              docked ? 'rounded-t-panel' : ['rounded-panel', SIZES[size]],
              tall && 'h-[40rem]',
            )}
          >
            {header}
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            {footer}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
