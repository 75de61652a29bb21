/** Strokes are kept in this box, whatever the size of the pad, so they survive a rotation. */
export const SIGNATURE_BOX = { width: 600, height: 240, strokeWidth: 3 } as const;

export interface Signature {
  signerName: string;
  /** SVG path data in `SIGNATURE_BOX`, with the commands M, L and Q. Empty for an untouched pad. */
  path: string;
}

/** A path that only moves leaves no ink. */
export function isSigned(signature: Signature | null | undefined): signature is Signature {
  return /[LQ]/.test(signature?.path ?? '');
}
