export interface SkipLinkProps {
  label: string;
  /** The `id` of the view whose first control takes the focus. */
  to: string;
}
