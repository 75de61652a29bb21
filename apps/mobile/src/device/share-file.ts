import type { DownloadedFile } from '@roundbook/contract';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareFile({ bytes, contentType, filename }: DownloadedFile): Promise<void> {
  const file = new File(Paths.cache, filename ?? 'roundbook');
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType.split(';')[0], dialogTitle: file.name });
}
