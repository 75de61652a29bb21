import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { colors, fonts, type Tone } from '@/theme';

// The two largest grow less than the rest when text is enlarged, or a phone would break their words.
const VARIANTS = {
  display: [
    'text-3xl web:text-[length:min(1.75rem,11vw)] web:leading-[1.215]',
    'font-bold',
    'text-ink',
    'tracking-tight',
  ],
  title: [
    'text-2xl web:text-[length:min(1.375rem,8.5vw)] web:leading-[1.273]',
    'font-bold',
    'text-ink',
    'tracking-tight',
  ],
  heading: ['text-lg', 'font-bold', 'text-ink'],
  strong: ['text-base', 'font-semibold', 'text-ink'],
  body: ['text-base', 'font-normal', 'text-ink-body'],
  label: ['text-sm', 'font-semibold', 'text-ink-body'],
  secondary: ['text-sm', 'font-normal', 'text-ink-soft'],
  caption: ['text-xs', 'font-medium', 'text-ink-soft'],
  overline: ['text-xs', 'font-semibold', 'text-ink-subtle', 'uppercase tracking-wider'],
};

// Of two classes that set one property the stylesheet's order picks the winner, so ours steps aside.
const OVERRIDES = [
  /(^| )text-(\d?x[sl]|sm|base|input|lg|\[\d)/,
  new RegExp(`(^| )font-(${Object.keys(fonts).join('|')})`),
  new RegExp(`(^| )text-(${Object.keys(colors).join('|')})`),
];

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Figures of equal width, for times and amounts. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  tabular,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const defaults = VARIANTS[variant].filter((_, index) => !OVERRIDES[index]?.test(className));
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 2 : undefined}
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? 1.5 : undefined}
      {...props}
      className={clsx(defaults, className)}
      style={[tone && { color: colors[tone].DEFAULT }, tabular && TABULAR, style]}
    />
  );
}
