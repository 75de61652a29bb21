import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from './toast-host';

// iOS ignores a request to open or close a modal while another one is fading.
const ANIMATION = Platform.OS === 'ios' ? 'none' : 'fade';

export interface ModalLayerProps {
  label: string;
  onClose(): unknown;
  children: ReactNode;
}

/** Dims the app under its children. Unlike a portal, it keeps their contexts, stacks, and opens over a map. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  // KeyboardAvoidingView makes no room for a keyboard that was open before it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION}
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-night/50">
          <Pressable accessible={false} className="absolute inset-0" onPress={() => onClose()} />
          {children}
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
