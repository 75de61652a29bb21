import type { ComponentType } from 'react';
import type { SkipLinkProps } from './keyboard-props';

// A phone's screen reader has its own ways to jump, and its arrow keys move the focus by themselves.
export const SkipLink: ComponentType<SkipLinkProps> = () => null;

export const arrowKeyRadio: (isTabStop: boolean) => object = () => ({});
