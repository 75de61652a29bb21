import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export interface ModalLayerProps {
  label: string;
  onClose(): unknown;
  children: ReactNode;
}

/** Dims the app under its children. Unlike a portal, it keeps their contexts, stacks, and opens over a map. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-night/50">
          <Pressable accessible={false} className="absolute inset-0" onPress={() => onClose()} />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
