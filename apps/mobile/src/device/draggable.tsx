import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { HOLD_TO_DRAG_MS, type DraggableProps } from './draggable-props';
import { lightHaptic } from './haptics';

export function Draggable({
  disabled,
  onLift,
  onMove,
  onDrop,
  onCancel,
  children,
}: DraggableProps): ReactNode {
  const pan = Gesture.Pan()
    .enabled(!disabled)
    .runOnJS(true)
    .activateAfterLongPress(HOLD_TO_DRAG_MS)
    .onStart(({ absoluteX, absoluteY, x, y }) => {
      lightHaptic();
      onLift({ x: absoluteX, y: absoluteY }, { x, y });
    })
    .onUpdate(({ absoluteX, absoluteY }) => onMove({ x: absoluteX, y: absoluteY }))
    .onEnd(({ absoluteX, absoluteY }, wasReleased) =>
      wasReleased ? onDrop({ x: absoluteX, y: absoluteY }) : onCancel(),
    );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
