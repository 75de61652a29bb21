import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { Touchable } from './touchable';
import { useAction } from './use-action';
import { lightHaptic } from '@/device/haptics';
import { useIsNarrow } from '@/hooks';
import { colors } from '@/theme';

const VARIANTS = {
  primary: { ground: 'bg-primary hover:bg-primary-pressed active:bg-primary-pressed', color: colors.white },
  secondary: {
    ground: 'bg-primary-tint/70 hover:bg-primary-tint active:bg-primary-edge/25',
    color: colors.primary.pressed,
  },
  neutral: { ground: 'bg-line/70 hover:bg-line active:bg-line-strong', color: colors.ink.body },
  danger: {
    ground: 'bg-danger-tint hover:bg-danger-edge/20 active:bg-danger-edge/20',
    color: colors.danger.DEFAULT,
  },
  link: { ground: 'hover:bg-primary-faint active:bg-primary-tint', color: colors.primary.pressed },
  plain: { ground: 'hover:bg-ink/5 active:bg-ink/10', color: colors.ink.soft },
  onDark: { ground: 'hover:bg-white/10 active:bg-white/20', color: colors.white },
};

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button is busy until that settles, and a failure becomes a toast. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  /** For a gloved thumb. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, where the label alone is ambiguous. */
  'aria-label'?: string;
  className?: string;
  testID?: string;
}

type ButtonFrameProps = Omit<ButtonProps, 'label'> & { variant: keyof typeof VARIANTS; children: ReactNode };

function ButtonFrame({ onPress, variant, busy, className, children, ...props }: ButtonFrameProps): ReactNode {
  const { run, isRunning } = useAction(onPress);
  const isBusy = busy || isRunning;

  function press(): void {
    if (busy) return;
    if (variant === 'primary') lightHaptic();
    run();
  }

  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={press}
      className={clsx(
        'items-center justify-center rounded-card web:transition-colors',
        VARIANTS[variant].ground,
        props.disabled && 'opacity-40',
        className,
      )}
    >
      <View className={clsx('max-w-full flex-row items-center gap-2', isBusy && 'opacity-0')}>
        {children}
      </View>
      {isBusy && <ActivityIndicator aria-hidden className="absolute" color={VARIANTS[variant].color} />}
    </Touchable>
  );
}

export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  large,
  className,
  ...props
}: ButtonProps): ReactNode {
  const { color } = VARIANTS[variant];
  const isNarrow = useIsNarrow();
  return (
    <ButtonFrame
      {...props}
      variant={variant}
      className={clsx(
        'max-w-full py-2',
        compact || isNarrow ? 'px-3.5' : 'px-5',
        compact ? 'min-h-[44px]' : large ? 'min-h-[60px]' : 'min-h-[50px] desk:min-h-[44px]',
        className,
      )}
    >
      {icon && !isNarrow && <Icon name={icon} size={large ? 26 : compact ? 18 : 20} color={color} />}
      <Text
        variant={compact ? 'label' : 'strong'}
        className={clsx('shrink text-center', large && 'text-xl')}
        style={{ color }}
      >
        {label}
      </Text>
    </ButtonFrame>
  );
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  className,
  ...props
}: Omit<ButtonProps, 'compact' | 'large'> & { icon: IconName }): ReactNode {
  return (
    <ButtonFrame
      aria-label={label}
      {...props}
      variant={variant}
      className={clsx('h-[44px] w-[44px]', className)}
    >
      <Icon name={icon} size={22} color={VARIANTS[variant].color} />
    </ButtonFrame>
  );
}
