import DraggableSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalLayer } from './modal-layer';
import type { SheetParts } from './sheet-parts';
import { colors } from '@/theme';

const FULL_HEIGHT = ['100%'];
// The library ignores a move to position 0 when its container shrinks, as it does for the keyboard. The sheet
// would stay where it was, partly hidden, so its content may never fill the container exactly.
const MIN_POSITION = 1;
const HANDLE = { backgroundColor: colors.line.strong };

export function BottomSheet({ title, header, footer, tall, onClose, children }: SheetParts): ReactNode {
  const insets = useSafeAreaInsets();
  const sheet = useRef<DraggableSheet>(null);
  const [containerHeight, setContainerHeight] = useState<number>();
  const sideMargins = { marginLeft: insets.left, marginRight: insets.right };

  async function closeOrComeBack(): Promise<void> {
    await onClose();
    sheet.current?.expand();
  }

  return (
    <ModalLayer label={title} onClose={onClose}>
      <View
        className="flex-1"
        style={[sideMargins, { marginTop: insets.top + 16 }]}
        onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
      >
        <Pressable accessible={false} className="flex-1" onPress={() => onClose()} />
        <DraggableSheet
          ref={sheet}
          accessible={false}
          enablePanDownToClose
          // By its handle only: a drag in the content belongs to the time wheel or the text under the finger.
          enableContentPanningGesture={false}
          enableDynamicSizing={!tall}
          maxDynamicContentSize={containerHeight && containerHeight - MIN_POSITION}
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
      <View className="bg-card" style={[sideMargins, { paddingBottom: insets.bottom }]}>
        {footer}
      </View>
    </ModalLayer>
  );
}
