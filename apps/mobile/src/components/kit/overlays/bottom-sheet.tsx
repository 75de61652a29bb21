import DraggableSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetParts } from './sheet-parts';
import { colors } from '@/theme';

const FULL_HEIGHT = ['100%'];
const HANDLE = { backgroundColor: colors.line.strong };

/** It sits in a Modal, which keeps its parent's contexts, stacks on other sheets and opens over a map. */
export function BottomSheet({ header, footer, tall, onClose, children }: SheetParts): ReactNode {
  const insets = useSafeAreaInsets();
  const sheet = useRef<DraggableSheet>(null);

  async function closeOrComeBack(): Promise<void> {
    await onClose();
    sheet.current?.expand();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-night/50">
          <View className="flex-1" style={{ marginTop: insets.top + 16 }}>
            <Pressable accessible={false} className="flex-1" onPress={() => onClose()} />
            <DraggableSheet
              ref={sheet}
              accessible={false}
              enablePanDownToClose
              enableDynamicSizing={!tall}
              snapPoints={tall ? FULL_HEIGHT : undefined}
              handleIndicatorStyle={HANDLE}
              onClose={closeOrComeBack}
            >
              <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
                <View>{header}</View>
                {children}
              </BottomSheetScrollView>
            </DraggableSheet>
          </View>
          <View className="bg-card" style={{ paddingBottom: insets.bottom }}>
            {footer}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
