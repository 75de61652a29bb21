import type { ReactNode } from 'react';
import { Button, IconButton, type ButtonProps, type IconName } from '@/components/kit';
import { useIsDesk } from '@/hooks';

/** Worded at a desk, and only an icon where there is no room. */
export function ToolButton(props: ButtonProps & { icon: IconName }): ReactNode {
  return useIsDesk() ? <Button compact {...props} /> : <IconButton {...props} />;
}
