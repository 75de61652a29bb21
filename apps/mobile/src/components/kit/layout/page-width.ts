export const PAGE_WIDTHS = {
  form: 'w-full max-w-form self-center',
  wide: 'w-full max-w-wide self-center',
  full: 'w-full',
};
export type PageWidth = keyof typeof PAGE_WIDTHS;
