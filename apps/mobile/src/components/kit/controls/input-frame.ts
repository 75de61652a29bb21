import { clsx } from 'clsx';

interface InputState {
  invalid?: boolean;
  disabled?: boolean;
  focused?: boolean;
  dark?: boolean;
}

function borderOf({ invalid, focused, dark }: InputState): string {
  if (invalid) return 'border-danger-edge';
  if (focused) return 'border-primary-edge';
  return dark ? 'border-night-line' : 'border-line-strong';
}

function groundOf({ disabled, dark }: InputState): string {
  if (dark) return 'bg-night-raised';
  return disabled ? 'bg-muted' : 'bg-card';
}

/** The classes that make every kind of input look alike. */
export function inputFrame(state: InputState): string {
  return clsx(
    'min-h-[46px] flex-row items-center rounded-input border',
    borderOf(state),
    groundOf(state),
    state.focused && [
      'web:outline web:outline-[3px]',
      state.invalid ? 'web:outline-danger-edge/30' : 'web:outline-primary-edge/30',
    ],
  );
}
