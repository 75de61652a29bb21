import { createContext, use, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Animated, View, type NativeScrollEvent, type ScrollView, type ScrollViewProps } from 'react-native';
import type { ScrollPlaneProps, StickyProps } from './scroll-plane-props';

const Offset = createContext(new Animated.ValueXY());

export function ScrollPlane({
  ref,
  label,
  width,
  height,
  initialOffset,
  onScroll,
  children,
}: ScrollPlaneProps): ReactNode {
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const [start] = useState(initialOffset);
  const [offset] = useState(() => new Animated.ValueXY(start));

  useImperativeHandle(
    ref,
    () => ({
      scrollTo({ x, y }) {
        across.current?.scrollTo({ x, animated: false });
        down.current?.scrollTo({ y, animated: false });
      },
    }),
    [],
  );

  const along = (axis: 'x' | 'y'): ScrollViewProps => ({
    bounces: false,
    nestedScrollEnabled: true,
    scrollEventThrottle: 16,
    contentOffset: { x: 0, y: 0, [axis]: start[axis] },
    onScroll: Animated.event<NativeScrollEvent>(
      [{ nativeEvent: { contentOffset: { [axis]: offset[axis] } } }],
      {
        useNativeDriver: true,
        listener: ({ nativeEvent }) => onScroll({ [axis]: nativeEvent.contentOffset[axis] }),
      },
    ),
  });

  return (
    <Animated.ScrollView ref={down} aria-label={label} {...along('y')}>
      <Animated.ScrollView ref={across} horizontal {...along('x')}>
        <View style={{ width, height }}>
          <Offset value={offset}>{children}</Offset>
        </View>
      </Animated.ScrollView>
    </Animated.ScrollView>
  );
}

export function Sticky({ edge, children }: StickyProps): ReactNode {
  const { x, y } = use(Offset);
  return (
    <Animated.View
      style={
        edge === 'top'
          ? { zIndex: 10, transform: [{ translateY: y }] }
          : { zIndex: 10, alignSelf: 'flex-start', transform: [{ translateX: x }] }
      }
    >
      {children}
    </Animated.View>
  );
}
