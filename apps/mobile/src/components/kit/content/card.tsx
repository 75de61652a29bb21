import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { colors, type Tone } from '@/theme';

interface CardProps {
  /** Gives the card an edge and a faint tint. */
  tone?: Tone;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  selected?: boolean;
  onPress?(): void;
  /** Replaces the content as a pressable card's accessible name. */
  label?: string;
  className?: string;
  testID?: string;
  children: ReactNode;
}

export function Card({
  tone,
  flush,
  selected,
  onPress,
  label,
  className,
  testID,
  children,
}: CardProps): ReactNode {
  const look = {
    testID,
    className: clsx(
      'rounded-card border bg-card shadow-card',
      selected ? 'border-primary-edge' : 'border-muted',
      flush ? 'overflow-hidden' : 'p-4',
      onPress && 'hover:border-primary-edge active:opacity-80',
      className,
    ),
    style: tone && {
      borderLeftWidth: 4,
      borderLeftColor: colors[tone].edge,
      backgroundColor: colors[tone].faint,
    },
  };
  if (!onPress) return <View {...look}>{children}</View>;
  return (
    <Touchable {...look} aria-label={label} aria-current={selected} onPress={() => onPress()}>
      {children}
    </Touchable>
  );
}
