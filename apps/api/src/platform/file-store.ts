import type { Instant } from '@roundbook/domain';
import type { CompanyDb } from './database/company-db';

export interface StoredFile {
  id: string;
  uploadedBy: string;
  contentType: string;
  bytes: Buffer;
  createdAt: Instant;
}

export interface FileStore {
  /** Saving an id again changes nothing, so an upload can be retried. */
  save(db: CompanyDb, file: StoredFile): Promise<void>;
  /** Those of the files that have arrived. */
  read(db: CompanyDb, ids: string[]): Promise<StoredFile[]>;
}

/** Files share the records' transaction, and their backup. */
export const databaseFileStore: FileStore = {
  async save(db, file) {
    await db.rows(
      `insert into files (id, uploaded_by, content_type, bytes, created_at)
       values (:id, :uploadedBy, :contentType, :bytes, :createdAt) on conflict do nothing`,
      { ...file },
    );
  },
  read: async (db, ids) => db.table('files').whereIn('id', ids),
};
