import type { DownloadedFile } from '@roundbook/contract';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ bytes, contentType, filename }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: contentType }));
  link.download = filename ?? '';
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
