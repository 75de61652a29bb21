import { SIGNATURE_BOX } from '@roundbook/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { SignatureInk } from './signature-ink';
import { extendStroke, hasInkFor, strokePath, type Point } from './stroke';
import { Text } from '@/components/kit';

export const PAD_RATIO = SIGNATURE_BOX.width / SIGNATURE_BOX.height;

interface SignaturePadProps {
  width: number;
  path: string;
  /** Written under the line. */
  caption: string;
  onChange(path: string): void;
}

export function SignaturePad({ width, path, caption, onChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation('technician');
  const corner = useRef<Point>({ x: 0, y: 0 });
  const stroke = useRef<readonly Point[]>([]);
  const [wetInk, setWetInk] = useState('');

  // Page coordinates, because Android measures `locationX` from whichever view the finger has slid over.
  function draw({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const touch = { x: pageX - corner.current.x, y: pageY - corner.current.y };
    const longer = extendStroke(stroke.current, touch, width);
    if (!hasInkFor(path, longer)) return;
    stroke.current = longer;
    setWetInk(strokePath(stroke.current));
  }

  function touchDown(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    draw(event);
  }

  function lift(): void {
    onChange(path + strokePath(stroke.current));
    stroke.current = [];
    setWetInk('');
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.pad')}
      className="rounded-panel bg-white web:cursor-crosshair web:touch-none web:select-none"
      style={{ width, height: width / PAD_RATIO }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={touchDown}
      onResponderMove={draw}
      onResponderRelease={lift}
      onResponderTerminate={lift}
    >
      <View className="pointer-events-none absolute inset-x-5 bottom-2.5 border-t border-line-strong pt-1.5">
        <Text variant="caption" numberOfLines={1} className="text-center text-ink-subtle">
          {caption}
        </Text>
      </View>
      <SignatureInk path={path + wetInk} />
    </View>
  );
}
