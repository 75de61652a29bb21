import { getDocumentAsync } from 'expo-document-picker';
import { readDocument } from './read-document';

export interface PickedDocument {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

// Android knows CSV by the second name, and Windows with Excel installed by the third.
const SPREADSHEET_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Null when the person changes their mind. */
export async function pickSpreadsheet(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ type: SPREADSHEET_TYPES, base64: false })).assets?.[0];
  if (!asset) return null;
  return { name: asset.name, size: asset.size ?? 0, read: () => readDocument(asset) };
}
